import { registerRootComponent } from 'expo';

import { createDevelopmentAdapters } from './createDevelopmentAdapters';
import App from '../app/App';
import { createServices } from '../src/services/createServices';

const services = createServices(createDevelopmentAdapters());

services.backgroundTask.defineTask(services.healthSync.syncInBackground);
registerRootComponent(() => <App services={services} />);
