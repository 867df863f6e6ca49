import { PILLAR_STYLES } from '../../../../src/constants/pillars';

export const QUESTION_STYLES = {
  sleep: { ...PILLAR_STYLES.stress, icon: 'moon' },
  stress: PILLAR_STYLES.stress,
  social: PILLAR_STYLES.social,
};
