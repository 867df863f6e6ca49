import { getBiometricUnit } from './biometrics.js';
import {
  BIOMETRIC_TYPE_BY_FACTOR,
  calculateBmi,
  DEDUCTIONS,
  getWaistThreshold,
} from './healthScore.js';
import { ceilTo, floorTo, roundTo } from './numbers.js';
import { isPregnant } from './profile.js';
import { SCORE_THRESHOLDS } from './thresholds.js';
import { formatDisplayValue, fromStoredValue, toDisplayValue } from './units.js';

/** Returns the highest displayable weight, in unit, at which BMI is below bmiThreshold. */
function calculateMaxWeight(bmiThreshold, heightCm, unit) {
  const thresholdWeight = fromStoredValue((bmiThreshold * heightCm ** 2) / 10_000, unit);
  const increment = 10 ** -unit.decimalCount;
  return roundTo(ceilTo(thresholdWeight, unit.decimalCount) - increment, unit.decimalCount);
}

function buildInclusiveTarget(max, unit) {
  return { max, description: `${formatDisplayValue(max, unit)} or less` };
}

function buildExclusiveTarget(storedThreshold, unit) {
  const max = toDisplayValue(storedThreshold, unit);
  return { max, description: `Under ${formatDisplayValue(max, unit)}` };
}

function findWeightTarget(member, latestWeightKg, unit) {
  if (!isWeightLossAdvisable(member, latestWeightKg)) {
    return null;
  }
  const maxWeight = calculateMaxWeight(SCORE_THRESHOLDS.overweightBmi, member.heightCm, unit);
  return buildInclusiveTarget(maxWeight, unit);
}

function findWaistTarget(member, unit) {
  if (isPregnant(member)) {
    return null;
  }
  const maxWaist = floorTo(fromStoredValue(getWaistThreshold(member.sex), unit), unit.decimalCount);
  return buildInclusiveTarget(maxWaist, unit);
}

function describeWeightRecovery(factor, member) {
  const unit = getBiometricUnit('weight_kg', member.units);
  const isObese = factor.deduction === DEDUCTIONS.obese;
  const bmiThreshold = isObese ? SCORE_THRESHOLDS.obeseBmi : SCORE_THRESHOLDS.overweightBmi;
  const pointCount = isObese ? DEDUCTIONS.obese - DEDUCTIONS.overweight : DEDUCTIONS.overweight;
  const maxWeight = calculateMaxWeight(bmiThreshold, member.heightCm, unit);
  const weightLoss = ceilTo(
    fromStoredValue(factor.reading.value, unit) - maxWeight,
    unit.decimalCount,
  );
  return `Losing ${formatDisplayValue(weightLoss, unit)} earns ${pointCount} back`;
}

/** The app never suggests weight loss at a BMI under 25 or in pregnancy. */
export function isWeightLossAdvisable(member, weightKg) {
  if (!member.heightCm || !weightKg || isPregnant(member)) {
    return false;
  }
  return calculateBmi(weightKg, member.heightCm) >= SCORE_THRESHOLDS.overweightBmi;
}

/** Returns { max, description } in the member's unit, or null when type has no target for them. */
export function findBiometricTarget(type, member, latestStoredValue) {
  const unit = getBiometricUnit(type, member.units);
  switch (type) {
    case 'weight_kg':
      return findWeightTarget(member, latestStoredValue, unit);
    case 'waist_cm':
      return findWaistTarget(member, unit);
    case 'systolic':
      return buildExclusiveTarget(SCORE_THRESHOLDS.systolic, unit);
    case 'hba1c_pct':
      return buildExclusiveTarget(SCORE_THRESHOLDS.hba1c, unit);
    case 'ldl_mmol':
      return buildExclusiveTarget(SCORE_THRESHOLDS.ldl, unit);
    default:
      return null;
  }
}

/** Says what would earn back the points of a factor whose deduction is above 0. */
export function describePointRecovery(factor, member) {
  if (factor.id === 'smoking') {
    return `Stopping smoking earns ${factor.deduction} back`;
  }
  if (isPregnant(member) && (factor.id === 'bmi' || factor.id === 'waist')) {
    return 'This changes in pregnancy. A midwife or doctor can advise.';
  }
  if (factor.id === 'bmi') {
    return describeWeightRecovery(factor, member);
  }
  const target = findBiometricTarget(BIOMETRIC_TYPE_BY_FACTOR[factor.id], member, factor.value);
  return `${target.description} earns ${factor.deduction} back`;
}
