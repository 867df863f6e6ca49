/** Returns, for each score, the props that the member's and the coach's score buttons share. */
export function buildScoreButtonProps(scores) {
  return {
    health: {
      tone: 'primary',
      score: scores.health,
      trend: scores.healthTrend,
      change: scores.healthChange,
      routeName: 'HealthScore',
    },
    lifestyle: {
      tone: 'success',
      score: scores.lifestyle,
      trend: scores.lifestyleTrend,
      change: scores.lifestyleChange,
      routeName: 'LifestyleScore',
    },
  };
}
