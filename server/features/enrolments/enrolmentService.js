import { calculateProgress } from '../../../domain/programmeProgress.js';
import { ApiError, NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';
import { updateDailyScores } from '../scores/scoreService.js';

async function getEnrolment(transaction, memberId, id) {
  const enrolment = await transaction.enrolments.findEnrolment(memberId, id);
  if (!enrolment) {
    throw new NotFoundError(`Enrolment id ${id} does not exist`);
  }
  return enrolment;
}

function assertTaskExists(tasks, taskId) {
  if (!tasks.some((task) => task.id === taskId)) {
    throw new NotFoundError(`taskId ${taskId} is not a task of the enrolment's programme`);
  }
}

async function assertCanJoin(transaction, memberId, programmeId) {
  const programme = await transaction.programmes.findProgramme(programmeId);
  if (!programme || programme.archivedAt) {
    throw new NotFoundError(`programmeId ${programmeId} does not exist or is archived`);
  }
  const activeEnrolment = await transaction.enrolments.findActiveEnrolment(memberId);
  if (activeEnrolment) {
    throw new ApiError(
      409,
      'programme_active',
      `Enrolment id ${activeEnrolment.id} in programmeId ${activeEnrolment.programmeId} is still active`,
    );
  }
}

export function joinProgramme(repositories, { member, now }, { id: clientId, programmeId }) {
  const id = resolveRecordId(clientId);
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const storedEnrolment = await transaction.enrolments.findEnrolment(member.id, id);
    if (storedEnrolment?.programmeId === programmeId) {
      return storedEnrolment;
    }
    if (storedEnrolment) {
      throw new ValidationError(
        `Enrolment id ${id} has programmeId ${storedEnrolment.programmeId}`,
      );
    }
    await assertCanJoin(transaction, member.id, programmeId);
    return transaction.enrolments.insertEnrolment(member.id, {
      id,
      programmeId,
      startedAt: now.toISOString(),
    });
  });
}

export function leaveProgramme(repositories, { member }, id) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const enrolment = await getEnrolment(transaction, member.id, id);
    return enrolment.status === 'active'
      ? transaction.enrolments.updateStatus(member.id, id, 'left')
      : enrolment;
  });
}

export function tickTask(repositories, { member, now, localDate }, { id, taskId }) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const { programmeId, status, doneTaskIds } = await getEnrolment(transaction, member.id, id);
    const tasks = await transaction.programmes.listTasks(programmeId, now);
    assertTaskExists(tasks, taskId);
    if (status === 'left') {
      throw new ValidationError(`Enrolment id ${id} has status left and accepts no ticks`);
    }
    await transaction.enrolments.insertTick(member.id, {
      enrolmentId: id,
      taskId,
      tickedAt: now.toISOString(),
      localDate,
    });
    await updateDailyScores(transaction, member, now);
    const { isComplete } = calculateProgress(tasks, [...doneTaskIds, taskId]);
    return transaction.enrolments.updateStatus(member.id, id, isComplete ? 'completed' : status);
  });
}

export function untickTask(repositories, { member, now }, { id, taskId }) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    const { programmeId, status } = await getEnrolment(transaction, member.id, id);
    assertTaskExists(await transaction.programmes.listTasks(programmeId, now), taskId);
    await transaction.enrolments.deleteTick(member.id, { enrolmentId: id, taskId });
    await updateDailyScores(transaction, member, now);
    const shouldReopen =
      status === 'completed' && !(await transaction.enrolments.findActiveEnrolment(member.id));
    return transaction.enrolments.updateStatus(member.id, id, shouldReopen ? 'active' : status);
  });
}
