import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import IconTile from '../../../../src/components/IconTile';
import Text from '../../../../src/components/Text';
import Touchable from '../../../../src/components/Touchable';
import { SPACE } from '../../../../src/constants/layout';
import { formatNumber } from '../../../../src/utils/textFormat';

/**
 * One of today's totals: value is a number and unit follows it, as in "min today". The total is one
 * control, which calls onPress. children sit below that control, so they may hold their own.
 */
export default function DailyTotalCard({ icon, tone, title, value, unit, onPress, children }) {
  const valueText = formatNumber(value);

  return (
    <Card hasPadding={false} style={styles.card}>
      <Touchable
        aria-label={`${title}: ${valueText} ${unit}`}
        onPress={onPress}
        style={styles.total}
      >
        <View style={styles.titleRow}>
          <IconTile icon={icon} tone={tone} size={32} />
          <Text variant="overline">{title}</Text>
        </View>
        <View style={styles.valueRow}>
          <Text variant="title">{valueText}</Text>
          <Text variant="secondary">{unit}</Text>
        </View>
      </Touchable>
      <View style={styles.footer}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  total: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
  footer: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
});
