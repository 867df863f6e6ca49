import { CONDITION_LABELS, PILLAR_LABELS } from '../../../domain/profile';
import { PILLAR_STYLES } from '../../../src/constants/pillars';

const GENERAL_TOPIC = { label: 'Your health', icon: 'pulse', tone: 'primary' };

export const SCORE_FACTOR_NAMES = {
  bmi: 'weight',
  systolic: 'blood pressure',
  hba1c: 'blood sugar',
  ldl: 'cholesterol',
  waist: 'waist size',
  smoking: 'stopping smoking',
};

/** Returns the { label, icon, tone } of the article's pillar, or general ones without a pillar. */
export function getArticleTopic({ pillar }) {
  return pillar ? { label: PILLAR_LABELS[pillar], ...PILLAR_STYLES[pillar] } : GENERAL_TOPIC;
}

export function formatReadingTime(article) {
  return `${article.readingMinutes} min read`;
}

export function describeReason({ kind, value }) {
  switch (kind) {
    case 'condition':
      return CONDITION_LABELS[value];
    case 'scoreFactor':
      return `Helps with ${SCORE_FACTOR_NAMES[value]}`;
    default:
      return 'Fits your goals';
  }
}
