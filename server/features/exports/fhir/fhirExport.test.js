import { addActivity, putActivityDays } from '../../../../dev/testing/activity.js';
import { createFhirValidator } from '../../../../dev/testing/fhirValidation.js';
import { addLabResult, uploadLabFile } from '../../../../dev/testing/labs.js';
import { addReading, postReadings } from '../../../../dev/testing/readings.js';
import { API_BACKENDS, setUpTestApi } from '../../../../dev/testing/setUpTestApi.js';
import { addDays } from '../../../../domain/dates.js';

const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';

const listErrors = createFhirValidator();

async function getBundle(member) {
  return (await member.get('/me/export?format=fhir')).body;
}

async function listResources(member, resourceType) {
  return (await getBundle(member)).entry
    .map(({ resource }) => resource)
    .filter((resource) => resource.resourceType === resourceType);
}

async function listObservations(member, loincCode) {
  const observations = await listResources(member, 'Observation');
  return observations.filter(({ code }) => code.coding?.[0].code === loincCode);
}

describe.each(API_BACKENDS)('GET /me/export?format=fhir on %s', (backend) => {
  const api = setUpTestApi(backend);

  async function createMemberWithRecords() {
    const member = await api.createMember({ displayName: 'Sam <b>Ødegård</b>' });
    await member.post('/medications', { rxcui: '6809' });
    await postReadings(member, { weight_kg: 80, waist_cm: 95, systolic: 135, diastolic: 85 });
    await postReadings(member, { glucose_mmol: 5.4, resting_hr: 62 }, { source: 'wearable' });
    await addLabResult(member, 'LDL cholesterol', 116, 'mg/dL');
    await addLabResult(member, 'Cholesterol ratio', 4.2, null);
    await uploadLabFile(member);
    await addActivity(member, 'manual', { steps: 4000 });
    return member;
  }

  describe('validation', () => {
    test('a Bundle with every kind of resource is valid FHIR R4', async () => {
      const bundle = await getBundle(await createMemberWithRecords());

      expect(bundle.entry).toHaveLength(11);
      expect(listErrors(bundle)).toEqual([]);
    });

    test('the Bundle of a member without a profile is valid', async () => {
      expect(listErrors(await getBundle(await api.createMemberWithoutProfile()))).toEqual([]);
    });

    test.each([
      ['a missing status', { status: undefined }],
      ['a malformed date', { effectiveDateTime: '8 January' }],
      ['an unknown element', { steps: 4000 }],
    ])('the validator rejects a Bundle whose Observation has %s', async (_, changes) => {
      const bundle = await getBundle(await api.createMember());
      Object.assign(bundle.entry.at(-1).resource, changes);

      expect(listErrors(bundle)).toHaveLength(1);
    });

    test.each([
      ['29463-7', 'bodyweight'],
      ['8302-2', 'bodyheight'],
      ['85354-9', 'vitalsigns'],
    ])("Observation %s conforms to HL7's %s profile", async (loincCode, profileId) => {
      const [observation] = await listObservations(await createMemberWithRecords(), loincCode);

      expect(listErrors(observation, profileId)).toEqual([]);
    });
  });

  describe('the Bundle', () => {
    test("has FHIR's media type", async () => {
      const member = await api.createMember();

      const { headers } = await member.get('/me/export?format=fhir');

      expect(headers['content-type']).toBe('application/fhir+json; charset=utf-8');
    });

    test('describes the member as its one Patient', async () => {
      expect(await listResources(await createMemberWithRecords(), 'Patient')).toMatchObject([
        { name: [{ text: 'Sam <b>Ødegård</b>' }], gender: 'male', birthDate: '1970-06-15' },
      ]);
    });

    test('refers every other resource to the Patient', async () => {
      const [patientEntry, ...entries] = (await getBundle(await createMemberWithRecords())).entry;

      const references = entries.map(({ resource }) => resource.subject.reference);

      expect([...new Set(references)]).toEqual([patientEntry.fullUrl]);
    });

    test('gives a reading and a lab result with one id different URLs', async () => {
      const member = await api.createMember();
      const { id } = await addReading(member, 'weight_kg', 80);
      await addLabResult(member, 'ALT', 31, 'U/L', { id });

      const { entry } = await getBundle(member);

      expect(new Set(entry.map(({ fullUrl }) => fullUrl)).size).toBe(4);
    });

    test('keeps its resource ids in a second export', async () => {
      const member = await createMemberWithRecords();

      expect(await getBundle(member)).toEqual(await getBundle(member));
    });

    test('codes a medication with RxNorm', async () => {
      const [statement] = await listResources(
        await createMemberWithRecords(),
        'MedicationStatement',
      );

      expect(statement.medicationCodeableConcept).toEqual({
        coding: [{ system: 'http://www.nlm.nih.gov/research/umls/rxnorm', code: '6809' }],
        text: 'metformin',
      });
    });
  });

  describe('readings', () => {
    test.each([
      ['weight_kg', '29463-7', 'kg', 80.5],
      ['waist_cm', '8280-0', 'cm', 95],
      ['glucose_mmol', '15074-8', 'mmol/L', 5.4],
      ['hba1c_pct', '4548-4', '%', 5.9],
      ['ldl_mmol', '22748-8', 'mmol/L', 3.1],
      ['resting_hr', '40443-4', '/min', 62],
    ])('%s has LOINC code %s and UCUM code %s', async (type, loincCode, ucumCode, value) => {
      const member = await api.createMember();
      await addReading(member, type, value);

      expect(await listObservations(member, loincCode)).toMatchObject([
        {
          code: { coding: [{ system: LOINC, code: loincCode }] },
          valueQuantity: { value, system: UCUM, code: ucumCode },
          effectiveDateTime: '2027-01-08T09:00:00.000Z',
        },
      ]);
    });

    test('a blood pressure is one panel with two components', async () => {
      const member = await api.createMember();
      await postReadings(member, { systolic: 135, diastolic: 85 });

      const panels = await listObservations(member, '85354-9');

      expect(panels.flatMap(({ component }) => component)).toMatchObject([
        { code: { coding: [{ code: '8480-6' }] }, valueQuantity: { value: 135, code: 'mm[Hg]' } },
        { code: { coding: [{ code: '8462-4' }] }, valueQuantity: { value: 85, code: 'mm[Hg]' } },
      ]);
    });

    test.each([
      ['systolic', [110, undefined]],
      ['diastolic', [undefined, 110]],
    ])('a %s reading without its pair is a valid panel', async (type, expectedValues) => {
      const member = await api.createMember();
      await addReading(member, type, 110);

      const [panel] = await listObservations(member, '85354-9');

      expect(panel.component.map(({ valueQuantity }) => valueQuantity?.value)).toEqual(
        expectedValues,
      );
      expect(listErrors(panel, 'vitalsigns')).toEqual([]);
    });

    test('readings that span several pages each appear once', async () => {
      const member = await api.createMember();
      for (const value of [79, 80, 81]) {
        await member.post('/biometrics', {
          readings: Array(200).fill({ type: 'weight_kg', value }),
        });
      }

      const ids = (await listObservations(member, '29463-7')).map(({ id }) => id);

      expect([ids.length, new Set(ids).size]).toEqual([600, 600]);
    });
  });

  describe('labs', () => {
    test('a lab result and its linked reading are one Observation, in the coded unit', async () => {
      const member = await api.createMember();
      await addLabResult(member, 'HbA1c', 48, 'mmol/mol', { takenAt: '2026-12-01' });

      expect(await listObservations(member, '4548-4')).toMatchObject([
        { valueQuantity: { value: 6.543, code: '%' }, effectiveDateTime: '2026-12-01' },
      ]);
    });

    test('a test without a code keeps its name and unit as text', async () => {
      const member = await api.createMember();
      await addLabResult(member, 'Creatinine', 88, 'µmol/L');

      const { code, valueQuantity } = (await listResources(member, 'Observation')).at(-1);

      expect([code, valueQuantity]).toEqual([
        { text: 'Creatinine' },
        { value: 88, unit: 'µmol/L' },
      ]);
    });
  });

  describe('steps', () => {
    test('a day has one Observation, with the highest count across sources', async () => {
      const member = await api.createMember();
      await addActivity(member, 'manual', { steps: 4000 });
      await addActivity(member, 'healthkit', { steps: 6500 });

      expect(await listObservations(member, '41950-7')).toMatchObject([
        { valueQuantity: { value: 6500, code: '/d' }, effectiveDateTime: '2027-01-08' },
      ]);
    });

    test('a day with only exercise minutes has no Observation', async () => {
      const member = await api.createMember();
      await addActivity(member, 'manual', { exerciseMinutes: 30 });

      expect(await listObservations(member, '41950-7')).toEqual([]);
    });

    test('days that span several pages all appear', async () => {
      const member = await api.createMember();
      for (const startDate of ['2016-01-01', '2026-01-01']) {
        const days = Array.from({ length: 300 }, (_, index) => ({
          date: addDays(startDate, index),
          steps: 1000,
        }));
        await putActivityDays(member, 'manual', days);
      }

      expect(await listObservations(member, '41950-7')).toHaveLength(600);
    });
  });
});
