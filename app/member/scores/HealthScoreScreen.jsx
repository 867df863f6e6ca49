import HealthFactorRow from './components/HealthFactorRow';
import ScoreSummaryCard from './components/ScoreSummaryCard';
import { useScoresQuery } from './useScoresQuery';
import { MIN_READING_COUNT, SCORED_BIOMETRIC_TYPES } from '../../../domain/healthScore';
import Button from '../../../src/components/Button';
import SeriesChartCard from '../../../src/components/chart/SeriesChartCard';
import MemberScreen from '../../../src/components/MemberScreen';
import QueryContent from '../../../src/components/QueryContent';
import RowGroup from '../../../src/components/RowGroup';
import Section from '../../../src/components/Section';
import Text from '../../../src/components/Text';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { useIsOnline } from '../../../src/hooks/useDeviceState';
import { formatCount } from '../../../src/utils/textFormat';
import DoctorAdviceNotice from '../track/components/DoctorAdviceNotice';

function FactorSection({ title, factors }) {
  if (factors.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {factors.map((factor) => (
          <HealthFactorRow key={factor.id} factor={factor} />
        ))}
      </RowGroup>
    </Section>
  );
}

function summarizeScore({ health, healthFactors }, isOwner) {
  if (health === null) {
    return {
      title: isOwner ? 'Add measurements' : 'No score yet',
      message: `Any ${MIN_READING_COUNT} readings give a score, such as weight and blood pressure.`,
    };
  }
  const deductionCount = healthFactors.filter((factor) => factor.deduction > 0).length;
  const measuredCount = healthFactors.filter((factor) => factor.reading).length;
  return {
    title:
      deductionCount === 0
        ? 'All in range so far'
        : `${formatCount(deductionCount, 'thing')} to work on`,
    message: `Based on ${measuredCount} of ${SCORED_BIOMETRIC_TYPES.length} measurements and on smoking.`,
  };
}

function HealthBreakdown({ scores }) {
  const { isOwner } = useViewedMember();
  const factors = [...scores.healthFactors].sort(
    (first, second) => second.deduction - first.deduction,
  );

  return (
    <>
      <ScoreSummaryCard score={scores.health} tone="primary" {...summarizeScore(scores, isOwner)} />
      <DoctorAdviceNotice reading={factors.find(({ id }) => id === 'hba1c').reading} />
      <FactorSection
        title="Costing points"
        factors={factors.filter((factor) => factor.deduction > 0)}
      />
      <FactorSection
        title="In range"
        factors={factors.filter((factor) => factor.deduction === 0 && factor.value !== null)}
      />
      <FactorSection
        title="Not measured yet"
        factors={factors.filter((factor) => factor.value === null)}
      />
      <Section title="History">
        <SeriesChartCard
          metric="health_score"
          title="Health score"
          unitSymbol="points"
          goodDirection="up"
        />
      </Section>
      <Text variant="secondary" isCentered>
        This score is a guide, not a diagnosis.
      </Text>
    </>
  );
}

export default function HealthScoreScreen({ navigation }) {
  const query = useScoresQuery();
  const { isOwner } = useViewedMember();
  const isOnline = useIsOnline();

  return (
    <MemberScreen
      title="Health score"
      query={query}
      footer={
        isOwner && (
          <Button
            label="Add a reading"
            icon="add"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('BiometricForm')}
          />
        )
      }
    >
      <QueryContent query={query}>{(scores) => <HealthBreakdown scores={scores} />}</QueryContent>
    </MemberScreen>
  );
}
