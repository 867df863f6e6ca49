import { createMemoryCheckInRepository } from './memoryCheckInRepository.js';
import { createMemorySeriesRepository } from './memorySeriesRepository.js';
import { calculateSum } from '../../../domain/numbers.js';

export function createMemoryHomeRepository(database) {
  const enrolments = database.getTable('enrolments');
  const messages = database.getTable('messages');
  const programmes = database.getTable('programmes');
  const tasks = database.getTable('programme_tasks');
  const ticks = database.getTable('task_ticks');
  const { listCheckIns } = createMemoryCheckInRepository(database);
  const { listPoints } = createMemorySeriesRepository(database);

  async function calculateTotal(memberId, metric, startDate, endDate) {
    const points = await listPoints(memberId, { metric, startDate, endDate });
    return calculateSum(points.map((point) => point.value));
  }

  function findNextTask(memberId) {
    const enrolment = enrolments.findRow({ memberId, status: 'active' });
    if (!enrolment) {
      return null;
    }
    const { id: enrolmentId, programmeId } = enrolment;
    const { title: programmeTitle, pillar, weeks } = programmes.findRow({ id: programmeId });
    const { id, week, text, action, biometricType } = tasks
      .listRows({ programmeId })
      .sort((first, second) => first.week - second.week || first.sortOrder - second.sortOrder)
      .find((task) => !ticks.findRow({ memberId, enrolmentId, taskId: task.id }));
    return {
      id,
      week,
      text,
      action,
      biometricType,
      enrolmentId,
      programmeId,
      programmeTitle,
      pillar,
      weeks,
    };
  }

  return {
    async getSummary(memberId, { localDate, weekStartDate }) {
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
        nextTask: findNextTask(memberId),
        checkInToday,
      };
    },
  };
}
