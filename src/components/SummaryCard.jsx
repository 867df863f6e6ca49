import { StyleSheet, View } from 'react-native';

import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';
import { SPACE } from '../constants/layout';
import { useHasLargeText } from '../hooks/useHasLargeText';

export default function SummaryCard({ icon, tone, title, subtitle, children }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card>
      <View style={styles.row}>
        {!hasLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.titles}>
          <Text isBold>{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
