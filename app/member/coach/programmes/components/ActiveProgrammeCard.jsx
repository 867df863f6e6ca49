import { useNavigation } from '@react-navigation/native';

import { calculateProgress } from '../../../../../domain/programmeProgress';
import Card from '../../../../../src/components/Card';
import ListRow from '../../../../../src/components/ListRow';
import ProgressBar from '../../../../../src/components/ProgressBar';
import QueryContent from '../../../../../src/components/QueryContent';
import { PILLAR_STYLES } from '../../../../../src/constants/pillars';
import { formatTaskProgress, formatWeek } from '../programmeText';
import { useProgrammeQuery } from '../useProgrammeQuery';

export default function ActiveProgrammeCard({ enrolment }) {
  const { programmeId, doneTaskIds } = enrolment;
  const navigation = useNavigation();
  const query = useProgrammeQuery(programmeId);

  function renderProgramme({ title, pillar, weeks, tasks }) {
    const progress = calculateProgress(tasks, doneTaskIds);
    const { icon, tone } = PILLAR_STYLES[pillar];
    return (
      <Card hasPadding={false}>
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={`${formatWeek(progress.currentWeek, weeks)} · ${formatTaskProgress(progress)}`}
          onPress={() => navigation.navigate('ProgrammeDetail', { programmeId })}
        >
          <ProgressBar
            label="Tasks done"
            value={progress.doneTaskCount}
            max={progress.taskCount}
            tone={tone}
          />
        </ListRow>
      </Card>
    );
  }

  return (
    <QueryContent query={query} skeletonCardCount={1}>
      {renderProgramme}
    </QueryContent>
  );
}
