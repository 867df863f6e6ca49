import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Asks before any back action discards unsaved changes. Returns closeScreen, which leaves without
 * asking, by going back or by calling its `navigate` option: call it after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const route = useRoute();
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
    if (navigation.isFocused()) {
      navigate();
    } else {
      // A screen that opened during the save, such as urgent help, must stay open.
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: navigation.getState().key,
      });
    }
  };
}
