import { NotFoundError } from '../../errors.js';
import { slicePage } from '../../http/pagination.js';
import { contentIdParamsSchema, shortListQuerySchema } from '../../http/schemas.js';

export function registerOfferRoutes(server, { repositories }) {
  server.get('/offers', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'List the valid partner offers',
      description:
        'Returns a page of the `{ id, partner, title, detail, validUntil }` that are valid on the member’s local date, the first to end first. Codes are omitted.',
      querystring: shortListQuerySchema,
    },
    handler: async ({ localDate, query }) =>
      slicePage(query, await repositories.offers.listValidOffers(localDate)),
  });

  server.get('/offers/:id/code', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Reveal the code of a valid offer',
      description: 'Returns `{ code }`, or 404 once the offer is archived or past `validUntil`.',
      params: contentIdParamsSchema,
    },
    async handler({ params, localDate }) {
      const code = await repositories.offers.findValidOfferCode(params.id, localDate);
      if (code === null) {
        throw new NotFoundError(`id ${params.id} is not an offer that is valid on ${localDate}`);
      }
      return { code };
    },
  });
}
