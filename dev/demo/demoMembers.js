export const COACH_EMAIL = 'coach@example.com';
export const COACH_NAME = 'Dana Whitfield';

/** Overrides for buildMemberProfile. A member's index is their seed, which selects their care plan. */
export const DEMO_MEMBERS = [
  {
    email: 'member@example.com',
    displayName: 'Maya Thompson',
    sex: 'female',
    birthDate: '1974-05-16',
    heightCm: 166,
    conditions: ['prediabetes', 'hypertension'],
    rxcuis: ['6809', '35296'],
    improvement: 1,
    startWeightKg: 85,
    startWaistCm: 95,
    startSystolic: 141,
    startLdl: 3.4,
  },
  {
    email: 'alert@example.com',
    displayName: 'Robert Okafor',
    sex: 'male',
    dayCount: 130,
    startSystolic: 162,
  },
  { email: 'unread@example.com', displayName: 'Priya Nair', sex: 'female', dayCount: 210 },
  { email: 'lab@example.com', displayName: 'Tomasz Kowalski', sex: 'male', dayCount: 170 },
  {
    email: 'inactive@example.com',
    displayName: 'Helen Fraser',
    sex: 'female',
    dayCount: 150,
    inactiveDayCount: 23,
  },
  { displayName: 'Daniel Reyes', sex: 'male', dayCount: 280 },
  { displayName: 'Grace Lin', sex: 'female', dayCount: 75 },
  { displayName: 'Yusuf Demir', sex: 'male', dayCount: 240 },
  {
    displayName: 'Sofia Marino',
    sex: 'female',
    dayCount: 110,
    startWeightKg: 66,
    startWaistCm: 80,
  },
];
