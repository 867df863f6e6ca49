import { SCORED_TESTS } from '../../../../domain/labs';

const LIPID_UNITS = ['mmol/L', 'mg/dL'];

/** The form offers these units for each unscored test, and accepts any other. */
export const SUGGESTED_UNITS_BY_TEST = {
  'Total cholesterol': LIPID_UNITS,
  'HDL cholesterol': LIPID_UNITS,
  Triglycerides: LIPID_UNITS,
  Creatinine: ['µmol/L', 'mg/dL'],
  eGFR: ['mL/min/1.73m²'],
  ALT: ['U/L'],
};

export const COMMON_TESTS = [
  ...SCORED_TESTS.map(({ name }) => name),
  ...Object.keys(SUGGESTED_UNITS_BY_TEST),
];

/** The choice that shows a field for the name of the test. */
export const OTHER_TEST = 'Another test';

/** Returns the unit to show once test is chosen. It never guesses between two suggested units. */
export function suggestUnit(test, currentUnit) {
  const suggestedUnits = SUGGESTED_UNITS_BY_TEST[test];
  if (!suggestedUnits || suggestedUnits.includes(currentUnit)) {
    return currentUnit;
  }
  return suggestedUnits.length === 1 ? suggestedUnits[0] : '';
}
