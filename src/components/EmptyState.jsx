import { StyleSheet, View } from 'react-native';

import IconTile from './IconTile';
import Text from './Text';
import { SPACE } from '../constants/layout';

/** children hold the next step, such as a Button. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={60} />
      <Text variant="subheading" isCentered>
        {title}
      </Text>
      {message && (
        <Text variant="secondary" isCentered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
});
