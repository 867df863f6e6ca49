import ConnectionSwitches from './components/ConnectionSwitches';
import SyncNowButton from './components/SyncNowButton';
import SyncProblemCard from './components/SyncProblemCard';
import { useHealthSyncState } from './useHealthSyncState';
import ListRow from '../../../../src/components/ListRow';
import Notice from '../../../../src/components/Notice';
import RowGroup from '../../../../src/components/RowGroup';
import Screen from '../../../../src/components/Screen';
import Section from '../../../../src/components/Section';
import Skeleton from '../../../../src/components/Skeleton';
import { useServices } from '../../../../src/context/ServicesContext';
import { SYNC_INTERVAL_HOURS } from '../../../../src/services/healthSync/createHealthSync';

export default function ConnectDevicesScreen({ navigation }) {
  const { displayName } = useServices().healthSource;
  const syncState = useHealthSyncState();
  const { connection } = syncState;
  const hasFailedToConnect = Boolean(connection?.problemCode) && !connection.isEnabled;

  return (
    <Screen
      title="Connect devices"
      footer={connection && !hasFailedToConnect && <SyncNowButton {...syncState} />}
    >
      {connection ? <ConnectionSwitches {...syncState} /> : <Skeleton cardCount={1} />}
      {connection?.problemCode && <SyncProblemCard problemCode={connection.problemCode} />}
      {connection?.includesBiometrics && (
        <Notice message="Readings can take hours to arrive, so Fourfold cannot warn you in time about a low or a high. Keep your device's own alerts on." />
      )}
      <Section title="How it works">
        <RowGroup>
          <ListRow
            icon="watch"
            tone="accent"
            title="Your own devices"
            subtitle={`Use any watch, scale, cuff or meter whose app shares with ${displayName}.`}
          />
          <ListRow
            icon="time"
            title="Keeps itself up to date"
            subtitle={`Fourfold reads the past week, at most every ${SYNC_INTERVAL_HOURS} hours. It changes nothing in ${displayName}.`}
          />
          <ListRow
            icon="shield-checkmark"
            tone="success"
            title="How we use your data"
            subtitle="What is read, and who sees it"
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
