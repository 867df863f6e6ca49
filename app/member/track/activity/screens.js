import ActivityFormScreen from './ActivityFormScreen';
import ConnectDevicesScreen from './ConnectDevicesScreen';

export const ACTIVITY_SCREENS = {
  ActivityForm: ActivityFormScreen,
  ConnectDevices: ConnectDevicesScreen,
};
