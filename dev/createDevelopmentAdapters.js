import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFakeHealthSource } from './fakeHealth';
import { createPreviewAdapters } from './preview/createPreviewAdapters';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;

export function createDevelopmentAdapters() {
  if (Platform.OS === 'web') {
    return createPreviewAdapters(API_PORT);
  }
  // Required here, not imported: several native modules throw when a browser loads them.
  const { createDeviceAdapters } = require('../src/services/device/createDeviceAdapters');
  const [host] = Constants.expoConfig.hostUri.split(':');
  const adapters = createDeviceAdapters();
  const healthSource = createFakeHealthSource(adapters, {
    source: process.env.EXPO_PUBLIC_HEALTH_SOURCE,
    permission: process.env.EXPO_PUBLIC_HEALTH_PERMISSION,
  });
  return { ...adapters, apiUrl: `http://${host}:${API_PORT}`, healthSource };
}
