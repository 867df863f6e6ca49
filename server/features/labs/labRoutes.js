import { registerLabFileRoutes } from './labFileRoutes.js';
import { listLabSeries } from './labSeries.js';
import {
  deleteLabResult,
  getLabResult,
  reviewLabResult,
  saveLabResult,
  updateLabResult,
} from './labService.js';
import { MAX_LAB_TEST_LENGTH, MAX_LAB_UNIT_LENGTH, MAX_LAB_VALUE } from '../../../domain/labs.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  buildTextSchema,
  dateSchema,
  idParamsSchema,
  memberIdQueryProperties,
  memberQuerySchema,
  pageQueryProperties,
  uuidSchema,
} from '../../http/schemas.js';

const resultProperties = {
  test: buildTextSchema(MAX_LAB_TEST_LENGTH),
  value: { type: 'number', minimum: 0, maximum: MAX_LAB_VALUE },
  unit: { ...buildTextSchema(MAX_LAB_UNIT_LENGTH), nullable: true },
  takenAt: dateSchema,
};

function registerReadRoutes(server, { repositories }) {
  server.get('/labs', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'labs' },
    schema: {
      summary: 'List lab results',
      description: 'Returns a page of LabResults. `takenAt` restricts it to one date.',
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        ...pageQueryProperties,
        takenAt: dateSchema,
      }),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'takenAt', (page) =>
        repositories.labs.listResults(member.id, query.takenAt, page),
      ),
  });

  server.get('/labs/series', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'labs' },
    schema: {
      summary: 'List the last 365 days of values for each test and unit',
      description:
        'Returns `{ items: [{ test, unit, points: [{ date, value }] }] }`. Points hold the last value of each day, oldest first. Scored tests are converted to their default unit.',
      querystring: memberQuerySchema,
    },
    handler: async (request) => ({ items: await listLabSeries(repositories, request) }),
  });

  server.get('/labs/:id', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'labs' },
    schema: {
      summary: 'Get a lab result',
      description: 'Returns the LabResult.',
      params: idParamsSchema,
      querystring: memberQuerySchema,
    },
    handler: ({ member, params }) => getLabResult(repositories, member.id, params.id),
  });
}

function registerWriteRoutes(server, dependencies) {
  const { repositories } = dependencies;

  server.post('/labs', {
    config: { accessPolicy: 'memberOrAssignedCoach' },
    schema: {
      summary: 'Save a lab result',
      description:
        'Returns the LabResult. HbA1c, LDL cholesterol and Glucose also store a Biometric. A stored id takes the new values, but a coach gets 403 for one that the member entered.',
      querystring: memberQuerySchema,
      body: buildObjectSchema({ id: uuidSchema, ...resultProperties }, ['test', 'value']),
    },
    handler: (request) => saveLabResult(dependencies, request, request.body),
  });

  server.patch('/labs/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Correct a lab result',
      description: 'Returns the LabResult. An uploaded one accepts only `takenAt`.',
      params: idParamsSchema,
      body: buildObjectSchema(resultProperties),
    },
    handler: (request) => updateLabResult(dependencies, request, request.params.id, request.body),
  });

  server.delete('/labs/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Delete a lab result with its file or reading',
      description: 'Returns 204.',
      params: idParamsSchema,
    },
    async handler(request, reply) {
      await deleteLabResult(repositories, request, request.params.id);
      return reply.code(204).send();
    },
  });

  server.post('/labs/:id/review', {
    config: { accessPolicy: 'assignedCoach' },
    schema: {
      summary: 'Mark a lab result as reviewed',
      description: 'Returns the LabResult.',
      params: idParamsSchema,
      querystring: memberQuerySchema,
    },
    handler: (request) => reviewLabResult(repositories, request, request.params.id),
  });
}

export function registerLabRoutes(server, dependencies) {
  registerReadRoutes(server, dependencies);
  registerWriteRoutes(server, dependencies);
  // An encapsulated plugin, so that no other route accepts multipart bodies.
  server.register((scope) => registerLabFileRoutes(scope, dependencies));
}
