import { StyleSheet, View } from 'react-native';

import { toTint } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useIsOnline, useTodayDate } from '../../hooks/useDeviceState';
import { CONNECTION_FAILED } from '../../services/api/ApiError';
import { formatDayAndTime } from '../../utils/dateFormat';
import Icon from '../Icon';
import Text from '../Text';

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
  const backgroundColor = toTint(useColors().warning);
  const isOnline = useIsOnline();
  const todayDate = useTodayDate();

  if (isOnline && !(query?.error && query.fetchedAt)) {
    return null;
  }
  const detail = query?.fetchedAt
    ? `Last updated: ${formatDayAndTime(query.fetchedAt, todayDate)}.`
    : 'Changes need an internet connection.';
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name="cloud-offline" size={16} tone="warning" />
      <Text variant="caption" tone="text">
        {describeFailure(isOnline, query?.error)} {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
});
