const INSTALLATION_ID_KEY = 'installationId';
const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

export function createSessionService({
  api,
  cacheStore,
  crypto,
  encryptedStorage,
  secureStore,
  sessionStore,
  storage,
}) {
  const signOutHandlers = [];
  let loadPromise = null;

  async function loadInstallationId() {
    const storedId = await storage.getItem(INSTALLATION_ID_KEY);
    if (storedId) {
      return storedId;
    }
    // The iOS keychain survives uninstalling, so a new installation can find an earlier token.
    await secureStore.removeItem(TOKEN_KEY);
    const installationId = crypto.generateId();
    await storage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  async function restoreSession() {
    const installationId = await loadInstallationId();
    const token = await secureStore.getItem(TOKEN_KEY);
    sessionStore.setState({ installationId, token });
    if (!token) {
      sessionStore.setState({ status: 'signedOut' });
      return;
    }
    await cacheStore.getState().loadEntries();
    const account =
      (await encryptedStorage.getItem(ACCOUNT_KEY)) ?? (await api.profile.getProfile());
    await setAccount(account);
    sessionStore.setState({ status: 'signedIn' });
  }

  /** Restores the stored session once. A failure keeps the token, and the next call tries again. */
  function loadSession() {
    loadPromise ??= restoreSession().catch(() => {
      loadPromise = null;
      if (sessionStore.getState().status === 'loading') {
        sessionStore.setState({ status: 'failed' });
      }
    });
    return loadPromise;
  }

  async function startSession({ token, member }) {
    // A sign-out that the system interrupted can leave the previous account's values behind.
    await encryptedStorage.clear();
    await encryptedStorage.setItem(ACCOUNT_KEY, member);
    await secureStore.setItem(TOKEN_KEY, token);
    sessionStore.setState({ status: 'signedIn', token, account: member });
  }

  async function setAccount(account) {
    if (JSON.stringify(account) !== JSON.stringify(sessionStore.getState().account)) {
      sessionStore.setState({ account });
      await encryptedStorage.setItem(ACCOUNT_KEY, account);
    }
  }

  /** Erases everything that the phone holds about the account. It does not call the server. */
  async function endSession() {
    sessionStore.setState({ status: 'signedOut', token: null, account: null });
    cacheStore.getState().removeAllEntries();
    // One failed step must not stop the others.
    await Promise.allSettled([
      secureStore.removeItem(TOKEN_KEY),
      encryptedStorage.clear(),
      ...signOutHandlers.map((handler) => handler()),
    ]);
  }

  /** Erases the phone's data at once, also offline, and revokes the token if the server answers. */
  async function signOut() {
    await Promise.allSettled([api.auth.signOut(), endSession()]);
  }

  return {
    loadSession,
    startSession,
    setAccount,
    updateProfile: async (changes) => setAccount(await api.profile.updateProfile(changes)),
    signOut,
    endSession,
    addSignOutHandler: (handler) => signOutHandlers.push(handler),
  };
}
