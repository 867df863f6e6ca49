import { callAdmin } from '../../dev/testing/adminConsole.js';
import { createAuthClient, generateEmailAddress } from '../../dev/testing/auth.js';
import { waitForBlockedConnections } from '../../dev/testing/databaseTables.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();
let authClient;
let member;
let newEmail;

beforeEach(async () => {
  authClient = createAuthClient(api);
  member = await api.createMember();
  newEmail = generateEmailAddress();
});

function changeEmail(email = newEmail) {
  return callAdmin(api, 'change_email', { old_email: member.email, new_email: email });
}

test('the new address, given with capitals and spaces, signs in to the same account', async () => {
  await changeEmail(` ${newEmail.toUpperCase()} `);
  await authClient.requestSignIn(newEmail);

  expect((await authClient.verifyEmailCode(newEmail)).body.member.id).toBe(member.id);
});

test('revokes the sessions that the old address opened', async () => {
  await changeEmail();

  expect((await member.get('/me')).status).toBe(401);
});

test('voids a code that was sent to the old address', async () => {
  await authClient.requestSignIn(member.email);
  await changeEmail();

  expect((await authClient.verifyEmailCode(member.email)).body.code).toBe('otp_invalid');
});

test('refuses a sign-in with the old address that overlaps the change', async () => {
  let pendingResponse;
  await api.database.runInTransaction(async (database) => {
    await callAdmin({ database }, 'change_email', { old_email: member.email, new_email: newEmail });
    await authClient.requestSignIn(member.email);
    pendingResponse = authClient.verifyEmailCode(member.email);
    await waitForBlockedConnections(api.database);
  });

  expect((await pendingResponse).body.code).toBe('otp_invalid');
});

test('keeps no row with the old address', async () => {
  await authClient.requestSignIn(member.email);
  await changeEmail();

  const rows = await api.database.queryRows(
    `SELECT email FROM email_codes WHERE email = $1
     UNION ALL SELECT subject FROM auth_attempts WHERE subject = $1`,
    [member.email],
  );

  expect(rows).toEqual([]);
});

test('refuses the address of another account', async () => {
  await api.createMember({ email: 'taken@example.com' });

  await expect(changeEmail('Taken@example.com')).rejects.toThrow(
    "new_email must be an address without an account, received 'Taken@example.com'",
  );
});

test('refuses a malformed address', async () => {
  await expect(changeEmail('pat@example')).rejects.toThrow(
    "new_email must be an e-mail address, received 'pat@example'",
  );
});
