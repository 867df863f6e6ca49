import { getWeekStartDate } from '../../../domain/dates.js';
import { getCurrentScores } from '../scores/scoreService.js';

export function registerHomeRoutes(server, { repositories }) {
  server.get('/home', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Get everything that Home shows',
      description:
        'Returns `{ member, localDate, scores, exerciseMinutesToday, exerciseMinutesThisWeek, kcalToday, nextTask, unreadMessageCount, checkInToday }`. Weeks start on Monday.',
    },
    async handler({ member, localDate, now }) {
      const [scores, summary] = await Promise.all([
        getCurrentScores(repositories, member, now),
        repositories.home.getSummary(member.id, {
          localDate,
          weekStartDate: getWeekStartDate(localDate),
          now,
        }),
      ]);
      return { member, localDate, scores, ...summary };
    },
  });
}
