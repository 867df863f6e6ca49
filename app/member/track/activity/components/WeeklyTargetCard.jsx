import { getWeekStartDate } from '../../../../../domain/dates';
import { calculateSum } from '../../../../../domain/numbers';
import { SERIES_DAY_COUNTS } from '../../../../../domain/series';
import { WEEKLY_EXERCISE_TARGET_MINUTES } from '../../../../../domain/thresholds';
import Card from '../../../../../src/components/Card';
import ListRow from '../../../../../src/components/ListRow';
import ProgressBar from '../../../../../src/components/ProgressBar';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { useSeriesQuery } from '../../../../../src/hooks/useSeriesQuery';
import { formatNumber } from '../../../../../src/utils/textFormat';

export default function WeeklyTargetCard() {
  const weekStartDate = getWeekStartDate(useTodayDate());
  // The chart starts on the same series, and shows its loading and error states.
  const { data: series } = useSeriesQuery('exercise_minutes', SERIES_DAY_COUNTS[0]);

  if (!series) {
    return null;
  }
  const weekPoints = series.items.filter((point) => point.date >= weekStartDate);
  const weekMinutes = calculateSum(weekPoints.map((point) => point.value));
  const remainingMinutes = WEEKLY_EXERCISE_TARGET_MINUTES - weekMinutes;
  const { icon, tone, subtitle } =
    remainingMinutes > 0
      ? { icon: 'walk', tone: 'primary', subtitle: `${remainingMinutes} min to go by Sunday` }
      : { icon: 'trophy', tone: 'success', subtitle: 'Target reached' };

  return (
    <Card hasPadding={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={`${formatNumber(weekMinutes)} of ${WEEKLY_EXERCISE_TARGET_MINUTES} min this week`}
        subtitle={subtitle}
      >
        <ProgressBar
          label="Weekly exercise target"
          value={weekMinutes}
          max={WEEKLY_EXERCISE_TARGET_MINUTES}
          tone={tone}
        />
      </ListRow>
    </Card>
  );
}
