import { isWeightLossAdvisable } from './healthTargets.js';
import { calculateSum } from './numbers.js';
import { isPregnant } from './profile.js';

const POINTS_BY_REASON_KIND = { condition: 3, scoreFactor: 2, goal: 1 };
const BODY_SIZE_FACTORS = ['bmi', 'waist'];

export function isExplainedByPregnancy(scoreFactor, member) {
  return isPregnant(member) && BODY_SIZE_FACTORS.includes(scoreFactor);
}

function listImprovableFactorIds(member, healthFactors) {
  return healthFactors
    .filter((factor) => factor.deduction > 0)
    .map((factor) => factor.id)
    .filter((factorId) => !isExplainedByPregnancy(factorId, member));
}

/**
 * An article on weight loss or smoking is suggested only to the members to whom that applies. Anyone
 * can still browse to it.
 */
export function canSuggestArticle(article, member, healthFactors) {
  const weightKg = healthFactors.find((factor) => factor.id === 'bmi').reading?.value;
  if (article.isAboutWeightLoss && !isWeightLossAdvisable(member, weightKg)) {
    return false;
  }
  return !article.scoreFactors.includes('smoking') || member.smoker === true;
}

/** A goal is no reason to read an article on one condition that the member does not have. */
function listArticleGoals({ conditions, pillar }, member) {
  const isAboutOtherCondition =
    conditions.length === 1 && !member.conditions.includes(conditions[0]);
  return isAboutOtherCondition ? [] : [pillar];
}

function listMatches(kind, articleValues, memberValues) {
  return articleValues
    .filter((value) => memberValues.includes(value))
    .map((value) => ({ kind, value }));
}

function evaluateArticle(article, member, healthFactors) {
  if (!canSuggestArticle(article, member, healthFactors)) {
    return { article, reason: null, relevance: -1 };
  }
  const improvableFactorIds = listImprovableFactorIds(member, healthFactors);
  const reasons = [
    ...listMatches('condition', article.conditions, member.conditions),
    ...listMatches('scoreFactor', article.scoreFactors, improvableFactorIds),
    ...listMatches('goal', listArticleGoals(article, member), member.goals),
  ];
  const relevance = calculateSum(reasons.map((reason) => POINTS_BY_REASON_KIND[reason.kind]));
  return { article, reason: reasons[0] ?? null, relevance };
}

/**
 * Returns articles in "For you" order; equally relevant ones keep their order. Each gains `reason`:
 * its strongest match with the member as { kind, value }, or null.
 */
export function rankArticles(articles, member, healthFactors) {
  return articles
    .map((article) => evaluateArticle(article, member, healthFactors))
    .sort((first, second) => second.relevance - first.relevance)
    .map(({ article, reason }) => ({ ...article, reason }));
}

/** Returns the suggestion after articleId, or the first if articleId is not one. Null after the last. */
export function findNextSuggestion(rankedArticles, articleId) {
  const suggestions = rankedArticles.filter((article) => article.reason !== null);
  const currentIndex = suggestions.findIndex((article) => article.id === articleId);
  return suggestions[currentIndex + 1] ?? null;
}
