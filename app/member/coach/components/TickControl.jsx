import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CheckMark from '../../../../src/components/CheckMark';
import Touchable from '../../../../src/components/Touchable';
import { SPACE } from '../../../../src/constants/layout';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useIsScreenVisible } from '../../../../src/hooks/useDeviceState';

/**
 * A checkbox that calls saveIsDone(isDone) when pressed, and is read-only for a coach. It shows the
 * new state at once and reverts if the save fails. children stand beside the mark.
 */
export default function TickControl({ label, hint, isDone, saveIsDone, style, children }) {
  const { haptics } = useServices();
  const { isOwner } = useViewedMember();
  const isScreenVisible = useIsScreenVisible();
  const mutation = useApiMutation(saveIsDone);
  const [optimisticIsDone, setOptimisticIsDone] = useState(null);
  const isChecked = optimisticIsDone ?? isDone;

  // While this screen is hidden it fetches nothing, and another screen can change the record.
  if (optimisticIsDone !== null && (optimisticIsDone === isDone || !isScreenVisible)) {
    setOptimisticIsDone(null);
  }

  async function handlePress() {
    haptics.playSelection();
    setOptimisticIsDone(!isChecked);
    const isSaved = await mutation.mutate(!isChecked);
    setOptimisticIsDone(isSaved ? !isChecked : null);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      isDisabled={!isOwner || mutation.isDisabled}
      onPress={handlePress}
      style={[styles.control, style]}
    >
      <CheckMark isChecked={isChecked} tone="success" />
      {children && <View style={styles.content}>{children}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  content: { flex: 1 },
});
