import { MAX_RECOMMENDATION_LENGTH } from '../../../domain/coachRecommendations.js';
import { PILLARS } from '../../../domain/profile.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { loadPage } from '../../http/pagination.js';
import { resolveRecordId } from '../../http/recordIds.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildTextSchema,
  idParamsSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

const recommendationSchema = buildObjectSchema(
  {
    id: uuidSchema,
    pillar: buildEnumSchema(PILLARS),
    text: buildTextSchema(MAX_RECOMMENDATION_LENGTH),
  },
  ['pillar', 'text'],
);

export function registerRecommendationRoutes(server, { repositories }) {
  const { recommendations } = repositories;

  server.get('/recommendations', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'recommendations' },
    schema: {
      summary: 'List recommendations',
      description:
        'Returns a page of Recommendations. Those from the nutrition questionnaire have coachId `system`.',
      querystring: memberPageQuerySchema,
    },
    handler: ({ member, query }) =>
      loadPage(query, 'createdAt', (page) => recommendations.listRecommendations(member.id, page)),
  });

  server.post('/recommendations', {
    config: { accessPolicy: 'assignedCoach' },
    schema: {
      summary: 'Add a recommendation',
      description: 'Returns the Recommendation. A stored id takes the new pillar and text.',
      querystring: memberQuerySchema,
      body: recommendationSchema,
    },
    async handler({ account, member, now, body }) {
      const id = resolveRecordId(body.id);
      const recommendation = await recommendations.saveRecommendation(member.id, {
        id,
        coachId: account.id,
        pillar: body.pillar,
        text: body.text.trim(),
        createdAt: now.toISOString(),
      });
      if (!recommendation) {
        throw new ValidationError(`Recommendation id ${id} belongs to another author`);
      }
      return recommendation;
    },
  });

  server.patch('/recommendations/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Mark a recommendation as done or not done',
      description: 'Returns the Recommendation.',
      params: idParamsSchema,
      body: buildObjectSchema({ done: { type: 'boolean' } }, ['done']),
    },
    async handler({ member, params: { id }, body }) {
      const recommendation = await recommendations.setRecommendationDone(member.id, id, body.done);
      if (!recommendation) {
        throw new NotFoundError(`Recommendation id ${id} does not exist`);
      }
      return recommendation;
    },
  });
}
