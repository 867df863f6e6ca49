import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { crypto } from './crypto';
import DateTimePicker from './DateTimePicker';
import { digest } from './digest';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { createSplashScreen } from './splashScreen';

/** The adapters that every phone build shares. An entry point adds apiUrl and healthSource. */
export function createDeviceAdapters() {
  return {
    appState,
    backgroundTask,
    clipboard,
    clock,
    crypto,
    DateTimePicker,
    digest,
    files,
    haptics,
    httpAdapter: 'xhr',
    links,
    network,
    notifications,
    printer,
    secureStore,
    splashScreen: createSplashScreen(),
    storage: AsyncStorage,
  };
}
