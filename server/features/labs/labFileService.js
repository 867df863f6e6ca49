import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { toPdfFileName } from './fileNames.js';
import { getLabResult } from './labService.js';
import { assertValidTakenAt } from './labValidation.js';
import { MAX_LAB_BYTES_PER_MEMBER } from '../../../domain/labs.js';
import { ApiError, NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

const DOWNLOAD_CHUNK_BYTES = 256 * 1024;
const PDF_HEADER_SEARCH_BYTES = 1024;
const UPLOADED_RESULT_FIELDS = {
  test: 'Lab report',
  value: null,
  unit: null,
  status: 'uploaded',
  enteredBy: 'member',
};

function assertPdfContent(content) {
  // Some report generators write a byte order mark or blank lines before the header.
  if (!content.toString('utf8', 0, PDF_HEADER_SEARCH_BYTES).trimStart().startsWith('%PDF-')) {
    throw new ApiError(415, 'unsupported_media_type', 'file does not start with a PDF header');
  }
}

async function assertStorageAvailable(transaction, memberId, addedByteCount) {
  const totalByteCount = (await transaction.labs.sumFileBytes(memberId)) + addedByteCount;
  if (totalByteCount > MAX_LAB_BYTES_PER_MEMBER) {
    throw new ApiError(
      413,
      'lab_storage_full',
      `file would bring the member's total to ${totalByteCount} bytes, over the limit of ${MAX_LAB_BYTES_PER_MEMBER}`,
    );
  }
}

/** Stores input.file as an uploaded LabResult. A repeated input.id replaces the earlier file. */
export function saveLabFile(repositories, { member, localDate, now }, input) {
  const file = { id: randomUUID(), fileName: toPdfFileName(input.fileName), content: input.file };
  const labResult = {
    ...UPLOADED_RESULT_FIELDS,
    id: resolveRecordId(input.id),
    fileId: file.id,
    takenAt: input.takenAt ?? localDate,
    createdAt: now.toISOString(),
  };
  assertPdfContent(file.content);
  assertValidTakenAt(labResult.takenAt, { member, now });

  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const replacedResult = await transaction.labs.findResult(member.id, labResult.id);
    if (replacedResult && !replacedResult.fileId) {
      throw new ValidationError(`Lab result id ${labResult.id} is a typed value and takes no file`);
    }
    const addedByteCount = file.content.length - (replacedResult?.byteCount ?? 0);
    await assertStorageAvailable(transaction, member.id, addedByteCount);
    await transaction.labs.insertFile(member.id, file);
    await transaction.labs.saveResult(member.id, labResult);
    if (replacedResult) {
      await transaction.labs.deleteFile(member.id, replacedResult.fileId);
    }
    return transaction.labs.findResult(member.id, labResult.id);
  });
}

// One query per chunk: a slow client holds neither the whole file nor a database connection.
async function* readFileChunks(repositories, { memberId, fileId, byteCount }) {
  for (let offset = 0; offset < byteCount; offset += DOWNLOAD_CHUNK_BYTES) {
    const range = { offset, byteCount: DOWNLOAD_CHUNK_BYTES };
    const chunk = await repositories.labs.readFileChunk(memberId, fileId, range);
    if (!chunk) {
      throw new NotFoundError(`fileId ${fileId} was deleted during the download`);
    }
    yield chunk;
  }
}

export async function openLabFile(repositories, { member }, id) {
  const labResult = await getLabResult(repositories, member.id, id);
  if (!labResult.fileId) {
    throw new NotFoundError(`Lab result id ${id} has no file`);
  }
  const stream = Readable.from(readFileChunks(repositories, labResult), { objectMode: false });
  return { fileName: labResult.fileName, byteCount: labResult.byteCount, stream };
}
