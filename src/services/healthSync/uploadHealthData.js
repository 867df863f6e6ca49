import { MAX_READINGS_PER_REQUEST } from '../../../domain/biometrics';
import { selectStorableDays } from '../../../domain/wearableDays';
import { findLatestUrgentSample, selectStorableSamples } from '../../../domain/wearableSamples';

const SYNC_DAY_COUNT = 7;
// A blood pressure sample is two readings, which must share a request.
const MAX_SAMPLES_PER_REQUEST = MAX_READINGS_PER_REQUEST / 2;

/** React Native's AbortSignal has no throwIfAborted. */
export function assertNotAborted(signal) {
  if (signal.aborted) {
    throw new Error('signal is aborted');
  }
}

/** Returns a version 8 UUID that is the same on every sync and every phone. */
async function deriveReadingId(digest, sampleId, type) {
  const hash = await digest.hashText(`${type}:${sampleId}`);
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

function buildReadings(digest, samples) {
  const singleValueSamples = samples.flatMap(({ diastolic, ...sample }) =>
    diastolic ? [sample, { ...sample, type: 'diastolic', value: diastolic.value }] : [sample],
  );
  return Promise.all(
    singleValueSamples.map(async ({ sampleId, ...reading }) => ({
      ...reading,
      id: await deriveReadingId(digest, sampleId, reading.type),
      source: 'wearable',
    })),
  );
}

/** Resolves to the number of days that had activity. */
export async function uploadDays({ api, healthSource }, signal) {
  const days = selectStorableDays(await healthSource.readDays(SYNC_DAY_COUNT));
  assertNotAborted(signal);
  if (days.length > 0) {
    await api.activity.saveDays(healthSource.source, days);
  }
  return days.length;
}

/** Resolves to the latest urgent sample, or null. */
export async function uploadBiometrics({ api, clock, digest, healthSource }, signal) {
  const allSamples = await healthSource.readBiometrics(SYNC_DAY_COUNT);
  const samples = selectStorableSamples(allSamples, clock.now());
  for (let index = 0; index < samples.length; index += MAX_SAMPLES_PER_REQUEST) {
    const batch = samples.slice(index, index + MAX_SAMPLES_PER_REQUEST);
    const readings = await buildReadings(digest, batch);
    assertNotAborted(signal);
    await api.biometrics.saveReadings(readings);
  }
  return findLatestUrgentSample(allSamples, clock.now());
}
