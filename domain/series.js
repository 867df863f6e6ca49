import { BIOMETRIC_TYPES } from './biometrics.js';

export const SERIES_DAY_COUNTS = [30, 90, 365];
export const SERIES_METRICS = [
  ...BIOMETRIC_TYPES,
  'kcal',
  'steps',
  'exercise_minutes',
  'health_score',
  'lifestyle_score',
];
