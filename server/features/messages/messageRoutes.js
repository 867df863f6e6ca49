import { markThreadRead, sendMessage } from './messageService.js';
import { MAX_MESSAGE_LENGTH } from '../../../domain/messages.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  buildTextSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

export function registerMessageRoutes(server, dependencies) {
  const { repositories } = dependencies;

  server.get('/messages', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'messages' },
    schema: {
      summary: "List a member's thread",
      description:
        "Returns a page of Messages, with the member's current `coachId` and `coachName`. It marks none as read.",
      querystring: memberPageQuerySchema,
    },
    async handler({ member, query }) {
      const messagePage = await loadPage(query, 'sentAt', (page) =>
        repositories.messages.listMessages(member.id, page),
      );
      return { ...messagePage, coachId: member.coachId, coachName: member.coachName };
    },
  });

  server.post('/messages', {
    config: { accessPolicy: 'memberOrAssignedCoach' },
    schema: {
      summary: 'Send a message',
      description:
        "Returns the Message. A stored id keeps its first body. A coach's message e-mails the member a notice, at most once in 24 hours.",
      querystring: memberQuerySchema,
      body: buildObjectSchema({ id: uuidSchema, body: buildTextSchema(MAX_MESSAGE_LENGTH) }, [
        'body',
      ]),
    },
    handler: (request) => sendMessage(dependencies, request, request.body),
  });

  server.post('/messages/read', {
    config: { accessPolicy: 'memberOrAssignedCoach' },
    schema: {
      summary: 'Mark received messages as read',
      description: 'Returns 204. Messages after `throughMessageId` stay unread.',
      querystring: memberQuerySchema,
      // Fastify validates an absent body as null.
      body: { ...buildObjectSchema({ throughMessageId: uuidSchema }), nullable: true },
    },
    async handler(request, reply) {
      await markThreadRead(repositories, request, request.body?.throughMessageId);
      return reply.code(204).send();
    },
  });
}
