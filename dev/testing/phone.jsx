import { render, waitFor } from '@testing-library/react-native';

import App from '../../app/App';
import { createServices } from '../../src/services/createServices';
import { createFakeApi } from '../fakeApi';
import { setUpApiLifecycle } from './setUpApiLifecycle';
import { createFakeTransport } from '../fakeApi/createFakeTransport';
import { createFakeHealthSource } from '../fakeHealth';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export function setUpFakeApi() {
  return setUpApiLifecycle(createFakeApi);
}

/** Returns the adapters of one fake phone, which shares api's clock, and its `transport`. */
export function createPhone(api) {
  const adapters = createFakeAdapters();
  const transport = createFakeTransport(api.server, adapters.network);
  const clock = { now: api.clock.now, getTimeZone: () => 'UTC' };
  return {
    ...adapters,
    transport,
    apiUrl: 'http://localhost',
    httpAdapter: transport.httpAdapter,
    clock,
    healthSource: createFakeHealthSource({ ...adapters, clock }),
  };
}

/** Stores a session on phone, as verifying an e-mail code does. Returns the signed-in services. */
export async function signIn(phone, account) {
  const services = createServices(phone);
  await services.session.loadSession();
  await services.session.startSession({
    token: account.token,
    member: (await account.get('/me')).body,
  });
  return services;
}

/** Starts the app with only what phone has stored. After screen.unmount(), this is a restart. */
export async function launchApp(phone) {
  const services = createServices(phone);
  render(<App services={services} />);
  await waitFor(() => expect(services.sessionStore.getState().status).not.toBe('loading'));
  return services;
}

/** Starts the app on a new phone on which account is signed in, and returns the phone. */
export async function launchSignedIn(api, account) {
  const phone = createPhone(api);
  await signIn(phone, account);
  await launchApp(phone);
  return phone;
}
