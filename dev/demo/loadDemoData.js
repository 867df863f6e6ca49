import { addRecentEvents } from './addRecentEvents.js';
import { COACH_EMAIL, COACH_NAME, DEMO_MEMBERS } from './demoMembers.js';
import { publishSampleOffers } from './publishSampleOffers.js';
import { buildMemberProfile } from '../population/buildMemberProfile.js';
import { createCoach, generatePopulation } from '../population/generatePopulation.js';

const UNUSED_CODE_COUNT = 3;
const COHORT = 'Demo';

async function insertDemoData(transaction, now) {
  const coachId = await createCoach(transaction, COACH_EMAIL, COACH_NAME);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const profiles = DEMO_MEMBERS.map((overrides, seed) =>
    buildMemberProfile(seed, { coachId, timeZone, ...overrides }),
  );
  await generatePopulation(transaction, profiles, now);
  await addRecentEvents(transaction, now);
  await publishSampleOffers(transaction, now);
}

async function listUnusedCodes(database) {
  const rows = await database.queryRows(
    `SELECT code FROM activation_codes
     WHERE cohort = $1 AND status = 'issued' AND expires_at > now() ORDER BY created_at, code`,
    [COHORT],
  );
  return rows.map((row) => row.code);
}

async function issueMissingCodes(database) {
  const missingCount = UNUSED_CODE_COUNT - (await listUnusedCodes(database)).length;
  if (missingCount > 0) {
    // The subquery gives NULL once a developer has removed the demo coach.
    await database.queryRows(
      `SELECT admin.issue_activation_codes(
         $1, cohort => $2,
         coach_email => (SELECT email FROM members WHERE email = $3 AND role = 'coach')
       )`,
      [missingCount, COHORT, COACH_EMAIL],
    );
  }
}

/** Loads the demo data on the first call, and replaces used activation codes on every call. */
export function loadDemoData(database, now) {
  return database.runInTransaction(async (transaction) => {
    const { isLoaded } = await transaction.queryRow(
      `SELECT to_regclass('development.demo_data_marker') IS NOT NULL AS "isLoaded"`,
    );
    if (!isLoaded) {
      await transaction.queryRows('CREATE TABLE development.demo_data_marker ()');
      await insertDemoData(transaction, now);
    }
    await issueMissingCodes(transaction);
  });
}

export async function describeDemoLogins(database) {
  const codes = await listUnusedCodes(database);
  return [
    `Member sign-in:   ${DEMO_MEMBERS[0].email}`,
    `Coach sign-in:    ${COACH_EMAIL}`,
    `Activation codes: ${codes.join('  ')} (with any new e-mail address)`,
  ].join('\n');
}
