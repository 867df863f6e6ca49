import BiometricFormScreen from './BiometricFormScreen';
import UrgentHelpScreen from './UrgentHelpScreen';

export const BIOMETRIC_SCREENS = {
  BiometricForm: BiometricFormScreen,
  UrgentHelp: UrgentHelpScreen,
};
