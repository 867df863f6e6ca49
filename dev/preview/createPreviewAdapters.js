import { createBrowserFiles } from './createBrowserFiles';
import { appState } from '../../src/services/device/appState';
import { clipboard } from '../../src/services/device/clipboard';
import { clock } from '../../src/services/device/clock';
import { createFakeHealthSource } from '../fakeHealth';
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

/**
 * The fakes, with the browser's own storage, clock and connection. In the page's URL, `apiPort`
 * selects another API, and `healthSource` and `healthPermission` configure the fake HealthSource.
 */
export function createPreviewAdapters(defaultApiPort) {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  const fakeAdapters = createFakeAdapters();
  return {
    ...fakeAdapters,
    apiUrl: `http://${location.hostname}:${parameters.apiPort ?? defaultApiPort}`,
    appState,
    clipboard,
    clock,
    files: createBrowserFiles(),
    healthSource: createFakeHealthSource(
      { clock, links: fakeAdapters.links },
      { source: parameters.healthSource, permission: parameters.healthPermission },
    ),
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
