import { calculateProgress } from '../../../../../domain/programmeProgress';
import Badge from '../../../../../src/components/Badge';
import ProgressBar from '../../../../../src/components/ProgressBar';
import SummaryCard from '../../../../../src/components/SummaryCard';
import { PILLAR_STYLES } from '../../../../../src/constants/pillars';
import { formatCount } from '../../../../../src/utils/textFormat';
import { useScoresQuery } from '../../../scores/useScoresQuery';
import { formatTaskProgress, formatWeek } from '../programmeText';

const COMPLETED_STYLE = { icon: 'trophy', tone: 'success' };

export default function ProgressCard({ programme, enrolment }) {
  const taskBonus = useScoresQuery().data?.taskBonus ?? 0;
  const progress = calculateProgress(programme.tasks, enrolment.doneTaskIds);
  const isCompleted = enrolment.status === 'completed';
  const { icon, tone } = isCompleted ? COMPLETED_STYLE : PILLAR_STYLES[programme.pillar];

  return (
    <SummaryCard
      icon={icon}
      tone={tone}
      title={
        isCompleted ? 'Programme completed' : formatWeek(progress.currentWeek, programme.weeks)
      }
      subtitle={formatTaskProgress(progress)}
    >
      <ProgressBar
        label="Tasks done"
        value={progress.doneTaskCount}
        max={progress.taskCount}
        tone={tone}
      />
      {!isCompleted && taskBonus > 0 && (
        <Badge
          tone="success"
          icon="sparkles"
          label={`+${formatCount(taskBonus, 'lifestyle point')} from the last 7 days`}
        />
      )}
    </SummaryCard>
  );
}
