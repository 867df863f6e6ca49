import { createAuthClient, generateEmailAddress } from '../../../dev/testing/auth.js';
import { setUpTestApi } from '../../../dev/testing/setUpTestApi.js';
import { DAY_MS } from '../../../domain/dates.js';

const api = setUpTestApi();

// The functions read PostgreSQL's clock, so the server's must agree with it.
beforeEach(async () => {
  api.clock.setTime((await api.database.queryRow('SELECT now()')).now);
});

describe('admin.issue_activation_codes', () => {
  function issueCodes(argumentList) {
    return api.database.queryRows(`SELECT * FROM admin.issue_activation_codes(${argumentList})`);
  }

  test('returns one column of ten-character codes', async () => {
    expect(await issueCodes('1')).toEqual([{ code: expect.stringMatching(/^[A-Z2-9]{10}$/) }]);
  });

  test('returns count distinct codes', async () => {
    const rows = await issueCodes('500');

    expect(new Set(rows.map((row) => row.code)).size).toBe(500);
  });

  test('uses every character except O, I, 0 and 1', async () => {
    const rows = await issueCodes('500');

    const characters = new Set(rows.flatMap((row) => [...row.code]));

    expect([...characters].sort().join('')).toBe('23456789ABCDEFGHJKLMNPQRSTUVWXYZ');
  });

  test('issues a code that activation accepts', async () => {
    const [{ code }] = await issueCodes('1');

    const response = await createAuthClient(api).requestActivation(code, generateEmailAddress());

    expect(response.status).toBe(204);
  });

  test('stores the expiry, coach and cohort', async () => {
    const coach = await api.createCoach({ email: 'coach@example.com' });

    const [{ code }] = await issueCodes(
      `1, expires_at => '2999-01-01Z', coach_email => ' Coach@Example.com', cohort => 'Spring'`,
    );

    expect(
      await api.database.queryRow('SELECT * FROM activation_codes WHERE code = $1', [code]),
    ).toMatchObject({
      expires_at: '2999-01-01T00:00:00.000Z',
      coach_id: coach.id,
      cohort: 'Spring',
    });
  });

  test.each([
    ['0', "count must be from 1 to 100000, received '0'"],
    ['100001', "received '100001'"],
    ['NULL', 'received NULL'],
    [`1, '2020-06-15'`, "expires_at must be a finite time in the future, received '2020-06-15"],
    [`1, 'infinity'`, "received 'infinity'"],
    [`1, cohort => ' '`, "cohort must be NULL or non-blank text, received ' '"],
  ])('refuses the arguments (%s)', async (argumentList, expectedMessage) => {
    await expect(issueCodes(argumentList)).rejects.toThrow(expectedMessage);
  });

  test("refuses a member's address as coach_email", async () => {
    await api.createMember({ email: 'member@example.com' });

    await expect(issueCodes(`1, coach_email => 'member@example.com'`)).rejects.toThrow(
      "coach_email must be the address of a coach, received 'member@example.com'",
    );
  });
});

describe('admin.delete_expired_records', () => {
  test.each([
    [0, { session_count: 0, email_code_count: 0, attempt_count: 0 }],
    [0.5, { session_count: 0, email_code_count: 1, attempt_count: 0 }],
    [91, { session_count: 1, email_code_count: 1, attempt_count: 1 }],
  ])('of records that are %d days old deletes %j', async (dayCount, expectedCounts) => {
    api.clock.advanceTime(-dayCount * DAY_MS);
    const member = await api.createMember();
    await createAuthClient(api).requestSignIn(member.email);

    const counts = await api.database.queryRow('SELECT * FROM admin.delete_expired_records()');

    expect(counts).toEqual(expectedCounts);
  });
});
