import { StyleSheet, View } from 'react-native';

import Card from '../../../../../src/components/Card';
import IconTile from '../../../../../src/components/IconTile';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';

export default function SummaryCard({ icon, tone, title, subtitle, children }) {
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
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
