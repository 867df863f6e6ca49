import { HEALTH_PLATFORMS_BY_SOURCE } from '../../../../src/services/healthSync/healthPlatforms';
import { formatDayAndTime } from '../../../../src/utils/dateFormat';
import { formatCount, formatNumber } from '../../../../src/utils/textFormat';

/** "30 min · 6,400 steps", without a total that is null. */
export function formatTotals({ exerciseMinutes, steps }, separator = ' · ') {
  const parts = [
    exerciseMinutes !== null && `${formatNumber(exerciseMinutes)} min`,
    steps !== null && formatCount(steps, 'step'),
  ];
  return parts.filter(Boolean).join(separator);
}

export function describeSource(source, isOwner) {
  if (source === 'manual') {
    return isOwner ? 'Entered by you' : 'Entered by the member';
  }
  return HEALTH_PLATFORMS_BY_SOURCE[source].displayName;
}

export function describeLastSync(lastSyncedAt, todayDate) {
  return lastSyncedAt
    ? `Last sync: ${formatDayAndTime(lastSyncedAt, todayDate)}`
    : 'Not synced yet';
}
