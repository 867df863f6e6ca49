import { screen } from '@testing-library/react-native';

import { launchApp, launchSignedIn, setUpFakeApi } from '../../../dev/testing/phone';
import { postReadings } from '../../../dev/testing/readings';
import { pressButton } from '../../../dev/testing/userActions';

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  const member = await api.createMember({ heightCm: 175 });
  await postReadings(member, { weight_kg: 80, systolic: 135 });
  phone = await launchSignedIn(api, member);
  await screen.findByRole('button', { name: /^Health score: 75/ });
});

test('needs one request', () => {
  expect(phone.transport.listRequests()).toEqual(['GET /home']);
});

test('draws from the cache before any response after a restart', async () => {
  screen.unmount();
  phone.transport.delayNextResponse('GET /home');

  await launchApp(phone);

  expect(await screen.findByRole('button', { name: /^Health score: 75/ })).toBeOnTheScreen();
});

test('the health breakdown says what would earn points back', async () => {
  await pressButton(/^Health score/);

  expect(await screen.findByRole('button', { name: 'BMI 26.1' })).toHaveTextContent(
    /Losing 3.5 kg earns 10 back/,
  );
});

test('a factor that is not measured opens its form', async () => {
  await pressButton(/^Health score/);
  await pressButton('LDL cholesterol');

  expect(await screen.findByRole('radio', { name: 'LDL cholesterol' })).toBeChecked();
});
