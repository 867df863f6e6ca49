import { createMemoryCheckInRepository } from './memoryCheckInRepository.js';
import { createMemoryProgrammeRepository } from './memoryProgrammeRepository.js';
import { createMemorySeriesRepository } from './memorySeriesRepository.js';
import { calculateSum } from '../../../domain/numbers.js';

export function createMemoryHomeRepository(database) {
  const enrolments = database.getTable('enrolments');
  const messages = database.getTable('messages');
  const programmes = database.getTable('programmes');
  const ticks = database.getTable('task_ticks');
  const { listCheckIns } = createMemoryCheckInRepository(database);
  const { listTasks } = createMemoryProgrammeRepository(database);
  const { listPoints } = createMemorySeriesRepository(database);

  async function calculateTotal(memberId, metric, startDate, endDate) {
    const points = await listPoints(memberId, { metric, startDate, endDate });
    return calculateSum(points.map((point) => point.value));
  }

  async function findNextTask(memberId, now) {
    const enrolment = enrolments.findRow({ memberId, status: 'active' });
    if (!enrolment) {
      return null;
    }
    const { id: enrolmentId, programmeId } = enrolment;
    const { title: programmeTitle, pillar, weeks } = programmes.findRow({ id: programmeId });
    const nextTask = (await listTasks(programmeId, now)).find(
      (task) => !ticks.findRow({ memberId, enrolmentId, taskId: task.id }),
    );
    return { ...nextTask, enrolmentId, programmeId, programmeTitle, pillar, weeks };
  }

  return {
    async getSummary(memberId, { localDate, weekStartDate, now }) {
      const unreadMessages = messages
        .listRows({ memberId, readAt: null })
        .filter((message) => message.senderId !== memberId);
      const [checkInToday = null] = await listCheckIns(memberId, {
        startDate: localDate,
        endDate: localDate,
      });
      return {
        exerciseMinutesToday: await calculateTotal(
          memberId,
          'exercise_minutes',
          localDate,
          localDate,
        ),
        exerciseMinutesThisWeek: await calculateTotal(
          memberId,
          'exercise_minutes',
          weekStartDate,
          localDate,
        ),
        kcalToday: await calculateTotal(memberId, 'kcal', localDate, localDate),
        unreadMessageCount: unreadMessages.length,
        nextTask: await findNextTask(memberId, now),
        checkInToday,
      };
    },
  };
}
