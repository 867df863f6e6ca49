import { StyleSheet, View } from 'react-native';

import FoodEntryRow from './FoodEntryRow';
import Card from '../../../../../src/components/Card';
import RowGroup from '../../../../../src/components/RowGroup';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../../src/utils/dateFormat';
import { formatKcal } from '../foodFormat';

export default function FoodDay({ day }) {
  const dateText = formatDay(day.date, useTodayDate());
  const kcalText = formatKcal(day.kcal);

  return (
    <View style={styles.day}>
      <View
        accessible
        role="heading"
        aria-label={`${dateText}: ${kcalText}`}
        style={styles.heading}
      >
        <Text isBold>{dateText}</Text>
        <Text isBold tone="success">
          {kcalText}
        </Text>
      </View>
      {day.entries.length > 0 ? (
        <RowGroup>
          {day.entries.map((entry) => (
            <FoodEntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="secondary">Nothing logged yet today.</Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACE.sm, paddingTop: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
});
