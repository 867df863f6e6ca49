export const ACTIVITY_DENIED = 'activity_denied';
export const BIOMETRICS_DENIED = 'biometrics_denied';
/** The health platform is missing from this phone, or needs an update. */
export const SOURCE_UNAVAILABLE = 'source_unavailable';
export const DEVICE_LOCKED = 'device_locked';
export const QUOTA_EXCEEDED = 'quota_exceeded';

/** code is one of this module's constants. */
export class HealthSourceError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
