import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MAX_FONT_SCALE, RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import Icon from '../Icon';
import Text from '../Text';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 7_000;

/** The toast sits at the top, where neither the keyboard nor a main button is. */
export default function ToastHost() {
  const { toast, hideToast } = useStore(useServices().feedbackStore);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(
      hideToast,
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + SPACE.md }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: toast.isError ? colors.danger : colors.text }]}
      >
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} tone="onFill" />
        <Text isBold tone="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
  },
});
