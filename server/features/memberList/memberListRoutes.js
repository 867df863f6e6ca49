import { listMembers } from './memberListService.js';
import { MEMBER_FILTERS } from '../../../domain/memberList.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  pageQueryProperties,
  searchTextSchema,
  uuidSchema,
} from '../../http/schemas.js';

export function registerMemberListRoutes(server, { repositories }) {
  server.get('/members', {
    config: { accessPolicy: 'coach' },
    schema: {
      summary: "List the coach's members in priority order",
      description:
        'Returns a page of members with their `reasons` and `scores`. Open alerts come first, then unread messages, labs to review and 14 days of inactivity, each with the longest wait first; the rest follow by name. `counts` and `assignedMemberIds` cover all assigned members, whatever `q` and `filter` are.',
      querystring: buildObjectSchema({
        ...pageQueryProperties,
        q: { ...searchTextSchema, description: 'Part of a name or e-mail address, in any case.' },
        filter: { ...buildEnumSchema(MEMBER_FILTERS), default: 'all' },
      }),
    },
    handler: (request) => listMembers(repositories, request, request.query),
  });

  server.get('/members/:memberId', {
    config: { accessPolicy: 'assignedCoach', dataKind: 'profile' },
    schema: {
      summary: "Get an assigned member's profile",
      description: 'Returns the Member.',
      params: buildObjectSchema({ memberId: uuidSchema }, ['memberId']),
    },
    handler: async ({ member }) => member,
  });
}
