import { createServices } from './createServices';
import { createPhone, setUpFakeApi, signIn } from '../../dev/testing/phone';

const api = setUpFakeApi();
let member;
let phone;
let services;

beforeEach(async () => {
  member = await api.createMember();
  phone = createPhone(api);
  services = await signIn(phone, member);
});

async function loadStatusAfterRestart() {
  const restartedServices = createServices(phone);
  await restartedServices.session.loadSession();
  return restartedServices.sessionStore.getState().status;
}

test('keeps the token in the secure store', async () => {
  expect(await phone.secureStore.getItem('sessionToken')).toBe(member.token);
});

test('discards a token that survived reinstalling', async () => {
  phone.storage.valuesByKey.clear();

  expect(await loadStatusAfterRestart()).toBe('signedOut');
});

test('stays signed in after a secure store read fails once', async () => {
  jest
    .spyOn(phone.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('The keychain is locked'));

  expect(await loadStatusAfterRestart()).toBe('failed');
  expect(await loadStatusAfterRestart()).toBe('signedIn');
});

test('signing out revokes the token on the server', async () => {
  await services.session.signOut();

  expect((await member.get('/me')).status).toBe(401);
});

test('signing out offline leaves only the installation id', async () => {
  phone.network.setIsOnline(false);

  await services.session.signOut();

  expect([...phone.secureStore.valuesByKey.keys(), ...phone.storage.valuesByKey.keys()]).toEqual([
    'installationId',
  ]);
});

test('a 401 ends the session', async () => {
  await member.post('/auth/sign-out');

  await expect(services.api.home.getHome()).rejects.toMatchObject({ status: 401 });

  expect(await loadStatusAfterRestart()).toBe('signedOut');
});

test('discards a response that arrives after sign-out', async () => {
  const releaseResponse = phone.transport.delayNextResponse('GET /home');
  const pendingHome = services.api.home.getHome();
  await services.session.endSession();

  releaseResponse();

  await expect(pendingHome).rejects.toMatchObject({ code: 'session_ended' });
});
