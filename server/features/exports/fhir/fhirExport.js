import {
  buildHeightObservation,
  buildLabObservation,
  buildMedicationStatement,
  buildPatient,
  buildReadingObservation,
  buildStepsObservation,
  toFullUrl,
} from './fhirResources.js';
import { BIOMETRIC_TYPES } from '../../../../domain/biometrics.js';
import { loadPage } from '../../../http/pagination.js';
import { EXPORT_PAGE_SIZE, serializePages } from '../exportPages.js';

const ALL_DATES = { startDate: '0001-01-01', endDate: '9999-12-31' };

async function* readListPages(sortField, listRows) {
  let cursor;
  do {
    const page = await loadPage({ cursor, limit: EXPORT_PAGE_SIZE }, sortField, listRows);
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}

async function* readMedicationPages(repositories, member) {
  const listRows = (page) => repositories.medications.listMedications(member.id, page);
  for await (const medications of readListPages('addedAt', listRows)) {
    yield medications.map((medication) => buildMedicationStatement(member, medication));
  }
}

/** Omits the readings that another resource holds: a lab result's, and a panel's diastolic. */
async function* readReadingPages(repositories, member) {
  // BIOMETRIC_TYPES lists systolic before diastolic, so this is complete when it is needed.
  const pairedDiastolicIds = new Set();
  for (const type of BIOMETRIC_TYPES) {
    const listRows = (page) => repositories.biometrics.listReadings(member.id, type, page);
    for await (const readings of readListPages('measuredAt', listRows)) {
      readings
        .filter(({ diastolic }) => diastolic)
        .forEach(({ diastolic }) => pairedDiastolicIds.add(diastolic.id));
      yield readings
        .filter(({ id, labResultId }) => !labResultId && !pairedDiastolicIds.has(id))
        .map((reading) => buildReadingObservation(member, reading));
    }
  }
}

async function* readLabPages(repositories, member) {
  const listRows = (page) => repositories.labs.listResults(member.id, null, page);
  for await (const labResults of readListPages('takenAt', listRows)) {
    yield labResults
      .filter(({ value }) => value !== null)
      .map((labResult) => buildLabObservation(member, labResult));
  }
}

async function* readStepPages(repositories, member) {
  const points = await repositories.series.listPoints(member.id, { metric: 'steps', ...ALL_DATES });
  for (let index = 0; index < points.length; index += EXPORT_PAGE_SIZE) {
    yield points
      .slice(index, index + EXPORT_PAGE_SIZE)
      .map((point) => buildStepsObservation(member, point));
  }
}

async function* readResourcePages(repositories, { member, localDate }) {
  yield [buildPatient(member)];
  if (member.heightCm) {
    yield [buildHeightObservation(member, localDate)];
  }
  yield* readMedicationPages(repositories, member);
  yield* readReadingPages(repositories, member);
  yield* readLabPages(repositories, member);
  yield* readStepPages(repositories, member);
}

async function* readEntryPages(repositories, request) {
  for await (const resources of readResourcePages(repositories, request)) {
    yield resources.map((resource) => ({ fullUrl: toFullUrl(resource.id), resource }));
  }
}

/** Yields the text of a FHIR R4 Bundle. */
export async function* generateFhirExport(repositories, request) {
  const timestamp = request.now.toISOString();
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${timestamp}","entry":`;
  yield* serializePages(readEntryPages(repositories, request));
  yield '}\n';
}
