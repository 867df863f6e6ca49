import { StyleSheet } from 'react-native';

import TaskLinks from './TaskLinks';
import TaskTick from './TaskTick';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../../src/utils/dateFormat';
import { useTaskLinks } from '../useTaskLinks';

const CHECK_MARK_WIDTH = 26;

export default function TaskRow({ task, enrolment }) {
  const todayDate = useTodayDate();
  const links = useTaskLinks(task);

  if (!enrolment) {
    return <Text style={styles.preview}>{task.text}</Text>;
  }
  const doneDate = enrolment.doneDatesByTaskId[task.id];
  const caption = doneDate && `Done · ${formatDay(doneDate, todayDate)}`;
  return (
    <>
      <TaskTick
        enrolmentId={enrolment.id}
        task={task}
        hint={caption}
        isDone={Boolean(doneDate)}
        style={links.length > 0 && styles.aboveLinks}
      >
        <Text isBold>{task.text}</Text>
        {caption && <Text variant="secondary">{caption}</Text>}
      </TaskTick>
      <TaskLinks links={links} indent={CHECK_MARK_WIDTH + SPACE.md} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  aboveLinks: { paddingBottom: 0 },
});
