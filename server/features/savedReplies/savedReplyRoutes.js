import { MAX_MESSAGE_LENGTH } from '../../../domain/messages.js';
import { NotFoundError } from '../../errors.js';
import { loadPage } from '../../http/pagination.js';
import { resolveRecordId } from '../../http/recordIds.js';
import {
  buildObjectSchema,
  buildTextSchema,
  idParamsSchema,
  pageQueryProperties,
  uuidSchema,
} from '../../http/schemas.js';

export function registerSavedReplyRoutes(server, { repositories }) {
  const { savedReplies } = repositories;

  server.get('/saved-replies', {
    config: { accessPolicy: 'coach' },
    schema: {
      summary: "List the coach's saved replies",
      description: 'Returns a page of `{ id, coachId, text, createdAt }`.',
      querystring: buildObjectSchema(pageQueryProperties),
    },
    handler: ({ account, query }) =>
      loadPage(query, 'createdAt', (page) => savedReplies.listReplies(account.id, page)),
  });

  server.post('/saved-replies', {
    config: { accessPolicy: 'coach' },
    schema: {
      summary: 'Save a reply',
      description: 'Returns the saved reply. A stored id takes the new text.',
      body: buildObjectSchema({ id: uuidSchema, text: buildTextSchema(MAX_MESSAGE_LENGTH) }, [
        'text',
      ]),
    },
    handler: ({ account, now, body }) =>
      savedReplies.saveReply(account.id, {
        id: resolveRecordId(body.id),
        text: body.text.trim(),
        createdAt: now.toISOString(),
      }),
  });

  server.delete('/saved-replies/:id', {
    config: { accessPolicy: 'coach' },
    schema: {
      summary: 'Delete a saved reply',
      description: 'Returns 204.',
      params: idParamsSchema,
    },
    async handler({ account, params: { id } }, reply) {
      const wasDeleted = await savedReplies.deleteReply(account.id, id);
      if (!wasDeleted) {
        throw new NotFoundError(`Saved reply id ${id} does not exist`);
      }
      return reply.code(204).send();
    },
  });
}
