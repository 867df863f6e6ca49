import { appState } from '../../src/services/device/appState';
import { clipboard } from '../../src/services/device/clipboard';
import { clock } from '../../src/services/device/clock';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

function createBrowserStorage(prefix) {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const browserNetwork = {
  // navigator.onLine is false on a machine with only a loopback interface, so only its changes count.
  isOnline: true,
  checkIsOnline: async () => browserNetwork.isOnline,
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      const handleEvent = () => {
        browserNetwork.isOnline = eventName === 'online';
        listener(browserNetwork.isOnline);
      };
      window.addEventListener(eventName, handleEvent, { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

/** The fakes, with the browser's own storage, clock and connection. `?apiPort=` selects another API. */
export function createPreviewAdapters(defaultApiPort) {
  const apiPort = new URLSearchParams(location.search).get('apiPort') ?? defaultApiPort;
  const fakeAdapters = createFakeAdapters();
  return {
    ...fakeAdapters,
    apiUrl: `http://${location.hostname}:${apiPort}`,
    appState,
    clipboard,
    clock,
    httpAdapter: 'xhr',
    links: {
      ...fakeAdapters.links,
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
    },
    network: browserNetwork,
    secureStore: createBrowserStorage('secureStore:'),
    storage: createBrowserStorage('storage:'),
  };
}
