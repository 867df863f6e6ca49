import { buildAlertReadings } from '../../../domain/alerts.js';
import { toIsoInstant } from '../../../domain/dates.js';
import { findUrgentAdvice, isRecentEnoughForAlert } from '../../../domain/urgentReadings.js';
import { NotFoundError } from '../../errors.js';
import { runInMemberTransaction } from '../members/memberTransaction.js';

function getExpectedAlertKind(reading) {
  return findUrgentAdvice(reading)?.alertKind ?? null;
}

/** Adds reading to the member's open alert of its kind. Returns true when that opens a new alert. */
async function addReadingToAlert(transaction, { member, now }, reading) {
  const kind = getExpectedAlertKind(reading);
  const openAlert = await transaction.alerts.findOpenAlert(member.id, kind);
  const alert =
    openAlert ??
    (await transaction.alerts.insertAlert(member.id, { kind, createdAt: now.toISOString() }));
  await transaction.alerts.setReadingAlert(member.id, reading.id, alert.id);
  return openAlert === null;
}

async function buildCoachNotices(transaction, member) {
  const coach = member.coachId && (await transaction.members.findMember(member.coachId));
  if (!coach) {
    return [];
  }
  return [
    {
      to: coach.email,
      subject: 'A Fourfold member needs your attention',
      text: 'One of your members has a new alert. Open Fourfold to see it.',
    },
  ];
}

/**
 * Makes the member's alerts agree with storedReadings, and returns the notices to send. Urgent
 * readings of one kind share one alert until it is resolved, and a corrected reading leaves its alert.
 */
export async function updateAlerts(transaction, { member, now }, storedReadings) {
  const changedReadings = storedReadings.filter(
    (reading) => reading.alertKind !== getExpectedAlertKind(reading),
  );
  let hasNewAlert = false;

  for (const reading of changedReadings) {
    if (reading.alertKind) {
      await transaction.alerts.setReadingAlert(member.id, reading.id, null);
      await transaction.alerts.deleteAlertsWithoutReadings(member.id);
    }
    if (getExpectedAlertKind(reading) && isRecentEnoughForAlert(reading, now)) {
      const isNewAlert = await addReadingToAlert(transaction, { member, now }, reading);
      hasNewAlert ||= isNewAlert;
    }
  }
  return hasNewAlert ? buildCoachNotices(transaction, member) : [];
}

/** Converts a repository row to an Alert. Instants inside a JSON column arrive with an offset. */
export function toAlert({ id, memberId, kind, createdAt, resolvedAt, urgentReadings }) {
  const readings = buildAlertReadings(urgentReadings).map((reading) => ({
    ...reading,
    measuredAt: toIsoInstant(reading.measuredAt),
  }));
  return { id, memberId, kind, createdAt: toIsoInstant(createdAt), resolvedAt, readings };
}

export async function resolveAlert(repositories, { member, now }, id) {
  // The lock keeps a concurrent save from adding its reading to an alert that is being resolved.
  const row = await runInMemberTransaction(repositories, member.id, (transaction) =>
    transaction.alerts.resolveAlert(member.id, id, now.toISOString()),
  );
  if (!row) {
    throw new NotFoundError(`Alert id ${id} does not exist`);
  }
  return toAlert(row);
}
