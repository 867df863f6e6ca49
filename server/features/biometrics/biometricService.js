import { assertValidBloodPressures, assertValidReadings } from './readingValidation.js';
import { toIsoInstant, toLocalDate } from '../../../domain/dates.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { resolveRecordId } from '../../http/recordIds.js';
import { updateAlerts } from '../alerts/alertService.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';
import { updateDailyScores } from '../scores/scoreService.js';

function buildReading(input, member, now) {
  const measuredAt = toIsoInstant(input.measuredAt ?? now);
  return {
    id: resolveRecordId(input.id),
    type: input.type,
    value: input.value,
    source: input.source,
    measuredAt,
    localDate: toLocalDate(measuredAt, member.timeZone),
    labResultId: null,
  };
}

async function getEditableReading(transaction, memberId, id) {
  const reading = await transaction.biometrics.findReading(memberId, id);
  if (!reading) {
    throw new NotFoundError(`Reading id ${id} does not exist`);
  }
  if (reading.labResultId) {
    throw new ValidationError(`Reading id ${id} is changed through /labs/${reading.labResultId}`);
  }
  return reading;
}

/**
 * Validates and stores readings in a member transaction, and updates alerts and scores. The caller
 * passes the returned notices to noticeSender after the commit.
 */
export async function storeReadings(transaction, { member, now }, readings) {
  assertValidReadings(readings, now);
  await assertValidBloodPressures(transaction, member.id, readings);
  const storedReadings = await transaction.biometrics.saveReadings(member.id, readings);
  const notices = await updateAlerts(transaction, { member, now }, storedReadings);
  const scores = await updateDailyScores(transaction, member, now);
  return { readings: storedReadings, scores, notices };
}

export async function saveReadings({ repositories, noticeSender }, { member, now }, inputs) {
  const newReadings = inputs.map((input) => buildReading(input, member, now));
  const { readings, scores, notices } = await runInMemberTransaction(
    repositories,
    member.id,
    (transaction) => storeReadings(transaction, { member, now }, newReadings),
  );
  noticeSender.sendNotices(notices);
  return { readings, scores };
}

export async function updateReading({ repositories, noticeSender }, { member, now }, id, changes) {
  const { readings, notices } = await runInMemberTransaction(
    repositories,
    member.id,
    async (transaction) => {
      const storedReading = await getEditableReading(transaction, member.id, id);
      const reading = buildReading({ ...storedReading, ...changes, source: 'manual' }, member, now);
      return storeReadings(transaction, { member, now }, [reading]);
    },
  );
  noticeSender.sendNotices(notices);
  return readings[0];
}

export function deleteReading(repositories, { member, now }, id) {
  return runInMemberTransaction(repositories, member.id, async (transaction) => {
    await getEditableReading(transaction, member.id, id);
    await transaction.biometrics.deleteReading(member.id, id);
    await transaction.biometrics.insertTombstone(member.id, id);
    await transaction.alerts.deleteAlertsWithoutReadings(member.id);
    await updateDailyScores(transaction, member, now);
  });
}
