import { calculateHealthScore } from './healthScore.js';

function calculateScore(valuesByType, profile) {
  const member = { heightCm: 175, sex: 'male', smoker: false, ...profile };
  const readings = Object.entries({ resting_hr: 60, ...valuesByType }).map(([type, value]) => ({
    type,
    value,
  }));
  return calculateHealthScore(member, readings).score;
}

test.each([
  [160, 63.9, 100],
  [160, 64, 90],
  [175, 80, 90],
  [170, 86.6, 90],
  [170, 86.7, 80],
])('height %d cm with %d kg scores %d', (heightCm, weightKg, expected) => {
  expect(calculateScore({ weight_kg: weightKg }, { heightCm })).toBe(expected);
});

test.each([
  ['systolic', 129, 100],
  ['systolic', 130, 85],
  ['hba1c_pct', 5.69, 100],
  ['hba1c_pct', 5.7, 85],
  ['ldl_mmol', 2.99, 100],
  ['ldl_mmol', 3, 90],
  ['glucose_mmol', 12, 100],
])('%s of %d scores %d', (type, value, expected) => {
  expect(calculateScore({ [type]: value })).toBe(expected);
});

test.each([
  ['male', 94, 100],
  ['male', 94.1, 90],
  ['female', 80, 100],
  ['female', 80.1, 90],
  ['other', 80.1, 90],
])('sex %s with waist %d cm scores %d', (sex, waistCm, expected) => {
  expect(calculateScore({ waist_cm: waistCm }, { sex })).toBe(expected);
});

test('LDL of 116 mg/dL counts as 3.00 mmol/L', () => {
  expect(calculateScore({ ldl_mmol: 116 * 0.02586 })).toBe(90);
});

test('smoking deducts 20 points', () => {
  expect(calculateScore({ systolic: 120 }, { smoker: true })).toBe(80);
});

test('all deductions together leave 10 points', () => {
  const valuesByType = { weight_kg: 120, systolic: 160, hba1c_pct: 8, ldl_mmol: 5, waist_cm: 120 };

  expect(calculateScore(valuesByType, { smoker: true })).toBe(10);
});

test('one reading gives no score', () => {
  expect(calculateScore({})).toBeNull();
});

test('weight without a height deducts nothing', () => {
  expect(calculateScore({ weight_kg: 120 }, { heightCm: null })).toBe(100);
});
