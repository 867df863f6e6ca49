import { BIOMETRIC_TYPE_BY_FACTOR } from './healthScore.js';

const WORDS_PER_MINUTE = 200;

export const SCORE_FACTORS = [...Object.keys(BIOMETRIC_TYPE_BY_FACTOR), 'smoking'];

export function calculateReadingMinutes(wordCount) {
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

/** Returns the lower-case words of searchText. */
export function parseSearchTerms(searchText) {
  return searchText.toLowerCase().match(/\S+/g) ?? [];
}

export function includesSearchTerms(text, searchTerms) {
  const lowerCaseText = text.toLowerCase();
  return searchTerms.every((term) => lowerCaseText.includes(term));
}

export function isHttpsUrl(url) {
  return /^https:\/\/\S+$/i.test(url);
}
