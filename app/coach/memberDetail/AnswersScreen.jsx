import ValueRow from './components/ValueRow';
import { QUESTIONS_BY_KIND } from '../../../domain/assessments';
import { MAX_ANSWER_VALUE } from '../../../domain/questions';
import EmptyState from '../../../src/components/EmptyState';
import MemberScreen from '../../../src/components/MemberScreen';
import QueryContent from '../../../src/components/QueryContent';
import RowGroup from '../../../src/components/RowGroup';
import Text from '../../../src/components/Text';
import { useTodayDate } from '../../../src/hooks/useDeviceState';
import { formatShortDate } from '../../../src/utils/dateFormat';
import { ASSESSMENT_DETAILS } from '../../onboarding/assessments/assessmentDetails';
import { useLatestResponseQuery } from '../../onboarding/assessments/useLatestResponseQuery';

function formatAnswer(question, answers) {
  const option = question.options.find(({ value }) => value === answers[question.id]);
  return option && `${option.label} (${option.value} of ${MAX_ANSWER_VALUE})`;
}

/** Route param: `kind`, the questionnaire whose latest answers are shown. */
export default function AnswersScreen({ route }) {
  const { kind } = route.params;
  const { title, icon, tone } = ASSESSMENT_DETAILS[kind];
  const query = useLatestResponseQuery(kind);
  const todayDate = useTodayDate();

  function renderResponse(response) {
    if (!response) {
      return (
        <EmptyState
          icon={icon}
          tone={tone}
          title="Not answered yet"
          message="The answers will appear here once the member has given them."
        />
      );
    }
    return (
      <>
        <Text variant="secondary">
          Answered on {formatShortDate(response.completedAt, todayDate)}. A higher number is
          healthier.
        </Text>
        <RowGroup>
          {QUESTIONS_BY_KIND[kind].map((question) => (
            <ValueRow
              key={question.id}
              label={question.text}
              value={formatAnswer(question, response.answers)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <MemberScreen title={title} query={query}>
      <QueryContent query={query}>{renderResponse}</QueryContent>
    </MemberScreen>
  );
}
