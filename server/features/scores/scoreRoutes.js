import { getCurrentScores } from './scoreService.js';
import { loadPage } from '../../http/pagination.js';
import { memberPageQuerySchema, memberQuerySchema } from '../../http/schemas.js';

export function registerScoreRoutes(server, { repositories }) {
  server.get('/scores/current', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'scores' },
    schema: {
      summary: 'Calculate both scores',
      description:
        'Returns `{ health, healthTrend, healthChange, healthFactors, lifestyle, lifestyleTrend, lifestyleChange, pillarScores, taskBonus }`. A score is null until it exists.',
      querystring: memberQuerySchema,
    },
    handler: ({ member, now }) => getCurrentScores(repositories, member, now),
  });

  server.get('/scores', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'scores' },
    schema: {
      summary: 'List the daily scores',
      description:
        'Returns a page of `{ id, memberId, localDate, health, lifestyle, computedAt }`.',
      querystring: memberPageQuerySchema,
    },
    handler: ({ member, query }) =>
      loadPage(query, 'localDate', (page) => repositories.scores.listDailyScores(member.id, page)),
  });
}
