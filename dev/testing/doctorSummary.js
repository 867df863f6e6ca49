const NO_DAYS = { total: 0, mean: null, dayCount: 0 };

/** Returns a response of GET /me/doctor-summary that is empty except for fields. */
export function buildSummary({ activity, ...fields } = {}) {
  return {
    date: '2027-01-08',
    medicationNames: [],
    latestReadings: [],
    bloodPressureMean: { systolic: null, diastolic: null, readingCount: 0, dayCount: 0 },
    trends: {},
    labTests: [],
    activity: {
      recentExerciseMinutes: NO_DAYS,
      exerciseMinutes: NO_DAYS,
      steps: NO_DAYS,
      ...activity,
    },
    medicationCount: 0,
    labValueCount: 0,
    labFileCount: 0,
    ...fields,
  };
}

export function buildSummaryMember(fields) {
  return {
    email: 'sam@example.com',
    displayName: 'Sam Taylor',
    birthDate: '1970-06-15',
    sex: 'male',
    heightCm: 175.26,
    smoker: false,
    conditions: [],
    units: {},
    ...fields,
  };
}
