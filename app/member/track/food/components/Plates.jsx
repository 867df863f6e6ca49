import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../../../../src/hooks/useColors';

// In the units of a view box that is 100 wide and centred on the plate.
const RIM_RADIUS = 47;
const WELL_RADIUS = 38;
const FOOD_RADIUS = 33;

/** Returns the SVG path of a sector that starts at the top and covers fraction, below 1, of a circle. */
function buildSectorPath(fraction) {
  const angle = 2 * Math.PI * fraction;
  const endPoint = `${FOOD_RADIUS * Math.sin(angle)} ${-FOOD_RADIUS * Math.cos(angle)}`;
  const largeArcFlag = fraction > 0.5 ? 1 : 0;
  return `M 0 0 V ${-FOOD_RADIUS} A ${FOOD_RADIUS} ${FOOD_RADIUS} 0 ${largeArcFlag} 1 ${endPoint} Z`;
}

function Plate({ fraction, size }) {
  const colors = useColors();

  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle
        r={RIM_RADIUS}
        fill={colors.card}
        stroke={colors.inputBorder}
        strokeWidth={100 / size}
      />
      <Circle r={WELL_RADIUS} fill={colors.background} />
      {fraction === 1 ? (
        <Circle r={FOOD_RADIUS} fill={colors.portion} />
      ) : (
        <Path d={buildSectorPath(fraction)} fill={colors.portion} />
      )}
    </Svg>
  );
}

/** Draws servings as one or two plates, each plateSize points wide. */
export default function Plates({ servings, plateSize }) {
  return (
    <View aria-hidden style={styles.plates}>
      <Plate fraction={Math.min(servings, 1)} size={plateSize} />
      {servings > 1 && <Plate fraction={servings - 1} size={plateSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plates: { flexDirection: 'row', justifyContent: 'center' },
});
