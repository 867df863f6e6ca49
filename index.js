import { registerRootComponent } from 'expo';

import App from './app/App';
import { createServices } from './src/services/createServices';
import { createDeviceAdapters } from './src/services/device/createDeviceAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services = createServices({ ...createDeviceAdapters(), apiUrl });

registerRootComponent(() => <App services={services} />);
