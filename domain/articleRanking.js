import { isWeightLossAdvisable } from './healthTargets.js';
import { calculateSum } from './numbers.js';
import { isPregnant } from './profile.js';

const POINTS_BY_REASON_KIND = { condition: 3, scoreFactor: 2, goal: 1 };
const BODY_SIZE_FACTORS = ['bmi', 'waist'];

function listImprovableFactorIds(member, healthFactors) {
  return healthFactors
    .filter((factor) => factor.deduction > 0)
    .map((factor) => factor.id)
    .filter((factorId) => !(isPregnant(member) && BODY_SIZE_FACTORS.includes(factorId)));
}

/** False for weight-loss reading, unless the member's latest weight makes weight loss advisable. */
export function canSuggestArticle(article, member, healthFactors) {
  const weightKg = healthFactors.find((factor) => factor.id === 'bmi').reading?.value;
  return !article.isAboutWeightLoss || isWeightLossAdvisable(member, weightKg);
}

/** An article on smoking, or on a single condition, is only for the members to whom that applies. */
function isInAudience(article, member) {
  if (article.scoreFactors.includes('smoking')) {
    return member.smoker === true;
  }
  return article.conditions.length !== 1 || member.conditions.includes(article.conditions[0]);
}

function listReasons(article, member, healthFactors) {
  if (!isInAudience(article, member) || !canSuggestArticle(article, member, healthFactors)) {
    return [];
  }
  const listMatches = (kind, articleValues, memberValues) =>
    articleValues.filter((value) => memberValues.includes(value)).map((value) => ({ kind, value }));
  const improvableFactorIds = listImprovableFactorIds(member, healthFactors);
  return [
    ...listMatches('condition', article.conditions, member.conditions),
    ...listMatches('scoreFactor', article.scoreFactors, improvableFactorIds),
    ...listMatches('goal', [article.pillar], member.goals),
  ];
}

function calculateRelevance(reasons) {
  return calculateSum(reasons.map((reason) => POINTS_BY_REASON_KIND[reason.kind]));
}

/**
 * Returns articles in "For you" order; equally relevant ones keep their order. Each gains `reason`:
 * its strongest match with the member as { kind, value }, or null.
 */
export function rankArticles(articles, member, healthFactors) {
  return articles
    .map((article) => ({ article, reasons: listReasons(article, member, healthFactors) }))
    .sort((first, second) => calculateRelevance(second.reasons) - calculateRelevance(first.reasons))
    .map(({ article, reasons }) => ({ ...article, reason: reasons[0] ?? null }));
}
