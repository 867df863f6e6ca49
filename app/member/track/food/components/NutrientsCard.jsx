import { StyleSheet, View } from 'react-native';

import { calculatePortionAmount, DISH_FIGURES, NUTRIENTS } from '../../../../../domain/food';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';
import { formatNumber } from '../../../../../src/utils/textFormat';

/** Shows the portion's amount of each nutrient for which dish has a figure. */
export default function NutrientsCard({ dish, servings }) {
  const knownNutrients = NUTRIENTS.filter((nutrient) => Number.isFinite(dish[nutrient]));

  if (knownNutrients.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {knownNutrients.map((nutrient) => {
        const { label, unitSymbol } = DISH_FIGURES[nutrient];
        const amount = calculatePortionAmount(dish[nutrient], servings);
        return (
          <View key={nutrient} accessible style={styles.nutrient}>
            <Text isBold>
              {formatNumber(amount)} {unitSymbol}
            </Text>
            <Text variant="secondary">{label}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  nutrient: { flexGrow: 1, alignItems: 'center' },
});
