// The thresholds of scores and advice, in stored units. docs/scoring.md gives the sources.

export const SCORE_THRESHOLDS = {
  overweightBmi: 25,
  obeseBmi: 30,
  systolic: 130,
  hba1c: 5.7,
  ldl: 3,
  maleWaist: 94,
  otherWaist: 80,
};

export const URGENT_THRESHOLDS = {
  systolic: 180,
  diastolic: 120,
  veryLowGlucose: 3,
  lowGlucose: 3.9,
  highGlucose: 13.9,
  veryHighGlucose: 16.7,
};

/** The lower bounds of the prediabetes range. The glucose bound applies to a fasting reading. */
export const RAISED_THRESHOLDS = { hba1c_pct: SCORE_THRESHOLDS.hba1c, glucose_mmol: 5.6 };

export const WEEKLY_EXERCISE_TARGET_MINUTES = 150;
export const WEIGHT_LOSS_TARGET_RATIO = 0.05;
