import { resolveAlert, toAlert } from './alertService.js';
import { MAX_ALERT_READING_COUNT } from '../../../domain/alerts.js';
import { slicePage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  idParamsSchema,
  memberIdQueryProperties,
  memberQuerySchema,
  shortListQueryProperties,
} from '../../http/schemas.js';

export function registerAlertRoutes(server, { repositories }) {
  server.get('/alerts', {
    config: { accessPolicy: 'assignedCoach', dataKind: 'alerts' },
    schema: {
      summary: "List a member's open alerts",
      description: `Returns a page with at most one Alert of each kind. \`readings\` holds its latest ${MAX_ALERT_READING_COUNT}.`,
      querystring: buildObjectSchema({ ...memberIdQueryProperties, ...shortListQueryProperties }),
    },
    async handler({ member, query }) {
      const rows = await repositories.alerts.listOpenAlerts(member.id);
      return slicePage(query, rows.map(toAlert));
    },
  });

  server.post('/alerts/:id/resolve', {
    config: { accessPolicy: 'assignedCoach' },
    schema: {
      summary: 'Resolve an alert',
      description: 'Returns the Alert. Resolving it again keeps the first `resolvedAt`.',
      params: idParamsSchema,
      querystring: memberQuerySchema,
    },
    handler: (request) => resolveAlert(repositories, request, request.params.id),
  });
}
