import { deleteActivityRecord, saveActivityDays } from './activityService.js';
import {
  ACTIVITY_LIMITS,
  ACTIVITY_SOURCES,
  MAX_DAYS_PER_REQUEST,
  mergeActivityRecords,
} from '../../../domain/activity.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildRangeSchema,
  dateSchema,
  idParamsSchema,
  memberIdQueryProperties,
  pageQueryProperties,
} from '../../http/schemas.js';

const daySchema = buildObjectSchema(
  {
    date: dateSchema,
    exerciseMinutes: buildRangeSchema('integer', ACTIVITY_LIMITS.exerciseMinutes),
    steps: buildRangeSchema('integer', ACTIVITY_LIMITS.steps),
  },
  ['date'],
);

const saveBodySchema = buildObjectSchema(
  {
    source: buildEnumSchema(ACTIVITY_SOURCES),
    days: { type: 'array', items: daySchema, minItems: 1, maxItems: MAX_DAYS_PER_REQUEST },
  },
  ['source', 'days'],
);

export function registerActivityRoutes(server, { repositories }) {
  server.get('/activity-days', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'activity' },
    schema: {
      summary: 'List activity, one item per date',
      description:
        "Returns a page of ActivityDays with the highest `exerciseMinutes` and `steps` across sources, or null where no source has one. `records` holds each source's own ActivityDay.",
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        ...pageQueryProperties,
        date: { ...dateSchema, description: 'Lists only this date.' },
      }),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'date', async (page) => {
        const records = query.date
          ? await repositories.activity.listRecordsOnDate(member.id, query.date)
          : await repositories.activity.listRecords(member.id, page);
        return mergeActivityRecords(records);
      }),
  });

  server.put('/activity-days', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "Save one source's daily totals, all or none",
      description:
        'Returns `{ days }`, the stored ActivityDays. An omitted field keeps its stored value, except that source `manual` clears it. Synced totals that the member deleted are ignored.',
      body: saveBodySchema,
    },
    handler: async (request) => ({
      days: await saveActivityDays(repositories, request, request.body),
    }),
  });

  server.delete('/activity-days/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "Delete one source's record of a date",
      description: 'Returns 204.',
      params: idParamsSchema,
    },
    async handler({ member, params }, reply) {
      await deleteActivityRecord(repositories, member.id, params.id);
      return reply.code(204).send();
    },
  });
}
