import { createAppearanceStore } from '../stores/createAppearanceStore';
import { createCacheStore } from '../stores/createCacheStore';
import { createDeviceStore } from '../stores/createDeviceStore';
import { createDraftStore } from '../stores/createDraftStore';
import { createFeedbackStore } from '../stores/createFeedbackStore';
import { createSessionStore } from '../stores/createSessionStore';
import { createApi } from './api/createApi';
import { createHttpClient } from './api/createHttpClient';
import { createEncryptedStorage } from './createEncryptedStorage';
import { createSessionService } from './createSessionService';
import { createHealthSync } from './healthSync/createHealthSync';
import { createReminderService } from './reminders/createReminderService';

/** Builds the stores, API modules and services, without React. The result includes the adapters. */
export function createServices(adapters) {
  const encryptedStorage = createEncryptedStorage(adapters);
  const sessionStore = createSessionStore();
  const feedbackStore = createFeedbackStore();
  const client = createHttpClient({
    ...adapters,
    sessionStore,
    onUnauthorized: () => session.endSession(),
  });

  const baseServices = {
    ...adapters,
    api: createApi(client),
    appearanceStore: createAppearanceStore(adapters),
    cacheStore: createCacheStore({ ...adapters, encryptedStorage }),
    deviceStore: createDeviceStore(adapters),
    encryptedStorage,
    feedbackStore,
    sessionStore,
  };
  const session = createSessionService(baseServices);
  session.addSignOutHandler(() => feedbackStore.getState().closeDialog(null));
  session.addSignOutHandler(() => adapters.files.deleteCachedFiles());

  const services = { ...baseServices, session };
  return {
    ...services,
    draftStore: createDraftStore(services),
    healthSync: createHealthSync(services),
    reminders: createReminderService(services),
  };
}
