import { deleteReading, saveReadings, updateReading } from './biometricService.js';
import { BIOMETRIC_TYPES, MAX_READINGS_PER_REQUEST } from '../../../domain/biometrics.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  idParamsSchema,
  instantSchema,
  memberIdQueryProperties,
  pageQueryProperties,
  uuidSchema,
} from '../../http/schemas.js';

const typeSchema = buildEnumSchema(BIOMETRIC_TYPES);

const readingSchema = buildObjectSchema(
  {
    id: uuidSchema,
    type: typeSchema,
    value: { type: 'number' },
    measuredAt: instantSchema,
    source: { ...buildEnumSchema(['manual', 'wearable']), default: 'manual' },
  },
  ['type', 'value'],
);

const readingsSchema = {
  type: 'array',
  items: readingSchema,
  minItems: 1,
  maxItems: MAX_READINGS_PER_REQUEST,
};

export function registerBiometricRoutes(server, dependencies) {
  const { repositories } = dependencies;

  server.get('/biometrics', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'biometrics' },
    schema: {
      summary: 'List readings',
      description: 'Returns a page of Biometrics. A systolic item holds its pair in `diastolic`.',
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        ...pageQueryProperties,
        type: typeSchema,
      }),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'measuredAt', (page) =>
        repositories.biometrics.listReadings(member.id, query.type, page),
      ),
  });

  server.post('/biometrics', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Save readings, all or none',
      description: 'Returns `{ readings, scores }`. A stored id takes the new values.',
      body: buildObjectSchema({ readings: readingsSchema }, ['readings']),
    },
    handler: (request) => saveReadings(dependencies, request, request.body.readings),
  });

  server.patch('/biometrics/:id', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Correct a reading',
      description: 'Returns the Biometric, whose source becomes `manual`.',
      params: idParamsSchema,
      body: buildObjectSchema({ value: { type: 'number' }, measuredAt: instantSchema }),
    },
    handler: (request) => updateReading(dependencies, request, request.params.id, request.body),
  });

  server.delete('/biometrics/:id', {
    config: { accessPolicy: 'member' },
    schema: { summary: 'Delete a reading', description: 'Returns 204.', params: idParamsSchema },
    async handler(request, reply) {
      await deleteReading(repositories, request, request.params.id);
      return reply.code(204).send();
    },
  });
}
