import { useServices } from '../../../../../src/context/ServicesContext';
import { useFeedback } from '../../../../../src/hooks/useFeedback';
import TickControl from '../../components/TickControl';

/** The TickControl of a programme task. Other props go to it. */
export default function TaskTick({ enrolmentId, task, ...props }) {
  const { api } = useServices();
  const { showToast } = useFeedback();

  async function saveIsDone(isDone) {
    const enrolment = await api.enrolments.setTaskDone(enrolmentId, task.id, isDone);
    if (isDone) {
      showToast(enrolment.status === 'completed' ? 'Programme completed. Well done!' : 'Task done');
    }
  }

  return <TickControl label={task.text} saveIsDone={saveIsDone} {...props} />;
}
