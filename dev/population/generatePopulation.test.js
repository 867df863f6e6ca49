import { buildMemberProfile } from './buildMemberProfile.js';
import { createCoach, generatePopulation } from './generatePopulation.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { getCurrentScores } from '../../server/features/scores/scoreService.js';
import { createTestDatabase } from '../testing/createTestDatabase.js';

// 04:00 on 12 March in Auckland.
const NOW = new Date('2026-03-11T15:00:00Z');

let database;
let coachId;

beforeAll(async () => {
  database = createDatabase(await createTestDatabase());
  coachId = await createCoach(database, 'coach@example.com', 'Coach');
});
afterAll(() => database.close());

async function replaceMember(overrides) {
  const profile = buildMemberProfile(7, { coachId, ...overrides });
  await database.queryRows('DELETE FROM members WHERE id = $1', [profile.id]);
  await database.runInTransaction((transaction) => generatePopulation(transaction, [profile], NOW));
  return profile;
}

test('generates the same readings from the same seed', async () => {
  const listReadings = () =>
    database.queryRows('SELECT id, value, measured_at FROM biometrics ORDER BY id');
  await replaceMember();
  const firstReadings = await listReadings();

  await replaceMember();

  expect(await listReadings()).toEqual(firstReadings);
});

test("generates a weight and three meals a day, without today's dinner", async () => {
  await replaceMember();

  expect(
    await database.queryRow(
      `SELECT (SELECT count(*) FROM biometrics WHERE type = 'weight_kg') AS "weightCount",
         (SELECT count(*) FROM food_entries) AS "mealCount"`,
    ),
  ).toEqual({ weightCount: 365, mealCount: 1094 });
});

test("ends the readings now, on the member's local date", async () => {
  await replaceMember({ timeZone: 'Pacific/Auckland' });

  expect(
    await database.queryRow(
      'SELECT max(measured_at) AS instant, max(local_date) AS date FROM biometrics',
    ),
  ).toEqual({ instant: '2026-03-11T15:00:00.000Z', date: '2026-03-12' });
});

test.each([1, 20, 365, 3650])(
  'ends %i days of history with the scores that the server calculates',
  async (dayCount) => {
    const profile = await replaceMember({ dayCount });

    const { health, lifestyle } = await getCurrentScores(
      createRepositories(database),
      profile,
      NOW,
    );

    expect(
      await database.queryRow(
        'SELECT health, lifestyle FROM scores ORDER BY local_date DESC LIMIT 1',
      ),
    ).toEqual({ health, lifestyle });
  },
);
