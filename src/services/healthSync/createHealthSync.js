import { createHealthSyncStore } from './createHealthSyncStore';
import { ACTIVITY_DENIED, BIOMETRICS_DENIED, HealthSourceError } from './HealthSourceError';
import { assertNotAborted, uploadBiometrics, uploadDays } from './uploadHealthData';
import { HOUR_MS } from '../../../domain/dates';

export const SYNC_INTERVAL_HOURS = 6;
/** The problemCode of a sync that succeeded and found no steps or exercise minutes. */
export const NO_ACTIVITY_FOUND = 'no_activity_found';

const SYNC_INTERVAL_MS = SYNC_INTERVAL_HOURS * HOUR_MS;

/**
 * Copies data from services.healthSource, described in docs/wearables.md, to the server. Its
 * operations resolve to whether they succeeded, and leave the cause of a failure in `store`.
 */
export function createHealthSync(services) {
  const { backgroundTask, cacheStore, clock, healthSource, session, sessionStore } = services;
  const store = createHealthSyncStore(services);
  const { loadConnection, updateConnection, resetState } = store.getState();
  const getConnection = () => store.getState().connection;
  let activeRun = null;

  function abortOperation() {
    activeRun?.controller.abort();
    activeRun = null;
    store.setState({ pendingOperation: null });
  }

  async function disableSync(problemCode) {
    await Promise.all([
      updateConnection({ isEnabled: false, includesBiometrics: false, problemCode }),
      backgroundTask.unregisterTask(),
    ]);
  }

  function saveFailure({ code = 'unknown' }) {
    if (code === ACTIVITY_DENIED) {
      return disableSync(code);
    }
    if (code === BIOMETRICS_DENIED) {
      return updateConnection({ includesBiometrics: false, problemCode: code });
    }
    return updateConnection({ problemCode: code });
  }

  async function executeOperation(operation, signal) {
    try {
      await loadConnection();
      await operation(signal);
      return true;
    } catch (error) {
      if (!signal.aborted) {
        await saveFailure(error);
      }
      return false;
    } finally {
      if (!signal.aborted) {
        activeRun = null;
        store.setState({ pendingOperation: null });
        cacheStore.getState().invalidateEntries();
      }
    }
  }

  /** One operation runs at a time. A call during it starts nothing and shares its result. */
  function runOperation(name, operation) {
    if (!activeRun) {
      const controller = new AbortController();
      store.setState({ pendingOperation: name });
      activeRun = { controller, promise: executeOperation(operation, controller.signal) };
    }
    return activeRun.promise;
  }

  // After travel eastward, the server would refuse the phone's today as a future date.
  async function updateTimeZone() {
    const timeZone = clock.getTimeZone();
    if (timeZone !== sessionStore.getState().account.timeZone) {
      await session.updateProfile({ timeZone });
    }
  }

  async function syncData(signal) {
    const lastSyncedAt = clock.now().toISOString();
    await updateTimeZone();
    const dayCount = await uploadDays(services, signal);
    const latestUrgentSample = getConnection().includesBiometrics
      ? await uploadBiometrics(services, signal)
      : null;
    assertNotAborted(signal);
    await updateConnection({
      lastSyncedAt,
      problemCode: dayCount > 0 ? null : NO_ACTIVITY_FOUND,
      latestUrgentSample,
    });
  }

  async function connectSource(signal) {
    if (!(await healthSource.requestPermission())) {
      throw new HealthSourceError(ACTIVITY_DENIED, 'requestPermission resolved to false');
    }
    assertNotAborted(signal);
    await Promise.all([
      updateConnection({ isEnabled: true }),
      backgroundTask.registerTask(SYNC_INTERVAL_MS),
    ]);
    await syncData(signal);
  }

  async function enableBiometrics(signal) {
    if (!(await healthSource.requestBiometricsPermission())) {
      throw new HealthSourceError(
        BIOMETRICS_DENIED,
        'requestBiometricsPermission resolved to false',
      );
    }
    assertNotAborted(signal);
    await updateConnection({ includesBiometrics: true });
    await syncData(signal);
  }

  const syncNow = () => runOperation('syncNow', syncData);

  async function syncIfDue() {
    await loadConnection();
    const { isEnabled, lastSyncedAt } = getConnection() ?? {};
    // Math.abs, because lastSyncedAt is in the future after the phone's clock is set back.
    const isDue =
      !lastSyncedAt || Math.abs(clock.now() - new Date(lastSyncedAt)) >= SYNC_INTERVAL_MS;
    return isEnabled && isDue ? syncNow() : true;
  }

  /** The body of the background task, which can run with no screen mounted. */
  async function syncInBackground() {
    await session.loadSession();
    const isSignedIn = sessionStore.getState().status === 'signedIn';
    return isSignedIn && (await healthSource.canReadInBackground()) && syncIfDue();
  }

  function disconnectSource() {
    abortOperation();
    return disableSync(null);
  }

  session.addSignOutHandler(() => {
    abortOperation();
    resetState();
    return backgroundTask.unregisterTask();
  });

  return {
    store,
    connectSource: () => runOperation('connectSource', connectSource),
    disconnectSource,
    enableBiometrics: () => runOperation('enableBiometrics', enableBiometrics),
    disableBiometrics: () => updateConnection({ includesBiometrics: false }),
    markSampleAdvised: (sampleId) => updateConnection({ advisedSampleId: sampleId }),
    syncNow,
    syncIfDue,
    syncInBackground,
  };
}
