import MetricRow from './MetricRow';
import { CHECK_IN_QUESTIONS } from '../../../../../domain/checkIns';
import { calculateSum } from '../../../../../domain/numbers';
import { WEEKLY_EXERCISE_TARGET_MINUTES } from '../../../../../domain/thresholds';
import ProgressBar from '../../../../../src/components/ProgressBar';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import { PILLAR_STYLES } from '../../../../../src/constants/pillars';
import { QUESTION_STYLES } from '../../checkIn/questionStyles';
import {
  describeAnswerCounts,
  describeCheckInDays,
  describeExercise,
  describeMealDays,
  describeTasks,
  formatCountChange,
} from '../reviewText';

function HabitSection({ review }) {
  const { exerciseMinutes } = review.current.dailyValues;

  return (
    <Section title="Exercise, nutrition and tasks">
      <RowGroup>
        <MetricRow
          {...PILLAR_STYLES.exercise}
          title="Exercise"
          review={review}
          metric="exerciseMinutes"
          describePeriod={describeExercise}
          formatChange={(change) => `${formatCountChange(change, 'minute')} a day`}
        >
          {exerciseMinutes.length > 0 && (
            <ProgressBar
              label="Weekly exercise target"
              value={calculateSum(exerciseMinutes)}
              max={WEEKLY_EXERCISE_TARGET_MINUTES}
            />
          )}
        </MetricRow>
        <MetricRow
          {...PILLAR_STYLES.nutrition}
          title="Meals logged"
          review={review}
          metric="mealDayCount"
          describePeriod={describeMealDays}
          formatChange={(change) => formatCountChange(change, 'day')}
        />
        <MetricRow
          icon="checkbox"
          tone="success"
          title="Programme tasks"
          review={review}
          metric="taskCount"
          describePeriod={describeTasks}
          formatChange={(change) => formatCountChange(change, 'task')}
        />
      </RowGroup>
    </Section>
  );
}

function CheckInSection({ review }) {
  return (
    <Section title="Stress and social support">
      <RowGroup>
        <MetricRow
          icon="sunny"
          tone="accent"
          title="Check-ins"
          review={review}
          metric="checkInCount"
          describePeriod={describeCheckInDays}
          formatChange={(change) => formatCountChange(change, 'day')}
        />
        {review.current.checkInCount > 0 &&
          CHECK_IN_QUESTIONS.map((question) => (
            <MetricRow
              key={question.id}
              {...QUESTION_STYLES[question.id]}
              title={question.label}
              review={review}
              metric={question.id}
              describePeriod={(period) => describeAnswerCounts(period, question)}
              formatChange={(change) => (change > 0 ? 'A better week' : 'A harder week')}
            />
          ))}
      </RowGroup>
    </Section>
  );
}

export default function MetricSections({ review }) {
  return (
    <>
      <HabitSection review={review} />
      <CheckInSection review={review} />
    </>
  );
}
