import HealthScoreScreen from './HealthScoreScreen';
import LifestyleScoreScreen from './LifestyleScoreScreen';

export const SCORE_SCREENS = {
  HealthScore: HealthScoreScreen,
  LifestyleScore: LifestyleScoreScreen,
};
