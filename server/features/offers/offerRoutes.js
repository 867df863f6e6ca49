import { NotFoundError } from '../../errors.js';
import { contentIdParamsSchema } from '../../http/schemas.js';

export function registerOfferRoutes(server, { repositories }) {
  server.get('/offers', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'List the valid partner offers',
      description:
        'Returns one page with every `{ id, partner, title, detail, validUntil }` that is valid on the member’s local date, the first to end first. Codes are omitted.',
    },
    handler: async ({ localDate }) => ({
      items: await repositories.offers.listValidOffers(localDate),
      nextCursor: null,
    }),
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
