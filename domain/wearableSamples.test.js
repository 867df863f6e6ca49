import fc from 'fast-check';

import { addMilliseconds, MINUTE_MS } from './dates.js';
import { findLatestUrgentSample, selectStorableSamples } from './wearableSamples.js';

const NOW = new Date('2027-01-08T09:00:00Z');

/** Returns one sample per value, five minutes apart from the start of 7 January. */
function buildSamples(type, values, fields) {
  return values.map((value, index) => ({
    sampleId: `sample-${index}`,
    type,
    value,
    measuredAt: addMilliseconds('2027-01-07T00:00:00Z', index * 5 * MINUTE_MS),
    ...fields,
  }));
}

function selectValues(samples) {
  return selectStorableSamples(samples, NOW).map((sample) => sample.value);
}

test('leaves out a value outside its limits', () => {
  expect(selectValues(buildSamples('weight_kg', [0, 80]))).toEqual([80]);
});

test('leaves out a future sample', () => {
  const samples = buildSamples('weight_kg', [80], { measuredAt: '2027-01-08T09:00:01.000Z' });

  expect(selectValues(samples)).toEqual([]);
});

test('keeps one of two samples that share a type and an instant', () => {
  const samples = buildSamples('weight_kg', [80, 80], { measuredAt: '2027-01-08T07:00:00.000Z' });

  expect(selectValues(samples)).toEqual([80]);
});

test('leaves out a blood pressure whose diastolic is not below its systolic', () => {
  expect(selectValues(buildSamples('systolic', [90], { diastolic: { value: 90 } }))).toEqual([]);
});

test('keeps a systolic value without its diastolic that is outside the limits', () => {
  const samples = buildSamples('systolic', [210], { diastolic: { value: 151 } });

  expect(selectStorableSamples(samples, NOW)).toEqual(buildSamples('systolic', [210]));
});

test('keeps every blood pressure of one sitting', () => {
  expect(selectValues(buildSamples('systolic', [138, 134, 131]))).toEqual([138, 134, 131]);
});

test('keeps one resting heart rate a day', () => {
  expect(selectValues(buildSamples('resting_hr', [62, 61, 60]))).toEqual([62]);
});

test('keeps 12 of the 288 glucose samples of a day', () => {
  expect(selectValues(buildSamples('glucose_mmol', Array(288).fill(6)))).toHaveLength(12);
});

test('keeps the first glucose sample at each level of urgency', () => {
  const samples = buildSamples('glucose_mmol', [6, 5, 3.8, 3.5, 2.9, 2.8, 9, 14, 15, 17, 18]);

  expect(selectValues(samples)).toEqual([6, 3.8, 2.9, 14, 17]);
});

test('later glucose samples never change the selection among earlier ones', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 99, size: 'max' });

  fc.assert(
    fc.property(valuesArbitrary, valuesArbitrary, (earlierValues, laterValues) => {
      const firstSelection = selectValues(buildSamples('glucose_mmol', earlierValues));
      const secondSelection = selectValues(
        buildSamples('glucose_mmol', [...earlierValues, ...laterValues]),
      );

      expect(secondSelection.slice(0, firstSelection.length)).toEqual(firstSelection);
    }),
    { seed: 1 },
  );
});

test('a glucose too low to store is still urgent', () => {
  expect(findLatestUrgentSample(buildSamples('glucose_mmol', [1.8, 5]), NOW).value).toBe(1.8);
});

test('a glucose of 0 is not urgent', () => {
  expect(findLatestUrgentSample(buildSamples('glucose_mmol', [0]), NOW)).toBeNull();
});
