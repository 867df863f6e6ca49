import multipart from '@fastify/multipart';

import { buildContentDisposition } from './fileNames.js';
import { openLabFile, saveLabFile } from './labFileService.js';
import { createTransferLimiter } from './transferLimiter.js';
import { parseUploadBody } from './uploadBody.js';
import { MINUTE_MS } from '../../../domain/dates.js';
import { LAB_FILE_MIME_TYPE } from '../../../domain/labs.js';
import {
  buildObjectSchema,
  dateSchema,
  idParamsSchema,
  memberQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';

// Per instance. An upload is held in memory whole, and a download one chunk at a time.
const UPLOAD_SLOT_COUNT = 4;
const DOWNLOAD_SLOT_COUNT = 16;
const TRANSFER_LIMITS = {
  slotCountPerAccount: 2,
  inactivityTimeoutMs: 15_000,
  maxDurationMs: 10 * MINUTE_MS,
};

const uploadSchema = buildObjectSchema(
  {
    file: { description: 'A PDF of at most 10 MB.' },
    id: uuidSchema,
    takenAt: dateSchema,
    fileName: {
      type: 'string',
      format: 'text',
      maxLength: 1024,
      description: 'Overrides the name of the file part, which React Native percent-encodes.',
    },
  },
  ['file'],
);

export async function registerLabFileRoutes(server, dependencies) {
  await server.register(multipart);

  server.post('/labs/upload', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Upload a lab report',
      description:
        "Returns the LabResult. Responds 415 unless the content is a PDF, 413 over 10 MB, and 413 `lab_storage_full` when the member's files would exceed 100 MB.",
      consumes: ['multipart/form-data'],
      body: uploadSchema,
    },
    preValidation: [
      createTransferLimiter({ ...TRANSFER_LIMITS, slotCount: UPLOAD_SLOT_COUNT }),
      parseUploadBody,
    ],
    handler: (request) => saveLabFile(dependencies, request, request.body),
  });

  server.get('/labs/:id/file', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'lab_files' },
    schema: {
      summary: 'Download a lab report',
      description: 'Returns the uploaded bytes as `application/pdf`.',
      params: idParamsSchema,
      querystring: memberQuerySchema,
    },
    preHandler: createTransferLimiter({ ...TRANSFER_LIMITS, slotCount: DOWNLOAD_SLOT_COUNT }),
    async handler(request, reply) {
      const file = await openLabFile(dependencies, request, request.params.id);
      return reply
        .type(LAB_FILE_MIME_TYPE)
        .header('content-disposition', buildContentDisposition(file.fileName))
        .header('content-length', file.byteCount)
        .send(file.stream);
    },
  });
}
