import { registerRootComponent } from 'expo';

import App from './app/App';
import { createServices } from './src/services/createServices';
import { createDeviceAdapters } from './src/services/device/createDeviceAdapters';
import { createHealthSource } from './src/services/device/createHealthSource';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const adapters = createDeviceAdapters();
const services = createServices({
  ...adapters,
  apiUrl,
  healthSource: createHealthSource(adapters),
});

services.backgroundTask.defineTask(services.healthSync.syncInBackground);
registerRootComponent(() => <App services={services} />);
