import { getReviewPeriods } from '../../../domain/weeklyReview/periods.js';
import { calculateWeeklyReview } from '../../../domain/weeklyReview/weeklyReview.js';
import { buildObjectSchema, dateSchema, memberIdQueryProperties } from '../../http/schemas.js';

export function registerWeeklyReviewRoutes(server, { repositories }) {
  server.get('/weekly-review', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'weekly_review' },
    schema: {
      summary: 'Compare a week with the same weekdays of the week before',
      description:
        'Returns `{ current, previous, changes, health, lifestyle, weightProgress, focus }`. A week runs from Monday through Sunday or today. `changes`, or one of its fields, is null when there is too little data to compare.',
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        date: {
          ...dateSchema,
          description: 'Any day of the week to review. An absent or future date means today.',
        },
      }),
    },
    async handler({ member, localDate, now, query }) {
      const periods = getReviewPeriods(query.date ?? localDate, now, member.timeZone);
      const [inputs, previousInputs, memberInputs] = await Promise.all([
        repositories.weeklyReview.getPeriodInputs(member.id, periods.current),
        repositories.weeklyReview.getPeriodInputs(member.id, periods.previous),
        repositories.weeklyReview.getMemberInputs(member.id),
      ]);
      return calculateWeeklyReview({ member, inputs, previousInputs, ...memberInputs });
    },
  });
}
