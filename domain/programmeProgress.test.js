import { calculateProgress } from './programmeProgress.js';

const TASKS = [
  { id: 'a', week: 1 },
  { id: 'b', week: 1 },
  { id: 'c', week: 2 },
];

test.each([
  [[], 1],
  [['a', 'b'], 2],
  [['b', 'c'], 1],
  [['a', 'b', 'c'], null],
])('doneTaskIds %j give currentWeek %s', (doneTaskIds, expectedWeek) => {
  expect(calculateProgress(TASKS, doneTaskIds).currentWeek).toBe(expectedWeek);
});

test('counts neither a repeated id nor the id of another task', () => {
  expect(calculateProgress(TASKS, ['a', 'a', 'z'])).toMatchObject({
    doneTaskCount: 1,
    isComplete: false,
  });
});
