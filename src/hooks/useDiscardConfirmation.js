import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Asks before any back action discards unsaved changes. Returns closeScreen, which leaves without
 * asking, by going back or by calling its `navigate` option: call it after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isClosingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isClosingRef.current ||
      (await confirmAction({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen({ navigate = navigation.goBack } = {}) {
    isClosingRef.current = true;
    navigate();
  };
}
