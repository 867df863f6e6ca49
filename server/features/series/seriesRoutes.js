import { addDays } from '../../../domain/dates.js';
import { SERIES_DAY_COUNTS, SERIES_METRICS } from '../../../domain/series.js';
import { buildEnumSchema, buildObjectSchema, memberIdQueryProperties } from '../../http/schemas.js';

export function registerSeriesRoutes(server, { repositories }) {
  server.get('/series/:metric', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'charts' },
    schema: {
      summary: 'List one value per day with data, through today',
      description: 'Returns `{ items: [{ date, value }] }`, oldest first.',
      params: buildObjectSchema({ metric: buildEnumSchema(SERIES_METRICS) }, ['metric']),
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        dayCount: { type: 'integer', enum: SERIES_DAY_COUNTS, default: SERIES_DAY_COUNTS[0] },
      }),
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
