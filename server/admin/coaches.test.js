import { callAdmin } from '../../dev/testing/adminConsole.js';
import { createActivationCode, createAuthClient } from '../../dev/testing/auth.js';
import { setUpTestApi } from '../../dev/testing/setUpTestApi.js';

const api = setUpTestApi();
let coach;
let otherCoach;
let member;

beforeEach(async () => {
  coach = await api.createCoach();
  otherCoach = await api.createCoach();
  member = await api.createMember({ coachId: coach.id });
});

async function getCoachId(account) {
  return (await account.get('/me')).body.coachId;
}

describe('create_coach', () => {
  const createCoach = (email) => callAdmin(api, 'create_coach', { email, display_name: ' Robin ' });

  test('creates a coach who can sign in, from an address with capitals and spaces', async () => {
    await createCoach(' Robin@Example.com ');
    const authClient = createAuthClient(api);
    await authClient.requestSignIn('robin@example.com');

    const response = await authClient.verifyEmailCode('robin@example.com');

    expect(response.body.member).toMatchObject({ role: 'coach', displayName: 'Robin' });
  });

  test('refuses a malformed address', async () => {
    await expect(createCoach('robin')).rejects.toThrow(
      "email must be an e-mail address, received 'robin'",
    );
  });

  test('refuses the address of a member', async () => {
    await expect(createCoach(member.email)).rejects.toThrow(
      'must be an address without an account',
    );
  });
});

describe('assign_coach', () => {
  const assignCoach = (memberEmail, coachEmail) =>
    callAdmin(api, 'assign_coach', { member_email: memberEmail, coach_email: coachEmail });

  test('accepts addresses with capitals and spaces', async () => {
    await assignCoach(` ${member.email.toUpperCase()}`, `${otherCoach.email.toUpperCase()} `);

    expect(await getCoachId(member)).toBe(otherCoach.id);
  });

  test('ends the old coach’s access at once', async () => {
    await assignCoach(member.email, otherCoach.email);

    expect((await coach.get(`/scores?memberId=${member.id}`)).status).toBe(404);
  });

  test('refuses a coach as the member', async () => {
    await expect(assignCoach(otherCoach.email, coach.email)).rejects.toThrow(
      `member_email must be the address of a member, received '${otherCoach.email}'`,
    );
  });

  test('refuses a member as the coach', async () => {
    await expect(assignCoach(member.email, member.email)).rejects.toThrow(
      'coach_email must be the address of a coach',
    );
  });
});

describe('reassign_members', () => {
  const reassignMembers = () =>
    callAdmin(api, 'reassign_members', {
      old_coach_email: coach.email,
      new_coach_email: otherCoach.email,
    });

  test('moves the members of the old coach', async () => {
    await reassignMembers();

    expect(await getCoachId(member)).toBe(otherCoach.id);
  });

  test('moves no other member', async () => {
    await api.createMember();

    expect(await reassignMembers()).toEqual([{ reassigned_member_count: 1 }]);
  });

  test('moves the unused activation codes of the old coach', async () => {
    const code = await createActivationCode(api, { coachId: coach.id });

    await reassignMembers();

    expect((await api.repositories.auth.findActivationCode(code)).coachId).toBe(otherCoach.id);
  });
});

describe('remove_coach', () => {
  const removeCoach = (email = coach.email) =>
    callAdmin(api, 'remove_coach', { coach_email: email });

  test('unassigns the coach’s members', async () => {
    await removeCoach();

    expect(await getCoachId(member)).toBeNull();
  });

  test('revokes the coach’s session', async () => {
    await removeCoach();

    expect((await coach.get('/me')).status).toBe(401);
  });

  test.each([
    ['/messages', { body: 'Well done' }],
    ['/recommendations', { pillar: 'exercise', text: 'Walk daily' }],
    ['/labs', { test: 'HbA1c', value: 6, unit: '%', takenAt: '2027-01-05' }],
  ])('keeps what the coach added to the member’s %s', async (path, record) => {
    await coach.post(`${path}?memberId=${member.id}`, record);

    await removeCoach();

    expect((await member.get(path)).body.items).toMatchObject([record]);
  });

  test('refuses the address of a member', async () => {
    await expect(removeCoach(member.email)).rejects.toThrow('must be the address of a coach');
  });
});
