import { getErrorMessage } from '../../../../src/services/api/errorMessages';
import { NO_ACTIVITY_FOUND } from '../../../../src/services/healthSync/createHealthSync';
import {
  ACTIVITY_DENIED,
  BIOMETRICS_DENIED,
  DEVICE_LOCKED,
  QUOTA_EXCEEDED,
  SOURCE_UNAVAILABLE,
} from '../../../../src/services/healthSync/HealthSourceError';

const RETRY_STEP = 'Come back here and turn the switch on again.';
const SETTINGS_LABEL = 'Open settings';

const PLATFORM_TEXTS_BY_SOURCE = {
  health_connect: {
    denialTitle: 'Permission needed',
    denialMessage: 'You can give Fourfold permission in your Health Connect settings.',
    settingsStep: 'Open settings, tap App permissions, then Fourfold.',
    unavailableProblem: {
      title: 'Health Connect is needed',
      message: 'It is missing from this phone, or needs an update. It is free on Google Play.',
      steps: ['Install or update Health Connect.', RETRY_STEP],
      actionLabel: 'Open Google Play',
    },
  },
  // HealthKit does not distinguish a denied read from an empty one, so the text covers both.
  healthkit: {
    denialTitle: 'Nothing came through',
    denialMessage:
      'Either Fourfold does not have permission in your Apple Health settings, or nothing has been recorded there yet.',
    settingsStep: 'In the Health app, tap your picture, then Apps, then Fourfold.',
    unavailableProblem: {
      title: 'Apple Health is not available',
      message: 'This device does not offer it. You can still add activity yourself in Track.',
    },
  },
};

const FAILURE_MESSAGES_BY_CODE = {
  [DEVICE_LOCKED]: 'Your phone was locked. Tap Sync now to try again.',
  [QUOTA_EXCEEDED]: 'Your phone has asked us to wait a while. Nothing is lost; try again later.',
  validation_failed: 'Check that the date and time on your phone are right, then try again.',
};

/** Returns { title, message, steps, actionLabel }. With actionLabel, openSettings is the remedy. */
export function describeSyncProblem(problemCode, { source, displayName }) {
  const texts = PLATFORM_TEXTS_BY_SOURCE[source];
  const describeDenial = (permissionStep) => ({
    title: texts.denialTitle,
    message: texts.denialMessage,
    steps: [texts.settingsStep, permissionStep, RETRY_STEP],
    actionLabel: SETTINGS_LABEL,
  });

  switch (problemCode) {
    case ACTIVITY_DENIED:
      return describeDenial('Allow steps and exercise.');
    case BIOMETRICS_DENIED:
      return describeDenial('Allow the readings that you want to import.');
    case SOURCE_UNAVAILABLE:
      return texts.unavailableProblem;
    case NO_ACTIVITY_FOUND:
      return {
        title: 'No activity found in the past week',
        message: `Check that your watch or fitness app shares with ${displayName}, and that Fourfold may read it.`,
        steps: [texts.settingsStep, 'Allow steps and exercise.'],
        actionLabel: SETTINGS_LABEL,
      };
    default:
      return {
        title: 'The last sync did not finish',
        message: getErrorMessage({ code: problemCode }, FAILURE_MESSAGES_BY_CODE),
      };
  }
}
