import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useIsOnline, useTodayDate } from '../../hooks/useDeviceState';
import { CONNECTION_FAILED } from '../../services/api/ApiError';
import { formatDayAndTime } from '../../utils/dateFormat';
import Notice from '../Notice';

function describeFailure(isOnline, error) {
  if (!isOnline) {
    return 'You are offline.';
  }
  return error.code === CONNECTION_FAILED
    ? 'No internet connection.'
    : 'We could not refresh this.';
}

/** Shows while the phone is offline, or while query displays cached data that it failed to refresh. */
export default function ConnectionBanner({ query }) {
  const isOnline = useIsOnline();
  const todayDate = useTodayDate();

  if (isOnline && !(query?.error && query.fetchedAt)) {
    return null;
  }
  const detail = query?.fetchedAt
    ? `Last updated: ${formatDayAndTime(query.fetchedAt, todayDate)}.`
    : 'Changes need an internet connection.';
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        icon="cloud-offline"
        message={`${describeFailure(isOnline, query?.error)} ${detail}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.lg },
});
