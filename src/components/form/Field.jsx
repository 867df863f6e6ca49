import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Text from '../Text';

/** Puts a label above a control, and its error or hint below. */
export default function Field({ label, hint, errorMessage, children }) {
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {label && <Text variant="secondary">{label}</Text>}
      {children}
      {Boolean(errorMessage) && (
        <Text variant="secondary" tone="danger" isBold role="alert">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
});
