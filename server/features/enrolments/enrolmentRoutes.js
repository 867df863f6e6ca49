import { joinProgramme, leaveProgramme, tickTask, untickTask } from './enrolmentService.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  contentIdSchema,
  idParamsSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

const taskParamsSchema = buildObjectSchema({ id: uuidSchema, taskId: contentIdSchema }, [
  'id',
  'taskId',
]);

export function registerEnrolmentRoutes(server, { repositories }) {
  server.get('/enrolments', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'programmes' },
    schema: {
      summary: 'List enrolments',
      description:
        "Returns a page of Enrolments. Each has `programmeTitle`, and its ticks' local dates in `doneDatesByTaskId`.",
      querystring: memberPageQuerySchema,
    },
    handler: ({ member, query }) =>
      loadPage(query, 'startedAt', (page) =>
        repositories.enrolments.listEnrolments(member.id, page),
      ),
  });

  server.post('/enrolments', {
    config: { accessPolicy: 'memberOrAssignedCoach' },
    schema: {
      summary: 'Join or assign a programme',
      description: 'Returns the Enrolment, or 409 `programme_active` while another is active.',
      querystring: memberQuerySchema,
      body: buildObjectSchema({ id: uuidSchema, programmeId: contentIdSchema }, ['programmeId']),
    },
    handler: (request) => joinProgramme(repositories, request, request.body),
  });

  server.post('/enrolments/:id/leave', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Leave a programme',
      description:
        'Returns the Enrolment. Its ticks are kept, and a completed one stays completed.',
      params: idParamsSchema,
    },
    handler: (request) => leaveProgramme(repositories, request, request.params.id),
  });

  server.put('/enrolments/:id/tasks/:taskId', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Tick a task',
      description:
        'Returns the Enrolment, which the last tick completes. One that was left accepts no ticks.',
      params: taskParamsSchema,
    },
    handler: (request) => tickTask(repositories, request, request.params),
  });

  server.delete('/enrolments/:id/tasks/:taskId', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Untick a task',
      description: 'Returns the Enrolment. A completed one reopens, unless another is active.',
      params: taskParamsSchema,
    },
    handler: (request) => untickTask(repositories, request, request.params),
  });
}
