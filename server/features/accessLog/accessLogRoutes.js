import { loadPage } from '../../http/pagination.js';
import { buildObjectSchema, pageQueryProperties } from '../../http/schemas.js';

export function registerAccessLogRoutes(server, { repositories }) {
  server.get('/me/access-log', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "List coaches' reads of the member's data",
      description:
        'Returns a page of `{ localDate, coachId, coachName, dataKinds }`, one per coach and day, newest first.',
      querystring: buildObjectSchema(pageQueryProperties),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'localDate', (page) =>
        repositories.accessLog.listDailyEntries(member.id, page),
      ),
  });
}
