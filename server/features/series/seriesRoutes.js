import { addDays } from '../../../domain/dates.js';
import { SERIES_METRICS } from '../../../domain/series.js';
import { buildEnumSchema, buildObjectSchema, memberPeriodQuerySchema } from '../../http/schemas.js';

export function registerSeriesRoutes(server, { repositories }) {
  server.get('/series/:metric', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'charts' },
    schema: {
      summary: 'List one value per day with data, through today',
      description: 'Returns `{ items: [{ date, value }] }`, oldest first.',
      params: buildObjectSchema({ metric: buildEnumSchema(SERIES_METRICS) }, ['metric']),
      querystring: memberPeriodQuerySchema,
    },
    async handler({ member, localDate, params, query }) {
      const items = await repositories.series.listPoints(member.id, {
        metric: params.metric,
        startDate: addDays(localDate, 1 - query.dayCount),
        endDate: localDate,
      });
      return { items };
    },
  });
}
