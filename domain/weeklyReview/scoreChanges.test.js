import { LIFESTYLE_QUESTIONS } from '../lifestyleQuestions.js';
import { explainHealthChange, explainLifestyleChange } from './scoreChanges.js';

describe('explainHealthChange', () => {
  const member = { heightCm: 175, sex: 'male', smoker: false };

  function buildInputs(valuesByType, storedHealthScore = null) {
    const latestReadings = Object.entries(valuesByType).map(([type, value]) => ({ type, value }));
    return { latestReadings, readingCount: latestReadings.length, storedHealthScore };
  }

  test('lists the factors that changed, the largest first', () => {
    const inputs = buildInputs({ weight_kg: 80, systolic: 120, hba1c_pct: 6 });
    const previousInputs = buildInputs({ weight_kg: 75, systolic: 135, hba1c_pct: 6 });

    expect(explainHealthChange(member, inputs, previousInputs)).toEqual({
      score: 75,
      change: 5,
      factors: [
        { id: 'systolic', change: 15 },
        { id: 'bmi', change: -10 },
      ],
    });
  });

  test('attributes a difference from the stored score to other changes', () => {
    const readings = { weight_kg: 70, systolic: 120 };

    const { factors } = explainHealthChange(
      member,
      buildInputs(readings),
      buildInputs(readings, 80),
    );

    expect(factors).toEqual([{ id: 'other', change: 20 }]);
  });

  test('claims no change for a first score', () => {
    const inputs = buildInputs({ weight_kg: 80, systolic: 135 });

    expect(explainHealthChange(member, inputs, buildInputs({ weight_kg: 80 }))).toEqual({
      score: 75,
      change: null,
      factors: [],
    });
  });
});

describe('explainLifestyleChange', () => {
  function buildInputs({ answer = 2, answersByPillar = {}, recentTickCount = 0 } = {}) {
    const lifestyleAnswers = Object.fromEntries(
      LIFESTYLE_QUESTIONS.map(({ id, pillar }) => [id, answersByPillar[pillar] ?? answer]),
    );
    return { lifestyleAnswers, recentTickCount };
  }

  test('lists the pillars and the task bonus that changed', () => {
    const inputs = buildInputs({ answersByPillar: { stress: 3 }, recentTickCount: 1 });

    expect(explainLifestyleChange(inputs, buildInputs({ recentTickCount: 3 }))).toEqual({
      score: 57,
      change: 4,
      factors: [
        { id: 'stress', change: 6.3 },
        { id: 'taskBonus', change: -2 },
      ],
    });
  });

  test('omits bonus points above the cap of 100', () => {
    const inputs = buildInputs({ answer: 4, recentTickCount: 5 });

    expect(explainLifestyleChange(inputs, buildInputs({ answer: 4 })).factors).toEqual([]);
  });

  test('claims no change for a first score', () => {
    const previousInputs = { lifestyleAnswers: null, recentTickCount: 0 };

    expect(explainLifestyleChange(buildInputs(), previousInputs).change).toBeNull();
  });
});
