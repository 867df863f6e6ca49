import { calculateProgress, findCurrentEnrolment } from './programmeProgress.js';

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

test.each([
  [['completed', 'active'], 'active'],
  [['left', 'completed'], 'completed'],
  [['left'], undefined],
])('of enrolments with statuses %j, the current one is %s', (statuses, expectedStatus) => {
  const enrolments = statuses.map((status) => ({ programmeId: 'move-more', status }));

  expect(findCurrentEnrolment(enrolments, 'move-more')?.status).toBe(expectedStatus);
});
