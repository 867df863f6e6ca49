import { rankProgrammes } from './programmeRanking.js';

const PROGRAMMES = [
  { id: 'eating', pillar: 'nutrition', conditions: ['lung_disease'], focusCondition: null },
  { id: 'moving', pillar: 'exercise', conditions: ['arthritis'], focusCondition: null },
  { id: 'relaxing', pillar: 'stress', conditions: [], focusCondition: null },
  { id: 'prevention', pillar: 'nutrition', conditions: ['obesity'], focusCondition: 'prediabetes' },
];
const LOW_STRESS_SCORES = { nutrition: 20, exercise: 20, stress: 5, social: 20 };

function rankForMember(fields, pillarScores = null) {
  return rankProgrammes(PROGRAMMES, { goals: [], conditions: [], ...fields }, pillarScores);
}

test('orders by focus condition, weakest pillar, goal, then other conditions', () => {
  const member = { goals: ['exercise'], conditions: ['prediabetes', 'lung_disease'] };

  expect(rankForMember(member, LOW_STRESS_SCORES).map(({ id }) => id)).toEqual([
    'prevention',
    'relaxing',
    'moving',
    'eating',
  ]);
});

test.each([
  ['Suggested because stress is your lowest score', {}, LOW_STRESS_SCORES],
  ['Suggested because you chose to work on exercise', { goals: ['exercise'] }, null],
  ['Suggested because your profile lists prediabetes', { conditions: ['prediabetes'] }, null],
  ['Suggested because your profile lists asthma or COPD', { conditions: ['lung_disease'] }, null],
])('gives the reason "%s"', (expectedReason, member, pillarScores) => {
  expect(rankForMember(member, pillarScores)[0].reason).toBe(expectedReason);
});

test('a condition breaks the tie between two goals', () => {
  const member = { goals: ['nutrition', 'exercise'], conditions: ['arthritis'] };

  expect(rankForMember(member)[0].id).toBe('moving');
});

test('does not suggest a programme to a member without its focusCondition', () => {
  const member = { goals: ['nutrition'], conditions: ['type_2_diabetes', 'obesity'] };

  expect(rankForMember(member).at(-1)).toMatchObject({ id: 'prevention', reason: null });
});

test('calls no pillar the lowest when all four are equal', () => {
  const pillarScores = { nutrition: 10, exercise: 10, stress: 10, social: 10 };

  expect(rankForMember({}, pillarScores).map(({ reason }) => reason)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});
