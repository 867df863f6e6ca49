import { CHECK_IN_ANSWER_LIMITS } from '../../../domain/checkIns.js';
import { addDays, isFutureDate } from '../../../domain/dates.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import {
  buildObjectSchema,
  buildRangeSchema,
  dateSchema,
  memberPeriodQuerySchema,
} from '../../http/schemas.js';

const answerSchema = {
  ...buildRangeSchema('integer', CHECK_IN_ANSWER_LIMITS),
  description: 'Higher is healthier: better sleep, less stress, more time with other people.',
};

const checkInSchema = buildObjectSchema(
  { localDate: dateSchema, sleep: answerSchema, stress: answerSchema, social: answerSchema },
  ['sleep', 'stress', 'social'],
);

export function registerCheckInRoutes(server, { repositories }) {
  server.get('/check-ins', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'check_ins' },
    schema: {
      summary: 'List the daily check-ins of the last dayCount days, through today',
      description: 'Returns `{ items: [{ localDate, sleep, stress, social }] }`, oldest first.',
      querystring: memberPeriodQuerySchema,
    },
    async handler({ member, localDate, query }) {
      const items = await repositories.checkIns.listCheckIns(member.id, {
        startDate: addDays(localDate, 1 - query.dayCount),
        endDate: localDate,
      });
      return { items };
    },
  });

  server.put('/check-ins', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "Save or correct a day's check-in",
      description:
        'Returns `{ localDate, sleep, stress, social }`. `localDate` defaults to today. A day has one check-in, so saving again replaces its answers.',
      body: checkInSchema,
    },
    async handler(request) {
      const { body, member, now } = request;
      const localDate = body.localDate ?? request.localDate;
      if (isFutureDate(localDate, now, member.timeZone)) {
        throw new ValidationError(`localDate ${localDate} is in the future`);
      }
      const checkIn = { ...body, localDate, savedAt: now.toISOString() };
      return repositories.checkIns.saveCheckIn(member.id, checkIn);
    },
  });

  server.delete('/check-ins/:localDate', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "Delete a day's check-in",
      description: 'Returns 204.',
      params: buildObjectSchema({ localDate: dateSchema }, ['localDate']),
    },
    async handler({ member, params }, reply) {
      const wasDeleted = await repositories.checkIns.deleteCheckIn(member.id, params.localDate);
      if (!wasDeleted) {
        throw new NotFoundError(`localDate ${params.localDate} has no check-in`);
      }
      return reply.code(204).send();
    },
  });
}
