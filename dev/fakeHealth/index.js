import { Platform } from 'react-native';

import { buildFixedDays, buildFixedSamples } from './fixedHealthData';
import { HEALTH_PLATFORMS_BY_SOURCE } from '../../src/services/healthSync/healthPlatforms';
import {
  ACTIVITY_DENIED,
  BIOMETRICS_DENIED,
  HealthSourceError,
  SOURCE_UNAVAILABLE,
} from '../../src/services/healthSync/HealthSourceError';

const DEFAULT_SOURCE = Platform.OS === 'ios' ? 'healthkit' : 'health_connect';
const PERMISSIONS = ['granted', 'denied', 'unavailable'];

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new Error(`${name} must be one of ${allowedValues.join(', ')}, received ${value}`);
  }
}

/** A HealthSource with fixed data. Its setters let a test change the permission and the data. */
export function createFakeHealthSource(
  { clock, links },
  { source = DEFAULT_SOURCE, permission = 'granted' } = {},
) {
  assertOneOf('source', source, Object.keys(HEALTH_PLATFORMS_BY_SOURCE));
  assertOneOf('permission', permission, PERMISSIONS);
  const state = { permission, days: null, samples: null };

  async function checkIsGranted() {
    if (state.permission === 'unavailable') {
      throw new HealthSourceError(SOURCE_UNAVAILABLE, 'permission is unavailable');
    }
    return state.permission === 'granted';
  }

  async function assertGranted(deniedCode) {
    if (!(await checkIsGranted())) {
      throw new HealthSourceError(deniedCode, 'permission is denied');
    }
  }

  return {
    ...HEALTH_PLATFORMS_BY_SOURCE[source],
    requestPermission: checkIsGranted,
    requestBiometricsPermission: checkIsGranted,
    canReadInBackground: async () => true,
    openSettings: () => links.openAppSettings(),

    async readDays(dayCount) {
      await assertGranted(ACTIVITY_DENIED);
      return state.days ?? buildFixedDays(clock.now(), dayCount);
    },

    async readBiometrics(dayCount) {
      await assertGranted(BIOMETRICS_DENIED);
      return state.samples ?? buildFixedSamples(clock.now(), dayCount);
    },

    setPermission(newPermission) {
      state.permission = newPermission;
    },
    setDays(days) {
      state.days = days;
    },
    setSamples(samples) {
      state.samples = samples;
    },
  };
}
