import Notice from '../../../src/components/Notice';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { useLockout } from '../LockoutContext';
import { formatCountdown } from '../useCountdown';

export default function LockoutNotice() {
  const { isLocked, remainingSeconds } = useLockout();
  // Announcing the visible text would interrupt the screen reader every second.
  useAnnouncement(isLocked ? 'Too many tries. Please wait before you try again.' : null);

  if (!isLocked) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="time"
      message={`Too many tries. You can try again in ${formatCountdown(remainingSeconds)}.`}
    />
  );
}
