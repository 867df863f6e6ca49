import { StyleSheet, useWindowDimensions } from 'react-native';

import Plates from './Plates';
import { calculatePortionAmount } from '../../../../../domain/food';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { formatNumber } from '../../../../../src/utils/textFormat';
import { describePortion } from '../foodFormat';

export default function PortionCard({ dish, servings }) {
  const { width, height } = useWindowDimensions();
  // Two plates fit side by side, and a short screen still shows the sizes below them.
  const plateSize = Math.round(Math.min(width * 0.38, height * 0.17));

  return (
    <Card style={styles.card}>
      <Plates servings={servings} plateSize={plateSize} />
      <Text variant="title" isCentered style={styles.kcal}>
        {formatNumber(calculatePortionAmount(dish.kcalPerServing, servings))}
        <Text tone="secondaryText" style={styles.unit}>
          {' kcal'}
        </Text>
      </Text>
      <Text variant="secondary" isCentered>
        {describePortion(dish, servings)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  kcal: { fontSize: 44, lineHeight: 52 },
  unit: { fontWeight: '400', lineHeight: 52 },
});
