import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPreviewAdapters } from './preview/createPreviewAdapters';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT;

export function createDevelopmentAdapters() {
  if (Platform.OS === 'web') {
    return createPreviewAdapters(API_PORT);
  }
  // Required here, not imported: several native modules throw when a browser loads them.
  const { createDeviceAdapters } = require('../src/services/device/createDeviceAdapters');
  const [host] = Constants.expoConfig.hostUri.split(':');
  return { ...createDeviceAdapters(), apiUrl: `http://${host}:${API_PORT}` };
}
