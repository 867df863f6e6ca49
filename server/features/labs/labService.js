import { assertValidTakenAt, parseTestAndUnit } from './labValidation.js';
import { deleteLinkedReading, updateLinkedReading } from './linkedReading.js';
import { ForbiddenError, NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

export async function getLabResult(repositories, memberId, id) {
  const labResult = await repositories.labs.findResult(memberId, id);
  if (!labResult) {
    throw new NotFoundError(`Lab result id ${id} does not exist`);
  }
  return labResult;
}

/** Stores the result that buildResult(transaction) resolves to, with its linked reading. */
async function storeLabResult({ repositories, noticeSender }, { member, now }, buildResult) {
  const { storedResult, notices } = await runInMemberTransaction(
    repositories,
    member.id,
    async (transaction) => {
      const labResult = await buildResult(transaction);
      assertValidTakenAt(labResult.takenAt, { member, now });
      await transaction.labs.saveResult(member.id, labResult);
      return {
        notices: await updateLinkedReading(transaction, { member, now }, labResult),
        storedResult: await transaction.labs.findResult(member.id, labResult.id),
      };
    },
  );
  noticeSender.sendNotices(notices);
  return storedResult;
}

function buildTypedResult({ account, localDate, now }, input) {
  return {
    ...parseTestAndUnit(input),
    id: resolveRecordId(input.id),
    value: input.value,
    fileId: null,
    status: 'entered',
    enteredBy: account.role,
    takenAt: input.takenAt ?? localDate,
    createdAt: now.toISOString(),
  };
}

function assertValuesEditable({ id, fileId, enteredBy }, account) {
  if (fileId) {
    throw new ValidationError(`Lab result id ${id} is a file and takes no test, value or unit`);
  }
  if (account.role === 'coach' && enteredBy === 'member') {
    throw new ForbiddenError(`Lab result id ${id} was entered by the member, not by a coach`);
  }
}

export function saveLabResult(dependencies, request, input) {
  return storeLabResult(dependencies, request, async (transaction) => {
    const labResult = buildTypedResult(request, input);
    const storedResult = await transaction.labs.findResult(request.member.id, labResult.id);
    if (storedResult) {
      assertValuesEditable(storedResult, request.account);
    }
    return labResult;
  });
}

export function updateLabResult(dependencies, request, id, changes) {
  return storeLabResult(dependencies, request, async (transaction) => {
    const storedResult = await getLabResult(transaction, request.member.id, id);
    const changesOnlyDate = Object.keys(changes).every((fieldName) => fieldName === 'takenAt');
    if (changesOnlyDate) {
      return { ...storedResult, ...changes };
    }
    assertValuesEditable(storedResult, request.account);
    return buildTypedResult(request, { ...storedResult, ...changes });
  });
}

export function reviewLabResult(repositories, { member }, id) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const labResult = { ...(await getLabResult(transaction, member.id, id)), status: 'reviewed' };
    await transaction.labs.saveResult(member.id, labResult);
    return labResult;
  });
}

export function deleteLabResult(repositories, { member, now }, id) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const { fileId } = await getLabResult(transaction, member.id, id);
    await deleteLinkedReading(transaction, { member, now }, id);
    await transaction.labs.deleteResult(member.id, id);
    if (fileId) {
      await transaction.labs.deleteFile(member.id, fileId);
    }
  });
}
