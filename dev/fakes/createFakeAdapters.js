import { createFakeCrypto } from './createFakeCrypto';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinter } from './createFakePrinter';
import FakeDateTimePicker from './FakeDateTimePicker';

function createFakeStorage() {
  const valuesByKey = new Map();
  return {
    valuesByKey,
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    removeItem: async (key) => valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}

function createEventSource() {
  const listeners = new Set();
  return {
    emitEvent: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNetwork() {
  const { emitEvent, subscribe } = createEventSource();
  let isOnline = true;
  return {
    subscribe,
    checkIsOnline: async () => isOnline,
    setIsOnline(value) {
      isOnline = value;
      emitEvent(value);
    },
  };
}

function createFakeAppState() {
  const { emitEvent, subscribe } = createEventSource();
  return { subscribe, checkIsInForeground: () => true, setIsInForeground: emitEvent };
}

function createFakeLinks() {
  const openedUrls = [];
  return {
    openedUrls,
    openUrl: async (url) => openedUrls.push(url),
    openAppSettings: async () => openedUrls.push('app-settings:'),
  };
}

function createFakeClipboard() {
  const copiedTexts = [];
  return { copiedTexts, copyText: async (text) => copiedTexts.push(text) };
}

function createFakeBackgroundTask() {
  let registeredIntervalMs = null;
  return {
    defineTask() {},
    async registerTask(minIntervalMs) {
      registeredIntervalMs = minIntervalMs;
    },
    async unregisterTask() {
      registeredIntervalMs = null;
    },
    getRegisteredIntervalMs: () => registeredIntervalMs,
  };
}

async function hashTextWithWebCrypto(text) {
  const hash = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** In-memory counterparts of the device adapters. Their extra members let a test drive and inspect them. */
export function createFakeAdapters() {
  return {
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    clipboard: createFakeClipboard(),
    crypto: createFakeCrypto(),
    DateTimePicker: FakeDateTimePicker,
    digest: { hashText: hashTextWithWebCrypto },
    files: createFakeFiles(),
    haptics: { playSelection() {} },
    links: createFakeLinks(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    secureStore: createFakeStorage(),
    splashScreen: { hide() {} },
    storage: createFakeStorage(),
  };
}
