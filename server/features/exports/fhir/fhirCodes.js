const LOINC_SYSTEM = 'http://loinc.org';
const UCUM_SYSTEM = 'http://unitsofmeasure.org';
const CATEGORY_SYSTEM = 'http://terminology.hl7.org/CodeSystem/observation-category';
const DATA_ABSENT_REASON_SYSTEM = 'http://terminology.hl7.org/CodeSystem/data-absent-reason';
const RXNORM_SYSTEM = 'http://www.nlm.nih.gov/research/umls/rxnorm';

function buildConcept(system, code, text) {
  return { coding: [{ system, code }], text };
}

export function buildMedicationConcept({ rxcui, name }) {
  return buildConcept(RXNORM_SYSTEM, rxcui, name);
}

export const UNKNOWN_VALUE_REASON = buildConcept(DATA_ABSENT_REASON_SYSTEM, 'unknown');

export const LABORATORY = [buildConcept(CATEGORY_SYSTEM, 'laboratory')];
const VITAL_SIGNS = [buildConcept(CATEGORY_SYSTEM, 'vital-signs')];
const ACTIVITY = [buildConcept(CATEGORY_SYSTEM, 'activity')];

export const BLOOD_PRESSURE_PANEL = {
  category: VITAL_SIGNS,
  code: buildConcept(LOINC_SYSTEM, '85354-9', 'Blood pressure'),
};

function defineCodes(category, text, loincCode, ucumCode, unitLabel = ucumCode) {
  return {
    category,
    code: buildConcept(LOINC_SYSTEM, loincCode, text),
    unitFields: { unit: unitLabel, system: UCUM_SYSTEM, code: ucumCode },
  };
}

/** Each UCUM code names the unit in which its metric is stored. */
export const CODES_BY_METRIC = {
  weight_kg: defineCodes(VITAL_SIGNS, 'Body weight', '29463-7', 'kg'),
  height_cm: defineCodes(VITAL_SIGNS, 'Body height', '8302-2', 'cm'),
  waist_cm: defineCodes(VITAL_SIGNS, 'Waist circumference', '8280-0', 'cm'),
  systolic: defineCodes(VITAL_SIGNS, 'Systolic blood pressure', '8480-6', 'mm[Hg]', 'mmHg'),
  diastolic: defineCodes(VITAL_SIGNS, 'Diastolic blood pressure', '8462-4', 'mm[Hg]', 'mmHg'),
  resting_hr: defineCodes(VITAL_SIGNS, 'Resting heart rate', '40443-4', '/min', 'beats/min'),
  glucose_mmol: defineCodes(LABORATORY, 'Glucose', '15074-8', 'mmol/L'),
  hba1c_pct: defineCodes(LABORATORY, 'HbA1c', '4548-4', '%'),
  ldl_mmol: defineCodes(LABORATORY, 'LDL cholesterol', '22748-8', 'mmol/L'),
  steps: defineCodes(ACTIVITY, 'Steps in 24 hours', '41950-7', '/d', 'steps/day'),
};
