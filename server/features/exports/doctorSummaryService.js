import { addDays } from '../../../domain/dates.js';
import {
  MAX_SUMMARY_MEDICATION_COUNT,
  selectLabTests,
  summarizePoints,
  SUMMARY_DAY_COUNTS,
  SUMMARY_READING_TYPES,
  SUMMARY_TREND_TYPES,
} from '../../../domain/doctorSummary.js';
import { loadPage } from '../../http/pagination.js';

const MAX_SEARCHED_LAB_RESULT_COUNT = 1000;

function getPeriod(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

async function listNewestRecords(limit, sortField, listRows) {
  return (await loadPage({ limit }, sortField, listRows)).items;
}

async function listMedicationNames(repositories, { member }) {
  const medications = await listNewestRecords(MAX_SUMMARY_MEDICATION_COUNT, 'addedAt', (page) =>
    repositories.medications.listMedications(member.id, page),
  );
  return medications
    .map(({ name }) => name)
    .sort((first, second) => first.localeCompare(second, 'en'));
}

async function listLatestReadings(repositories, { member }) {
  const latestReadings = [];
  for (const type of SUMMARY_READING_TYPES) {
    const listRows = (page) => repositories.biometrics.listReadings(member.id, type, page);
    latestReadings.push(...(await listNewestRecords(1, 'measuredAt', listRows)));
  }
  return latestReadings;
}

async function listLabTests(repositories, { member }) {
  const results = await listNewestRecords(MAX_SEARCHED_LAB_RESULT_COUNT, 'takenAt', (page) =>
    repositories.labs.listResults(member.id, null, page),
  );
  return selectLabTests(results.filter(({ value }) => value !== null));
}

function listPoints(repositories, { member, localDate }, metric, dayCount) {
  return repositories.series.listPoints(member.id, { metric, ...getPeriod(localDate, dayCount) });
}

async function getTrends(repositories, request) {
  const pointsByType = {};
  for (const type of SUMMARY_TREND_TYPES) {
    pointsByType[type] = await listPoints(repositories, request, type, SUMMARY_DAY_COUNTS.trends);
  }
  return pointsByType;
}

async function getActivity(repositories, request) {
  const summarizeMetric = async (metric, dayCount) =>
    summarizePoints(await listPoints(repositories, request, metric, dayCount));
  return {
    recentExerciseMinutes: await summarizeMetric(
      'exercise_minutes',
      SUMMARY_DAY_COUNTS.exerciseTotal,
    ),
    exerciseMinutes: await summarizeMetric('exercise_minutes', SUMMARY_DAY_COUNTS.activity),
    steps: await summarizeMetric('steps', SUMMARY_DAY_COUNTS.activity),
  };
}

/** The queries run in sequence, so that one summary never takes the whole connection pool. */
export async function getDoctorSummary(repositories, request) {
  const { member, localDate } = request;
  return {
    date: localDate,
    medicationNames: await listMedicationNames(repositories, request),
    latestReadings: await listLatestReadings(repositories, request),
    bloodPressureMean: await repositories.exports.getBloodPressureMean(
      member.id,
      getPeriod(localDate, SUMMARY_DAY_COUNTS.bloodPressure),
    ),
    trends: await getTrends(repositories, request),
    labTests: await listLabTests(repositories, request),
    activity: await getActivity(repositories, request),
    ...(await repositories.exports.countRecords(member.id)),
  };
}
