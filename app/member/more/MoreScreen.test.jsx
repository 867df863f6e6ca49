import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterSentEmailCode, submitSignInForm } from '../../../dev/testing/authActions';
import { launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { addReading } from '../../../dev/testing/readings';
import { pressButton, selectOption, selectTab } from '../../../dev/testing/userActions';
import { createSession } from '../../../server/features/sessions/sessionService';

const api = setUpFakeApi();
let coach;
let member;
let phone;

beforeEach(async () => {
  coach = await api.createCoach();
  member = await api.createMember({ coachId: coach.id });
  await addReading(member, 'weight_kg', 83.4);
  phone = await launchSignedIn(api, member);
  await selectTab('More');
});

const findWelcome = () => screen.findByRole('heading', { name: 'Activate your account' });
const getProfile = async () => (await member.get('/me')).body;

describe('deleting the account', () => {
  beforeEach(async () => {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete everything');
    await screen.findByText('Your account has been deleted');
  });

  test('acceptance check 12: no profile data remains and a new code is required', async () => {
    await submitSignInForm(member.email);

    expect(await screen.findByText(/you need a new activation code/)).toBeOnTheScreen();
    expect(api.mailer.sentMails.at(-1).text).toContain('you need an activation code');
    const storedRows = api.database.listTables().flatMap((table) => table.listRows());
    expect(storedRows.filter((row) => Object.values(row).includes(member.id))).toEqual([]);
  });

  test('leaves only the installation id on the phone', async () => {
    expect(await phone.storage.getAllKeys()).toEqual(['installationId']);
    expect(await phone.secureStore.getAllKeys()).toEqual([]);
  });
});

test('a 401 returns to Welcome', async () => {
  await member.post('/auth/sign-out');

  await selectTab('Home');

  expect(await findWelcome()).toBeOnTheScreen();
});

test("the next person sees none of the previous member's cached or late data", async () => {
  const nextMember = await api.createMember();
  await selectTab('Track');
  await screen.findByRole('button', { name: /83.4 kg/ });
  await selectTab('More');
  const releaseLateResponse = phone.transport.delayNextResponse('GET /biometrics');
  await selectTab('Track');
  await selectTab('More');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await submitSignInForm(nextMember.email);
  await enterSentEmailCode(api, nextMember.email);
  // Without a response of their own, the next person would keep seeing anything that leaked.
  phone.transport.stubNextResponse('GET /biometrics', 503);
  await selectTab('Track');
  await screen.findByText('We could not load this');

  await act(async () => releaseLateResponse());

  expect(phone.transport.listRequests('GET /biometrics')).toHaveLength(3);
  expect(screen.queryAllByText(/83.4/)).toEqual([]);
});

test("signing out of all devices ends another phone's session too", async () => {
  await createSession(api.repositories, member, api.clock.now());

  await pressButton('Sign out of all devices');
  await pressButton('Yes, sign out everywhere');

  await findWelcome();
  expect(api.database.getTable('sessions').listRows({ memberId: member.id })).toEqual([]);
});

test('lists what a coach viewed', async () => {
  await coach.get(`/scores/current?memberId=${member.id}`);
  await coach.get(`/biometrics?memberId=${member.id}`);

  await pressButton('Who viewed my data');

  expect(await screen.findByText('Scores, Readings')).toBeOnTheScreen();
});

test('saves a chosen unit', async () => {
  await pressButton('Units');
  await selectOption('lb');

  await pressButton('Save');

  await waitFor(async () => expect((await getProfile()).units).toEqual({ weight: 'lb' }));
});

test('turns e-mail notices off', async () => {
  fireEvent(await screen.findByLabelText('E-mail notices'), 'valueChange', false);

  await waitFor(async () => expect((await getProfile()).messageEmailsEnabled).toBe(false));
});
