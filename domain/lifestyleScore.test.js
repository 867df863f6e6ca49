import { LIFESTYLE_QUESTIONS } from './lifestyleQuestions.js';
import { calculateLifestyleScore } from './lifestyleScore.js';

function buildAnswers(value, overrides) {
  return { ...Object.fromEntries(LIFESTYLE_QUESTIONS.map(({ id }) => [id, value])), ...overrides };
}

test.each([
  [0, 0],
  [1, 25],
  [2, 50],
  [4, 100],
])('all answers of %d score %d', (value, expected) => {
  expect(calculateLifestyleScore(buildAnswers(value), 0).score).toBe(expected);
});

test('rounds a total of 12.5 up', () => {
  const answers = buildAnswers(0, { portions: 1, sitting: 1, sleep: 2, regular_contact: 2 });

  expect(calculateLifestyleScore(answers, 0).score).toBe(13);
});

test.each([
  [1, 51],
  [5, 55],
  [6, 55],
])('%d recent ticks raise 50 to %d', (tickCount, expected) => {
  expect(calculateLifestyleScore(buildAnswers(2), tickCount).score).toBe(expected);
});

test('the task bonus does not exceed the cap of 100', () => {
  expect(calculateLifestyleScore(buildAnswers(4), 5).score).toBe(100);
});

test('gives no score before the assessment', () => {
  expect(calculateLifestyleScore(null, 3).score).toBeNull();
});
