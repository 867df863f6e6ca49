import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Icon from './Icon';
import Text from './Text';
import { toTint } from '../constants/colors';
import { useColors } from '../hooks/useColors';

/** Draws score out of 100, or a plus sign while score is null. */
export default function ScoreRing({ score, tone, size = 110 }) {
  const color = useColors()[tone];
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.arc}>
        <Circle {...circleProps} stroke={toTint(color)} />
        {score > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
          />
        )}
      </Svg>
      {score === null ? (
        <Icon name="add" size={size / 3} tone={tone} />
      ) : (
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.31, lineHeight: size * 0.4 }}
        >
          {score}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
