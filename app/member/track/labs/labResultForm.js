import { COMMON_TESTS, OTHER_TEST } from './commonTests';
import { findScoredTest, MAX_LAB_VALUE } from '../../../../domain/labs';
import { parseDecimal, parseInteger } from '../../../../domain/numbers';
import { formatNumber } from '../../../../src/utils/textFormat';

// Lab values span many magnitudes: "250,000" is a platelet count and "1,025" a specific gravity.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** A scored test takes its unit from `units`, and any other test from `unitText`. */
export function buildDefaultValues({ storedResult, units, takenAt }) {
  const emptyValues = {
    testChoice: COMMON_TESTS[0],
    otherTest: '',
    value: '',
    unitText: '',
    units,
    takenAt,
  };
  if (!storedResult) {
    return emptyValues;
  }
  const { test, value, unit } = storedResult;
  const scoredTest = findScoredTest(test);
  const testValues = COMMON_TESTS.includes(test)
    ? { testChoice: test }
    : { testChoice: OTHER_TEST, otherTest: test };
  const unitValues = scoredTest
    ? { units: { ...units, [scoredTest.measure]: unit } }
    : { unitText: unit ?? '' };
  return {
    ...emptyValues,
    ...testValues,
    ...unitValues,
    value: String(value),
    takenAt: storedResult.takenAt,
  };
}

export function getTestName({ testChoice, otherTest }) {
  return testChoice === OTHER_TEST ? otherTest.trim() : testChoice;
}

function parseLabValue(text) {
  return parseDecimal(text) ?? parseInteger(text);
}

/** The returned unit applies only when the test is not scored. */
export function parseLabResult(formValues) {
  return {
    test: getTestName(formValues),
    value: parseLabValue(formValues.value),
    unit: formValues.unitText.trim() || null,
    takenAt: formValues.takenAt,
  };
}

export function validateTestName(text) {
  return text.trim() !== '' || 'Enter the name of the test.';
}

export function validateLabValue(text) {
  const trimmedText = text.trim();
  if (AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) {
    return `The comma can be read two ways. Enter ${trimmedText.replace(',', '')} or ${parseDecimal(trimmedText)}.`;
  }
  const value = parseLabValue(trimmedText);
  if (value === null) {
    return 'Enter a number, without signs or letters.';
  }
  return value <= MAX_LAB_VALUE || `Enter a value up to ${formatNumber(MAX_LAB_VALUE)}.`;
}
