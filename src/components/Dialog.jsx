import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Card from './Card';
import Text from './Text';
import { SPACE } from '../constants/layout';

/**
 * Open while mounted. A native Modal, unlike Paper's in-tree one, keeps TalkBack off the screen
 * behind it. Android's back button and a tap outside call onDismiss.
 */
export default function Dialog({ title, onDismiss, children }) {
  const backgroundColor = useTheme().colors.backdrop;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { backgroundColor }]} onAccessibilityEscape={onDismiss}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <Card hasPadding={false} style={styles.card}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  card: { width: '100%', maxWidth: 420, maxHeight: '85%' },
  content: { padding: SPACE.xl, gap: SPACE.md },
});
