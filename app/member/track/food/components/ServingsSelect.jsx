import { StyleSheet, View } from 'react-native';

import Plates from './Plates';
import { SERVING_SIZES } from '../../../../../domain/food';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';
import { MAX_FONT_SCALE, RADIUS, SPACE } from '../../../../../src/constants/layout';
import { useServices } from '../../../../../src/context/ServicesContext';
import { describeServing, formatServings, formatServingSize } from '../foodFormat';

export default function ServingsSelect({ dish, value, onChange }) {
  const { haptics } = useServices();
  const servingText = describeServing(dish);

  function selectServings(servings) {
    haptics.playSelection();
    onChange(servings);
  }

  return (
    <>
      <View>
        <Text variant="subheading" role="heading">
          How much did you have?
        </Text>
        {Boolean(servingText) && <Text variant="secondary">One serving is {servingText}.</Text>}
      </View>
      <View role="radiogroup" aria-label="Portion size" style={styles.options}>
        {SERVING_SIZES.map((servings) => (
          <Card
            key={servings}
            role="radio"
            aria-label={formatServings(servings)}
            aria-checked={servings === value}
            isSelected={servings === value}
            hasPadding={false}
            onPress={() => selectServings(servings)}
            style={styles.option}
          >
            <Plates servings={servings} plateSize={22} />
            <Text variant="subheading" maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}>
              {formatServingSize(servings)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
