import { StyleSheet, View } from 'react-native';

import ChangeBadge from './ChangeBadge';
import { getReportableChange } from '../../../../../domain/weeklyReview/periodChanges';
import ListRow from '../../../../../src/components/ListRow';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';

/**
 * Shows describePeriod's text for both periods of review and, where the review claims one, the
 * change of metric in formatChange's words. Other props go to ListRow.
 */
export default function MetricRow({
  review,
  metric,
  describePeriod,
  formatChange,
  children,
  ...rowProps
}) {
  const change = getReportableChange(review, metric, useTodayDate());

  return (
    <ListRow {...rowProps}>
      <View style={styles.details}>
        <Text>{describePeriod(review.current)}</Text>
        {children}
        <Text variant="secondary">
          Week before: {describePeriod(review.previous).toLowerCase()}
        </Text>
        {change !== null && <ChangeBadge change={change} label={formatChange(change)} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.xs },
});
