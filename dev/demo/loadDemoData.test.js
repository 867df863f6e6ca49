import { describeDemoLogins, loadDemoData } from './loadDemoData.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { listMembers } from '../../server/features/memberList/memberListService.js';
import { getCurrentScores } from '../../server/features/scores/scoreService.js';
import { createTestDatabase } from '../testing/createTestDatabase.js';

const NOW = new Date('2026-03-11T15:00:00Z');

let database;

beforeEach(async () => {
  database = createDatabase(await createTestDatabase());
  await database.queryRows('CREATE SCHEMA development');
});
afterEach(() => database.close());

async function countRows(tableName) {
  return (await database.queryRow(`SELECT count(*) FROM ${tableName}`)).count;
}

test('loads once, so a deleted demo member stays deleted', async () => {
  await loadDemoData(database, NOW);
  await database.queryRows("DELETE FROM members WHERE email = 'member@example.com'");

  await loadDemoData(database, NOW);

  expect(await countRows('members')).toBe(9);
});

test('stores nothing when a step fails', async () => {
  await database.queryRows('ALTER TABLE offers ADD CHECK (false)');

  await expect(loadDemoData(database, NOW)).rejects.toThrow('offers');

  expect(await countRows('members')).toBe(0);
});

test('replaces used activation codes with ones that assign the coach', async () => {
  await loadDemoData(database, NOW);
  await database.queryRows("UPDATE activation_codes SET status = 'used'");

  await loadDemoData(database, NOW);

  expect(await describeDemoLogins(database)).toMatch(/Activation codes:( +[A-Z2-9]{10}){3} \(/);
  expect(
    await database.queryRows('SELECT email, unused_code_count FROM admin.coach_workload'),
  ).toEqual([{ email: 'coach@example.com', unused_code_count: 3 }]);
});

test('gives the coach a member in each state of the Member List', async () => {
  await loadDemoData(database, NOW);
  const repositories = createRepositories(database);
  const account = await repositories.account.findAccountByEmail('coach@example.com');

  const { items } = await listMembers(
    repositories,
    { account, now: NOW },
    { filter: 'all', limit: 5 },
  );

  expect(items.map(({ reasons }) => reasons)).toEqual([
    ['alerts'],
    ['unread'],
    ['labs'],
    ['inactive'],
    [],
  ]);
});

test("improves the demo member's health score over a year", async () => {
  await loadDemoData(database, NOW);
  const repositories = createRepositories(database);
  const member = await repositories.account.findAccountByEmail('member@example.com');

  const firstRow = await database.queryRow(
    'SELECT local_date, health FROM scores WHERE member_id = $1 ORDER BY local_date',
    [member.id],
  );

  expect(firstRow).toEqual({ local_date: '2025-03-12', health: 30 });
  expect((await getCurrentScores(repositories, member, NOW)).health).toBe(80);
});
