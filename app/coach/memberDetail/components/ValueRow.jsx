import { StyleSheet, View } from 'react-native';

import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';

export default function ValueRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary">{label}</Text>
      <Text isBold>{value || 'Not given'}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
