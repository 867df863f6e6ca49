import { getGeneratedId } from './getGeneratedId.js';
import { addDays } from '../../domain/dates.js';

const FIRST_NAMES_BY_SEX = {
  female: ['Amara', 'Beth', 'Carmen', 'Farah', 'Ingrid', 'Mei', 'Rosa'],
  male: ['Andre', 'Callum', 'Hassan', 'Jonas', 'Kwame', 'Luca', 'Ravi'],
};
const LAST_NAMES = ['Adeyemi', 'Brooks', 'Costa', 'Doyle', 'Ito', 'Khan', 'Marsh', 'Novak', 'Reid'];

const CARE_PLANS = [
  { conditions: ['prediabetes'], rxcuis: ['6809'], programmeId: 'prevent-type-2-diabetes' },
  { conditions: ['hypertension'], rxcuis: ['17767', '35296'], programmeId: 'lower-blood-pressure' },
  { conditions: ['high_cholesterol'], rxcuis: ['83367'], programmeId: 'move-more' },
];

/**
 * Returns the input of generatePopulation for one member. The same seed, a non-negative integer,
 * gives the same member and history. generatePopulation also needs overrides.coachId.
 *
 * The history starts dayCount - 1 days ago and ends inactiveDayCount days ago. Measurements fall
 * from their start values in proportion to improvement, which runs from 0 to 1.
 */
export function buildMemberProfile(seed, overrides = {}) {
  const selectItem = (items) => items[seed % items.length];
  const sex = overrides.sex ?? selectItem(['female', 'male']);
  const heightCm = (sex === 'male' ? 170 : 157) + (seed % 17);
  const startBmi = 25 + (seed % 11);

  return {
    seed,
    id: getGeneratedId(`member:${seed}`),
    email: `member${seed}@example.com`,
    displayName: `${selectItem(FIRST_NAMES_BY_SEX[sex])} ${selectItem(LAST_NAMES)}`,
    birthDate: addDays('1958-01-01', (seed * 2741) % 11_000),
    sex,
    heightCm,
    smoker: seed % 13 === 5,
    goals: ['nutrition', selectItem(['exercise', 'stress', 'exercise', 'social'])],
    timeZone: 'UTC',
    ...selectItem(CARE_PLANS),
    dayCount: 365,
    inactiveDayCount: 0,
    improvement: selectItem([0.8, 0.3, 0.6, 0.4, 0.7]),
    startWeightKg: Math.round((startBmi * heightCm ** 2) / 10_000),
    startWaistCm: Math.round(startBmi * (sex === 'male' ? 3.5 : 3.1)),
    startSystolic: selectItem([132, 148, 126]),
    startHba1c: selectItem([6.1, 5.6, 5.5]),
    startLdl: selectItem([3.1, 2.9, 4.1]),
    ...overrides,
  };
}
