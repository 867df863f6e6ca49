import { useState } from 'react';

import TaskRow from './TaskRow';
import { calculateProgress } from '../../../../../domain/programmeProgress';
import Badge from '../../../../../src/components/Badge';
import Icon from '../../../../../src/components/Icon';
import ListRow from '../../../../../src/components/ListRow';
import { formatCount } from '../../../../../src/utils/textFormat';
import { formatTaskProgress } from '../programmeText';

export default function WeekRow({ week, enrolment }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const progress = calculateProgress(week.tasks, enrolment?.doneTaskIds ?? []);
  const isStarted = progress.doneTaskCount > 0;

  return (
    <>
      <ListRow
        title={`Week ${week.number} · ${week.title}`}
        subtitle={
          isStarted ? formatTaskProgress(progress) : formatCount(progress.taskCount, 'task')
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        detail={isStarted && progress.isComplete && <Badge tone="success" label="Done" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      />
      {isExpanded &&
        week.tasks.map((task) => <TaskRow key={task.id} task={task} enrolment={enrolment} />)}
    </>
  );
}
