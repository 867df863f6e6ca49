import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { SPACE } from '../constants/layout';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.xs },
});
