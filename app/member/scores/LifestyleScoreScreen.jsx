import ScoreSummaryCard from './components/ScoreSummaryCard';
import { useScoresQuery } from './useScoresQuery';
import {
  MAX_PILLAR_SCORE,
  MAX_TASK_BONUS,
  findWeakestPillar,
} from '../../../domain/lifestyleScore';
import { roundTo } from '../../../domain/numbers';
import { PILLAR_LABELS, PILLARS } from '../../../domain/profile';
import Badge from '../../../src/components/Badge';
import Button from '../../../src/components/Button';
import SeriesChartCard from '../../../src/components/chart/SeriesChartCard';
import ListRow from '../../../src/components/ListRow';
import MemberScreen from '../../../src/components/MemberScreen';
import ProgressBar from '../../../src/components/ProgressBar';
import QueryContent from '../../../src/components/QueryContent';
import RowGroup from '../../../src/components/RowGroup';
import Section from '../../../src/components/Section';
import { PILLAR_STYLES } from '../../../src/constants/pillars';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import CheckInHistory from '../progress/checkIn/CheckInHistory';

function getSummaryTitle(pillarScores) {
  if (!pillarScores) {
    return 'No answers yet';
  }
  const weakestPillar = findWeakestPillar(pillarScores);
  return weakestPillar
    ? `Most to gain: ${PILLAR_LABELS[weakestPillar].toLowerCase()}`
    : 'Even across all four';
}

function PillarRow({ pillar, score }) {
  const { icon, tone } = PILLAR_STYLES[pillar];
  const label = PILLAR_LABELS[pillar];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      subtitle={`${roundTo(score, 1)} of ${MAX_PILLAR_SCORE} points`}
    >
      <ProgressBar label={label} value={score} max={MAX_PILLAR_SCORE} tone={tone} />
    </ListRow>
  );
}

function LifestyleBreakdown({ scores }) {
  const { lifestyle, pillarScores, taskBonus } = scores;

  return (
    <>
      <ScoreSummaryCard
        score={lifestyle}
        tone="success"
        title={getSummaryTitle(pillarScores)}
        message="Based on the 12 lifestyle questions and on programme tasks."
      />
      <Section title="Where the points come from">
        <RowGroup>
          {pillarScores &&
            PILLARS.map((pillar) => (
              <PillarRow key={pillar} pillar={pillar} score={pillarScores[pillar]} />
            ))}
          <ListRow
            icon="sparkles"
            tone="success"
            title="Task bonus"
            subtitle={`1 point for each task done in the last 7 days, up to ${MAX_TASK_BONUS}`}
            detail={<Badge tone="success" label={`+${taskBonus}`} />}
          />
        </RowGroup>
      </Section>
      <Section title="History">
        <SeriesChartCard
          metric="lifestyle_score"
          title="Lifestyle score"
          tone="success"
          unitSymbol="points"
          goodDirection="up"
        />
      </Section>
      <CheckInHistory />
    </>
  );
}

export default function LifestyleScoreScreen({ navigation }) {
  const query = useScoresQuery();
  const { isOwner } = useViewedMember();

  return (
    <MemberScreen
      title="Lifestyle score"
      query={query}
      footer={
        isOwner && (
          <Button
            label="Answer the lifestyle questions"
            variant="secondary"
            onPress={() => navigation.navigate('Assessment', { kind: 'lifestyle' })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(scores) => <LifestyleBreakdown scores={scores} />}
      </QueryContent>
    </MemberScreen>
  );
}
