import { useState } from 'react';

import CheckInRow from './components/CheckInRow';
import { QUESTION_STYLES } from './questionStyles';
import { CHECK_IN_ANSWER_LIMITS, CHECK_IN_QUESTIONS } from '../../../../domain/checkIns';
import { SERIES_DAY_COUNTS } from '../../../../domain/series';
import ChartCard from '../../../../src/components/chart/ChartCard';
import RowGroup from '../../../../src/components/RowGroup';
import Section from '../../../../src/components/Section';
import SegmentedControl from '../../../../src/components/SegmentedControl';
import Text from '../../../../src/components/Text';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../src/utils/dateFormat';

const RECENT_ROW_COUNT = 7;
const QUESTION_OPTIONS = CHECK_IN_QUESTIONS.map(({ id, label }) => ({ value: id, label }));

function describeScale({ options }) {
  const meanings = options.map(({ value, label }) => `${value} is ${label.toLowerCase()}`);
  return `Taller is better: ${meanings.join(', ')}.`;
}

/** The viewed member's check-ins: a chart of one question at a time, and the latest answers. */
export default function CheckInHistory() {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const todayDate = useTodayDate();
  const [questionId, setQuestionId] = useState(CHECK_IN_QUESTIONS[0].id);
  const [dayCount, setDayCount] = useState(SERIES_DAY_COUNTS[0]);
  const query = useApiQuery(['checkIns', dayCount, memberId], () =>
    api.checkIns.listCheckIns({ dayCount, memberId }),
  );
  const question = CHECK_IN_QUESTIONS.find(({ id }) => id === questionId);
  const checkIns = query.data?.items ?? [];
  const recentCheckIns = checkIns.slice(-RECENT_ROW_COUNT).reverse();

  return (
    <Section title="Daily check-ins">
      <SegmentedControl
        label="Check-in question"
        options={QUESTION_OPTIONS}
        value={questionId}
        onChange={setQuestionId}
      />
      <Text variant="secondary">{describeScale(question)}</Text>
      <ChartCard
        title={question.label}
        kind="bar"
        tone={QUESTION_STYLES[questionId].tone}
        query={query}
        points={checkIns.map((checkIn) => ({
          date: checkIn.localDate,
          value: checkIn[questionId],
        }))}
        unitSymbol={`out of ${CHECK_IN_ANSWER_LIMITS.max}`}
        dayCount={dayCount}
        onChangeDayCount={setDayCount}
      />
      {recentCheckIns.length > 0 && (
        <RowGroup>
          {recentCheckIns.map((checkIn) => (
            <CheckInRow
              key={checkIn.localDate}
              title={formatDay(checkIn.localDate, todayDate)}
              checkIn={checkIn}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
