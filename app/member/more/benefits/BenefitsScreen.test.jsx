import { act, screen } from '@testing-library/react-native';

import { addOffer } from '../../../../dev/testing/offers';
import { createPhone, launchApp, setUpFakeApi, signIn } from '../../../../dev/testing/phone';
import { pressButton, selectTab } from '../../../../dev/testing/userActions';

const AFTER_LAST_DAY = '2027-02-01T09:00:00Z';

const api = setUpFakeApi();
let phone;

beforeAll(() => addOffer(api, { title: 'Swim pass', code: 'SWIM20', validUntil: '2027-01-31' }));

beforeEach(async () => {
  phone = createPhone(api);
  await signIn(phone, await api.createMember());
});

async function openBenefits() {
  const services = await launchApp(phone);
  await selectTab('More');
  await pressButton(/^Benefits/);
  return services;
}

async function openOffer() {
  const services = await openBenefits();
  await pressButton('Swim pass');
  return services;
}

test('copies a revealed code', async () => {
  await openOffer();
  await pressButton('Reveal code');
  await pressButton('Copy code');
  await screen.findByText('Code copied');

  expect(phone.clipboard.copiedTexts).toEqual(['SWIM20']);
});

test('keeps a revealed code out of the cache', async () => {
  const { cacheStore } = await openOffer();
  await pressButton('Reveal code');
  await screen.findByText('SWIM20');

  expect(JSON.stringify(cacheStore.getState().entries)).not.toContain('SWIM20');
});

test('disables Reveal code while offline', async () => {
  await openOffer();
  act(() => phone.network.setIsOnline(false));

  expect(await screen.findByRole('button', { name: 'Reveal code' })).toBeDisabled();
});

test('says so when the offer ends while it is open', async () => {
  await openOffer();
  await screen.findByText('About this offer');
  api.clock.setTime(AFTER_LAST_DAY);
  act(() => phone.appState.setIsInForeground(true));

  expect(await screen.findByText('This offer has ended')).toBeOnTheScreen();
});

test('hides a cached offer that ended while the phone was offline', async () => {
  await openBenefits();
  await screen.findByText('Swim pass');
  screen.unmount();
  phone.network.setIsOnline(false);
  api.clock.setTime(AFTER_LAST_DAY);

  await openBenefits();

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});
