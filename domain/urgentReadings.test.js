import { findUrgentAdvice } from './urgentReadings.js';

test.each([
  ['systolic', 180, 'Very high blood pressure'],
  ['diastolic', 120, 'Very high blood pressure'],
  ['glucose_mmol', 2.9, 'Very low glucose'],
  ['glucose_mmol', 3, 'Low glucose'],
  ['glucose_mmol', 3.8, 'Low glucose'],
  ['glucose_mmol', 13.9, 'High glucose'],
  ['glucose_mmol', 16.7, 'Very high glucose'],
])('%s of %d is "%s"', (type, value, expectedTitle) => {
  expect(findUrgentAdvice({ type, value }).title).toBe(expectedTitle);
});

test.each([
  ['systolic', 179],
  ['diastolic', 119],
  ['glucose_mmol', 3.9],
  ['glucose_mmol', 13.8],
  ['weight_kg', 200],
])('%s of %d is not urgent', (type, value) => {
  expect(findUrgentAdvice({ type, value })).toBeNull();
});

test('glucose of 70 mg/dL is not low', () => {
  expect(findUrgentAdvice({ type: 'glucose_mmol', value: 70 * 0.05551 })).toBeNull();
});
