import { BIOMETRIC_DEFINITIONS, BIOMETRIC_TYPES } from '../../../../domain/biometrics';

/** 'systolic' stands for blood pressure, which includes the diastolic reading. */
export const TYPE_OPTIONS = BIOMETRIC_TYPES.filter((type) => type !== 'diastolic').map((type) => ({
  value: type,
  label: BIOMETRIC_DEFINITIONS[type].label,
}));
