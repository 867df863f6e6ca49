import { MAX_RESULT_COUNT } from './medicationIndex.js';
import { createMedicationIndexCache } from './medicationIndexCache.js';
import { addMedication } from './medicationService.js';
import { RXCUI_PATTERN } from '../../../domain/medications.js';
import { NotFoundError } from '../../errors.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildObjectSchema,
  idParamsSchema,
  memberPageQuerySchema,
  searchTextSchema,
  uuidSchema,
} from '../../http/schemas.js';

const rxcuiSchema = { type: 'string', pattern: RXCUI_PATTERN.source };

export function registerMedicationRoutes(server, { repositories, clock }) {
  const indexCache = createMedicationIndexCache(repositories.medications);
  server.decorate('loadMedicationIndex', () => indexCache.getIndex(clock.now()));

  server.get('/meds/search', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'Search medication names and synonyms by prefix, tolerating a typo',
      description: `Returns an array of at most ${MAX_RESULT_COUNT} \`{ rxcui, name }\`, exact match first. A result found by a synonym holds it in \`matchedSynonym\`.`,
      querystring: buildObjectSchema({ q: searchTextSchema }, ['q']),
    },
    async handler({ now, query }) {
      const index = await indexCache.getIndex(now);
      return index.searchNames(query.q);
    },
  });

  server.get('/medications', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'medications' },
    schema: {
      summary: "List a member's medications",
      description: 'Returns a page of Medications.',
      querystring: memberPageQuerySchema,
    },
    handler: ({ member, query }) =>
      loadPage(query, 'addedAt', (page) =>
        repositories.medications.listMedications(member.id, page),
      ),
  });

  server.post('/medications', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Add a medication',
      description: 'Returns the Medication. An rxcui that the member already has adds nothing.',
      body: buildObjectSchema({ id: uuidSchema, rxcui: rxcuiSchema }, ['rxcui']),
    },
    handler: (request) => addMedication(repositories, request, request.body),
  });

  server.delete('/medications/:id', {
    config: { accessPolicy: 'member' },
    schema: { summary: 'Delete a medication', description: 'Returns 204.', params: idParamsSchema },
    async handler({ member, params }, reply) {
      const wasDeleted = await repositories.medications.deleteMedication(member.id, params.id);
      if (!wasDeleted) {
        throw new NotFoundError(`Medication id ${params.id} does not exist`);
      }
      return reply.code(204).send();
    },
  });
}
