import {
  calculateResponsePillarScores,
  listNutritionRecommendations,
  listUnansweredQuestions,
} from './assessments.js';
import { buildAnswers } from '../dev/testing/assessments.js';

test.each([
  [0, 10],
  [1, 10],
  [2, 0],
  [3, 0],
  [4, 0],
])('answering %i to every nutrition question gives %i recommendations', (value, expectedCount) => {
  expect(listNutritionRecommendations(buildAnswers('nutrition', value))).toHaveLength(
    expectedCount,
  );
});

test('each answer below 2 has its own recommendation text', () => {
  const recommendations = [0, 1].flatMap((value) =>
    listNutritionRecommendations(buildAnswers('nutrition', value)),
  );

  expect(new Set(recommendations.map(({ text }) => text)).size).toBe(20);
});

test('an answer of 0 counts as answered', () => {
  const answers = buildAnswers('nutrition', 0, { fish: undefined });

  expect(listUnansweredQuestions('nutrition', answers)).toMatchObject([{ id: 'fish' }]);
});

test.each([
  [0, 0],
  [2, 13],
  [4, 25],
])('nutrition answers of %i give a pillar score of %i', (value, expectedScore) => {
  const answers = buildAnswers('nutrition', value);

  expect(calculateResponsePillarScores('nutrition', answers)).toEqual({ nutrition: expectedScore });
});
