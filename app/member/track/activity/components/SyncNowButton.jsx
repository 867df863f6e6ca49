import Button from '../../../../../src/components/Button';
import Text from '../../../../../src/components/Text';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useIsOnline, useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { useFeedback } from '../../../../../src/hooks/useFeedback';
import { describeLastSync } from '../activityFormat';

export default function SyncNowButton({ connection, pendingOperation }) {
  const { healthSync } = useServices();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const todayDate = useTodayDate();

  async function handlePress() {
    if (await healthSync.syncNow()) {
      showToast('Sync complete');
    }
  }

  return (
    <>
      <Text variant="secondary" isCentered>
        {describeLastSync(connection.lastSyncedAt, todayDate)}
      </Text>
      <Button
        label="Sync now"
        icon="sync"
        isLoading={connection.isEnabled && pendingOperation !== null}
        isDisabled={!connection.isEnabled || !isOnline}
        onPress={handlePress}
      />
    </>
  );
}
