import { deletePrivateDish, savePrivateDish } from './privateDishService.js';
import {
  DISH_FIGURES,
  MAX_DISH_NAME_LENGTH,
  MAX_PRIVATE_DISH_COUNT,
} from '../../../domain/food.js';
import { loadPage, slicePage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  buildRangeSchema,
  buildTextSchema,
  idParamsSchema,
  pageQueryProperties,
  shortListQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

function buildOptionalFigureSchema(figure) {
  return { ...buildRangeSchema('number', figure.limits), nullable: true, default: null };
}

const privateDishSchema = buildObjectSchema(
  {
    id: uuidSchema,
    name: buildTextSchema(MAX_DISH_NAME_LENGTH),
    kcalPerServing: buildRangeSchema('number', DISH_FIGURES.kcalPerServing.limits),
    servingGrams: buildOptionalFigureSchema(DISH_FIGURES.servingGrams),
    proteinGrams: buildOptionalFigureSchema(DISH_FIGURES.proteinGrams),
    carbohydrateGrams: buildOptionalFigureSchema(DISH_FIGURES.carbohydrateGrams),
    fibreGrams: buildOptionalFigureSchema(DISH_FIGURES.fibreGrams),
    sodiumMilligrams: buildOptionalFigureSchema(DISH_FIGURES.sodiumMilligrams),
  },
  ['name', 'kcalPerServing'],
);

export function registerDishRoutes(server, { repositories }) {
  server.get('/cuisine-cards', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'List cuisine cards',
      description:
        'Returns a page of published CuisineCards with their `dishes`. Figures are for one serving.',
      querystring: shortListQuerySchema,
    },
    handler: async ({ query }) => slicePage(query, await repositories.dishes.listCuisineCards()),
  });

  server.get('/private-dishes', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'List private dishes',
      description: 'Returns a page of the dishes that the member created, newest first.',
      querystring: buildObjectSchema(pageQueryProperties),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'createdAt', (page) =>
        repositories.dishes.listPrivateDishes(member.id, page),
      ),
  });

  server.post('/private-dishes', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Save a private dish',
      description: `Returns the dish, whose id only this member can use as a \`dishId\`. A stored id takes the new values. Beyond ${MAX_PRIVATE_DISH_COUNT} dishes it returns 409 \`private_dish_limit\`.`,
      body: privateDishSchema,
    },
    handler: (request) => savePrivateDish(repositories, request, request.body),
  });

  server.delete('/private-dishes/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Delete a private dish',
      description: 'Returns 204. Food entries of the dish remain.',
      params: idParamsSchema,
    },
    async handler({ member, params }, reply) {
      await deletePrivateDish(repositories, member.id, params.id);
      return reply.code(204).send();
    },
  });
}
