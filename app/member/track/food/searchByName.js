import Fuse from 'fuse.js';

const MAX_RESULT_COUNT = 30;

const FUSE_OPTIONS = {
  keys: ['name'],
  ignoreDiacritics: true,
  useTokenSearch: true,
  tokenMatch: 'all',
  // Allows one wrong character in every four.
  threshold: 0.25,
};

/** Returns the records whose name has every word of searchText, in any order, best match first. */
export function searchByName(records, searchText) {
  const matches = new Fuse(records, FUSE_OPTIONS).search(searchText).map(({ item }) => item);
  // Fuse scores a match inside a word equally, which ranks "Steamed dumplings" first for "tea".
  const matchesWordStart = ({ name }) =>
    ` ${name}`.toLowerCase().includes(` ${searchText}`.toLowerCase());
  return [
    ...matches.filter(matchesWordStart),
    ...matches.filter((record) => !matchesWordStart(record)),
  ].slice(0, MAX_RESULT_COUNT);
}
