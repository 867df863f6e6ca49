import { screen, waitFor } from '@testing-library/react-native';

import { createPhone, launchApp, setUpFakeApi, signIn } from '../dev/testing/phone';
import { pressButton } from '../dev/testing/userActions';

const api = setUpFakeApi();
let member;
let phone;

beforeEach(async () => {
  member = await api.createMember();
  phone = createPhone(api);
  await signIn(phone, member);
});

test('the recovery screen restarts the app after a render error', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  phone.transport.stubNextResponse('GET /home', 200, {
    member,
    localDate: '2027-01-08',
    scores: null,
  });
  await launchApp(phone);

  await pressButton('Start again');

  expect(await screen.findByText('Add measurements')).toBeOnTheScreen();
});

test("sends the phone's time zone when it differs from the account's", async () => {
  phone.clock.getTimeZone = () => 'Europe/London';

  await launchApp(phone);

  await waitFor(async () => expect((await member.get('/me')).body.timeZone).toBe('Europe/London'));
});
