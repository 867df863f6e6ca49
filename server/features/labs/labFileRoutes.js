import multipart from '@fastify/multipart';

import { buildContentDisposition } from './fileNames.js';
import { openLabFile, saveLabFile } from './labFileService.js';
import { parseUploadBody } from './uploadBody.js';
import { LAB_FILE_MIME_TYPE } from '../../../domain/labs.js';
import {
  buildObjectSchema,
  dateSchema,
  idParamsSchema,
  memberQuerySchema,
  uuidSchema,
} from '../../http/schemas.js';
import { createTransferLimiter } from '../../http/transferLimiter.js';

// Per instance. An upload is held in memory whole, and a download one chunk at a time.
const UPLOAD_LIMITS = { slotCount: 4, slotCountPerAccount: 2 };
const DOWNLOAD_LIMITS = { slotCount: 16, slotCountPerAccount: 2 };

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

export async function registerLabFileRoutes(server, { repositories }) {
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
    preValidation: [createTransferLimiter(UPLOAD_LIMITS), parseUploadBody],
    handler: (request) => saveLabFile(repositories, request, request.body),
  });

  server.get('/labs/:id/file', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'lab_files' },
    schema: {
      summary: 'Download a lab report',
      description: 'Returns the uploaded bytes as `application/pdf`.',
      params: idParamsSchema,
      querystring: memberQuerySchema,
    },
    preHandler: createTransferLimiter(DOWNLOAD_LIMITS),
    async handler(request, reply) {
      const file = await openLabFile(repositories, request, request.params.id);
      return reply
        .type(LAB_FILE_MIME_TYPE)
        .header('content-disposition', buildContentDisposition(file.fileName))
        .header('content-length', file.byteCount)
        .send(file.stream);
    },
  });
}
