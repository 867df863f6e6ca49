import { searchByName } from './searchByName';

const DISHES = [
  'Steamed dumplings',
  'Green tea',
  'Spaghetti bolognese',
  'Chicken curry',
  'Lentil curry',
  'Crème brûlée',
].map((name) => ({ name }));

test.each([
  ['ignores letter case', 'SPAGHETTI', ['Spaghetti bolognese']],
  ['allows a misspelling', 'spagetti', ['Spaghetti bolognese']],
  ['matches word prefixes', 'spag bol', ['Spaghetti bolognese']],
  ['requires every word, in any order', 'curry chicken', ['Chicken curry']],
  ['ignores diacritics', 'creme brulee', ['Crème brûlée']],
  ['ranks the start of a word first', 'tea', ['Green tea', 'Steamed dumplings']],
  ['finds nothing for punctuation alone', '.*', []],
])('%s', (_description, searchText, expectedNames) => {
  expect(searchByName(DISHES, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
