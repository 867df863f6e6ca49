import { putActivityDays } from './activity.js';
import { addLabResult, uploadLabFile } from './labs.js';
import { BIOMETRIC_DEFINITIONS } from '../../domain/biometrics.js';
import { addDays } from '../../domain/dates.js';
import { MAX_SUMMARY_MEDICATION_COUNT } from '../../domain/doctorSummary.js';
import { CONDITIONS } from '../../domain/profile.js';

const LAB_RESULT_COUNT = 100;
const LAB_TEST_COUNT = 20;
const READING_COUNT_PER_TYPE = 60;

async function addLongestMedications(member, repositories) {
  const entries = await repositories.medications.listCatalogueEntries();
  entries.sort((first, second) => second.name.length - first.name.length);
  for (const { rxcui } of entries.slice(0, MAX_SUMMARY_MEDICATION_COUNT + 1)) {
    await member.post('/medications', { rxcui });
  }
}

async function addLabResults(member, endDate) {
  for (let index = 0; index < LAB_RESULT_COUNT; index += 1) {
    const test = `Estimated glomerular filtration rate by creatinine and cystatin C, sample ${index % LAB_TEST_COUNT}`;
    await addLabResult(member, test, 60 + index, 'mL/min/1.73m²', {
      takenAt: addDays(endDate, -index),
    });
  }
}

async function addReadingsOfEveryType(member, endDate) {
  for (const [type, { limits }] of Object.entries(BIOMETRIC_DEFINITIONS)) {
    const readings = Array.from({ length: READING_COUNT_PER_TYPE }, (_, index) => ({
      type,
      value: limits.min * (2 + index / 200 + (index % 3) / 50),
      measuredAt: `${addDays(endDate, -5 * index)}T00:00:00Z`,
    }));
    await member.post('/biometrics', { readings });
  }
}

/** Creates a member whose records through endDate fill every section of the doctor's summary. */
export async function createMemberWithLargestSummary({ createMember, repositories }, endDate) {
  const member = await createMember({
    displayName: 'Maximiliana <b>Featherstonehaugh-Cholmondeley</b> de la Santísima Trinidad',
    conditions: CONDITIONS,
  });
  await addLongestMedications(member, repositories);
  await addLabResults(member, endDate);
  await uploadLabFile(member);
  await addReadingsOfEveryType(member, endDate);
  await putActivityDays(member, 'manual', [{ date: endDate, exerciseMinutes: 45, steps: 12_500 }]);
  return member;
}
