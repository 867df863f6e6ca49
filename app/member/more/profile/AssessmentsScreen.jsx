import { ASSESSMENT_KINDS, QUESTIONS_BY_KIND } from '../../../../domain/assessments';
import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import Screen from '../../../../src/components/Screen';
import Text from '../../../../src/components/Text';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { formatShortDate, toDeviceDate } from '../../../../src/utils/dateFormat';
import { formatCount } from '../../../../src/utils/textFormat';
import { ASSESSMENT_DETAILS } from '../../../onboarding/assessments/assessmentDetails';
import { useLatestResponseQuery } from '../../../onboarding/assessments/useLatestResponseQuery';

function AssessmentRow({ kind, onPress }) {
  const { title, icon, tone } = ASSESSMENT_DETAILS[kind];
  const todayDate = useTodayDate();
  const response = useLatestResponseQuery(kind).data;
  const countText = formatCount(QUESTIONS_BY_KIND[kind].length, 'question');
  const subtitle = response
    ? `${countText} · Last taken ${formatShortDate(toDeviceDate(response.completedAt), todayDate)}`
    : countText;

  return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} onPress={onPress} />;
}

export default function AssessmentsScreen({ navigation }) {
  return (
    <Screen title="Retake assessments">
      <RowGroup>
        {ASSESSMENT_KINDS.map((kind) => (
          <AssessmentRow
            key={kind}
            kind={kind}
            onPress={() => navigation.navigate('Assessment', { kind })}
          />
        ))}
      </RowGroup>
      <Text variant="secondary">
        Retake these when your habits change. Nutrition answers update your recommendations, and
        lifestyle answers update your lifestyle score.
      </Text>
    </Screen>
  );
}
