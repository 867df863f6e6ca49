import { calculateWeightProgress } from './weightProgress.js';

// At 175 cm, BMI 25 is 76.5625 kg.
function calculateProgress(startKg, latestKg, conditions = []) {
  return calculateWeightProgress(
    { heightCm: 175, conditions },
    { value: startKg, localDate: '2026-10-01' },
    { value: latestKg, localDate: '2027-01-08' },
  );
}

test('the target is 5% of the first weight', () => {
  expect(calculateProgress(90, 88)).toMatchObject({ lossKg: 2, targetLossKg: 4.5 });
});

test.each([
  [87.5, false],
  [87.4, true],
])('from 92 kg, isTargetReached at %d kg is %s', (latestKg, expected) => {
  expect(calculateProgress(92, latestKg).isTargetReached).toBe(expected);
});

test('does not apply at a BMI under 25', () => {
  expect(calculateProgress(76.5, 76.5)).toBeNull();
});

test('does not apply in pregnancy', () => {
  expect(calculateProgress(90, 84, ['pregnancy'])).toBeNull();
});

test('asks for no further loss once BMI is under 25', () => {
  expect(calculateProgress(78, 76)).toBeNull();
});

test('keeps a reached target once BMI is under 25', () => {
  expect(calculateProgress(80, 75).isTargetReached).toBe(true);
});
