import { randomUUID } from 'node:crypto';

import { getLabReadingInstant, toLabReading } from '../../../domain/labs.js';
import { storeReadings } from '../biometrics/biometricService.js';
import { updateDailyScores } from '../scores/scoreService.js';

export async function deleteLinkedReading(transaction, { member, now }, labResultId) {
  const reading = await transaction.labs.findLinkedReading(member.id, labResultId);
  if (reading) {
    await transaction.biometrics.deleteReading(member.id, reading.id);
    await transaction.alerts.deleteAlertsWithoutReadings(member.id);
    await updateDailyScores(transaction, member, now);
  }
}

/** Makes the member's readings agree with labResult, and returns the notices to send. */
export async function updateLinkedReading(transaction, { member, now }, labResult) {
  const labReading = toLabReading(labResult);
  if (!labReading) {
    await deleteLinkedReading(transaction, { member, now }, labResult.id);
    return [];
  }
  const storedReading = await transaction.labs.findLinkedReading(member.id, labResult.id);
  const hasSameDate = storedReading?.localDate === labResult.takenAt;
  const reading = {
    ...labReading,
    // Not labResult.id: the client chooses that, and could have given it to a reading too.
    id: storedReading?.id ?? randomUUID(),
    source: 'lab',
    measuredAt: hasSameDate
      ? storedReading.measuredAt
      : getLabReadingInstant(labResult.takenAt, member.timeZone, now),
    localDate: labResult.takenAt,
    labResultId: labResult.id,
  };
  const { notices } = await storeReadings(transaction, { member, now }, [reading]);
  return notices;
}
