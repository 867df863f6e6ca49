import { deleteEntry, saveEntry, updateEntry } from './foodEntryService.js';
import { MEALS, SERVINGS_LIMITS } from '../../../domain/food.js';
import { loadPage, slicePage } from '../../http/pagination.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  buildRangeSchema,
  contentIdSchema,
  idParamsSchema,
  instantSchema,
  memberPageQuerySchema,
  shortListQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

const RECENT_ENTRY_COUNT = 100;

const entryProperties = {
  meal: buildEnumSchema(MEALS),
  dishId: contentIdSchema,
  servings: buildRangeSchema('number', SERVINGS_LIMITS),
  loggedAt: instantSchema,
};

export function registerFoodEntryRoutes(server, { repositories }) {
  server.get('/food-entries', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'food' },
    schema: {
      summary: 'List food entries',
      description:
        "Returns a page of FoodEntries. An item's `dayKcal` is the total of its whole `localDate`.",
      querystring: memberPageQuerySchema,
    },
    handler: ({ member, query }) =>
      loadPage(query, 'loggedAt', (page) => repositories.foodEntries.listEntries(member.id, page)),
  });

  server.get('/recent-dishes', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'List recently logged dishes',
      description: `Returns a page with the latest \`{ dishId, servings }\` of each dish in the newest ${RECENT_ENTRY_COUNT} food entries, including dishes since archived or deleted.`,
      querystring: shortListQuerySchema,
    },
    handler: async ({ member, query }) =>
      slicePage(
        query,
        await repositories.foodEntries.listRecentDishes(member.id, RECENT_ENTRY_COUNT),
      ),
  });

  server.post('/food-entries', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Save a food entry',
      description:
        "Returns the FoodEntry, with `kcal` and a copy of the dish's name and figures. A stored id takes the new values, and keeps that copy unless `dishId` changes.",
      body: buildObjectSchema({ id: uuidSchema, ...entryProperties }, [
        'meal',
        'dishId',
        'servings',
      ]),
    },
    handler: (request) => saveEntry(repositories, request, request.body),
  });

  server.patch('/food-entries/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Correct a food entry',
      description:
        "Returns the FoodEntry, which keeps its copy of the dish's figures unless `dishId` changes.",
      params: idParamsSchema,
      body: buildObjectSchema(entryProperties),
    },
    handler: (request) => updateEntry(repositories, request, request.params.id, request.body),
  });

  server.delete('/food-entries/:id', {
    config: { accessPolicy: 'member' },
    schema: { summary: 'Delete a food entry', description: 'Returns 204.', params: idParamsSchema },
    async handler({ member, params }, reply) {
      await deleteEntry(repositories, member.id, params.id);
      return reply.code(204).send();
    },
  });
}
