import { createStore } from 'zustand';

/** status is 'loading', 'failed', 'signedOut' or 'signedIn'. createSessionService changes the state. */
export function createSessionStore() {
  return createStore(() => ({
    status: 'loading',
    installationId: null,
    token: null,
    account: null,
  }));
}
