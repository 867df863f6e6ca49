import { Readable } from 'node:stream';

import { getDoctorSummary } from './doctorSummaryService.js';
import { generateFhirExport } from './fhir/fhirExport.js';
import { generateJsonExport } from './jsonExport.js';
import { buildEnumSchema, buildObjectSchema } from '../../http/schemas.js';
import { createTransferLimiter } from '../../http/transferLimiter.js';

const EXPORTERS_BY_FORMAT = {
  json: { mimeType: 'application/json', generateText: generateJsonExport },
  fhir: { mimeType: 'application/fhir+json', generateText: generateFhirExport },
};

// Per instance.
const EXPORT_LIMITS = { slotCount: 4, slotCountPerAccount: 1 };

export function registerExportRoutes(server, { repositories }) {
  server.get('/me/export', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: "Export the member's data",
      description:
        '`json` returns `{ exportedAt, member }` and one list for each kind of record; `labFiles` gives the name and size of each PDF. `fhir` returns a FHIR R4 Bundle of one Patient, Observations and MedicationStatements.',
      querystring: buildObjectSchema({
        format: { ...buildEnumSchema(Object.keys(EXPORTERS_BY_FORMAT)), default: 'json' },
      }),
    },
    preHandler: createTransferLimiter(EXPORT_LIMITS),
    handler(request, reply) {
      const { mimeType, generateText } = EXPORTERS_BY_FORMAT[request.query.format];
      const stream = Readable.from(generateText(repositories, request));
      return reply.type(`${mimeType}; charset=utf-8`).send(stream);
    },
  });

  server.get('/me/doctor-summary', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Get the figures of the summary for a doctor',
      description:
        'Returns `{ date, medicationNames, latestReadings, bloodPressureMean, trends, labTests, activity }`, with readings in their stored units. `medicationCount`, `labValueCount` and `labFileCount` also count the records that the summary omits.',
    },
    handler: (request) => getDoctorSummary(repositories, request),
  });
}
