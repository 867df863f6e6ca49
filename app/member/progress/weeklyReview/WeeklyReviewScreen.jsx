import { useState } from 'react';

import FocusSection from './components/FocusSection';
import MetricSections from './components/MetricSections';
import ScoreChangeSection from './components/ScoreChangeSection';
import WeightProgressSection from './components/WeightProgressSection';
import { formatPeriod } from './reviewText';
import { addDays, countDaysBetween, getWeekStartDate } from '../../../../domain/dates';
import { MIN_RECORDED_DAY_COUNT } from '../../../../domain/weeklyReview/periodChanges';
import { DAYS_PER_WEEK } from '../../../../domain/weeklyReview/periods';
import MemberScreen from '../../../../src/components/MemberScreen';
import Notice from '../../../../src/components/Notice';
import QueryContent from '../../../../src/components/QueryContent';
import SegmentedControl from '../../../../src/components/SegmentedControl';
import Text from '../../../../src/components/Text';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';

const WEEK_OFFSET_OPTIONS = [
  { value: -1, label: 'Last week' },
  { value: 0, label: 'This week' },
];

/** Selects last week until this week has had enough days for a comparison. */
function getInitialWeekOffset(todayDate) {
  const dayCount = countDaysBetween(getWeekStartDate(todayDate), todayDate) + 1;
  return dayCount < MIN_RECORDED_DAY_COUNT ? -1 : 0;
}

function ReviewContent({ review, todayDate }) {
  return (
    <>
      <Text variant="secondary">
        <Text variant="secondary" tone="text" isBold>
          {formatPeriod(review.current, todayDate)}
        </Text>
        {`\nCompared with ${formatPeriod(review.previous, todayDate)}`}
      </Text>
      {!review.changes && (
        <Notice
          message={`Not enough to show a trend yet. That takes something recorded on ${MIN_RECORDED_DAY_COUNT} days in each week.`}
        />
      )}
      <FocusSection focus={review.focus} />
      <MetricSections review={review} />
      {review.weightProgress && <WeightProgressSection progress={review.weightProgress} />}
      <ScoreChangeSection review={review} />
      <Text variant="secondary" isCentered>
        A day with nothing recorded is left out, not counted as zero.
      </Text>
    </>
  );
}

export default function WeeklyReviewScreen() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const todayDate = useTodayDate();
  const [weekOffset, setWeekOffset] = useState(getInitialWeekOffset(todayDate));
  const date = addDays(getWeekStartDate(todayDate), weekOffset * DAYS_PER_WEEK);
  const query = useApiQuery(['weeklyReview', date, memberId], () =>
    api.weeklyReview.getWeeklyReview({ date, memberId }),
  );

  return (
    <MemberScreen
      title="Weekly review"
      query={query}
      toolbar={
        <SegmentedControl
          label="Week"
          options={WEEK_OFFSET_OPTIONS}
          value={weekOffset}
          onChange={setWeekOffset}
        />
      }
    >
      <QueryContent query={query}>
        {(review) => <ReviewContent review={review} todayDate={todayDate} />}
      </QueryContent>
    </MemberScreen>
  );
}
