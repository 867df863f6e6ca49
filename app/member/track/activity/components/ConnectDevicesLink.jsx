import { useNavigation } from '@react-navigation/native';

import Card from '../../../../../src/components/Card';
import ListRow from '../../../../../src/components/ListRow';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { describeLastSync } from '../activityFormat';
import { useHealthSyncState } from '../useHealthSyncState';

function describeConnection(connection, todayDate) {
  if (connection?.problemCode) {
    return 'Syncing needs your attention';
  }
  return connection?.isEnabled
    ? describeLastSync(connection.lastSyncedAt, todayDate)
    : 'Let your phone or watch count for you';
}

export default function ConnectDevicesLink() {
  const navigation = useNavigation();
  const todayDate = useTodayDate();
  const { connection } = useHealthSyncState();

  return (
    <Card hasPadding={false}>
      <ListRow
        icon="watch"
        tone={connection?.problemCode ? 'warning' : 'accent'}
        title="Connect devices"
        subtitle={describeConnection(connection, todayDate)}
        onPress={() => navigation.navigate('ConnectDevices')}
      />
    </Card>
  );
}
