import { calculateHealthScore } from './healthScore.js';
import { describePointRecovery, findBiometricTarget } from './healthTargets.js';

function buildMember(profile) {
  return { heightCm: 175, sex: 'male', smoker: false, conditions: [], units: {}, ...profile };
}

function describeRecovery(type, value, profile) {
  const member = buildMember(profile);
  const { factors } = calculateHealthScore(member, [{ type, value }]);
  return describePointRecovery(
    factors.find((factor) => factor.deduction > 0),
    member,
  );
}

test.each([
  ['weight_kg', 80, {}, 'Losing 3.5 kg earns 10 back'],
  ['weight_kg', 64, { heightCm: 160 }, 'Losing 0.1 kg earns 10 back'],
  ['weight_kg', 95, {}, 'Losing 3.2 kg earns 10 back'],
  ['weight_kg', 80, { units: { weight: 'lb' } }, 'Losing 7.7 lb earns 10 back'],
  ['systolic', 135, {}, 'Under 130 mmHg earns 15 back'],
  ['hba1c_pct', 6, { units: { hba1c: 'mmol/mol' } }, 'Under 39 mmol/mol earns 15 back'],
  ['ldl_mmol', 4, { units: { ldl: 'mg/dL' } }, 'Under 116 mg/dL earns 10 back'],
  ['waist_cm', 100, { units: { waist: 'in' } }, '37 in or less earns 10 back'],
])('%s of %d with %j reads "%s"', (type, value, profile, expected) => {
  expect(describeRecovery(type, value, profile)).toBe(expected);
});

test('suggests no weight loss in pregnancy', () => {
  expect(describeRecovery('weight_kg', 80, { conditions: ['pregnancy'] })).toBe(
    'This changes in pregnancy. A midwife or doctor can advise.',
  );
});

test('sets no weight target at a BMI under 25', () => {
  expect(findBiometricTarget('weight_kg', buildMember(), 70)).toBeNull();
});
