import { createActivationCode, createAuthClient } from '../../dev/testing/auth.js';
import { createMemberWithAllRecords } from '../../dev/testing/createMemberWithAllRecords.js';
import { listTableNames, listTablesContaining } from '../../dev/testing/databaseTables.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();
let member;

beforeEach(async () => {
  ({ member } = await createMemberWithAllRecords(api));
  const client = createAuthClient(api);
  await client.requestActivation(await createActivationCode(api), member.email);
  await client.verifyEmailCode(member.email);
  await client.requestSignIn(member.email);
});

test('before deletion, every table with a member_id holds a row of the member', async () => {
  const memberTableNames = await listTableNames(api.database, 'member_id');

  const tableNames = await listTablesContaining(api.database, member.id);

  expect(tableNames.sort()).toEqual([...memberTableNames, 'members'].sort());
});

test("before deletion, three tables hold the member's e-mail address", async () => {
  expect(await listTablesContaining(api.database, member.email)).toEqual([
    'auth_attempts',
    'email_codes',
    'members',
  ]);
});

test.each(['id', 'email'])("after deletion, no table holds the member's %s", async (field) => {
  await member.delete('/me');

  expect(await listTablesContaining(api.database, member[field])).toEqual([]);
});

test('after deletion, the old token gets 401', async () => {
  await member.delete('/me');

  expect((await member.get('/home')).status).toBe(401);
});
