import { readBundledCatalogue } from './medicationContent.js';
import { buildMedicationIndex } from './medicationIndex.js';

const catalogueEntries = readBundledCatalogue();
const { searchNames } = buildMedicationIndex(catalogueEntries);

test.each([
  ['a prefix', 'metf', 'metformin'],
  ['capitals and spaces', '  METFORMIN ', 'metformin'],
  ['a missing letter', 'asprin', 'aspirin'],
  ['an extra letter', 'metformine', 'metformin'],
  ['a wrong letter', 'lisinipril', 'lisinopril'],
  ['transposed letters', 'metfromin', 'metformin'],
  ['a typo in a prefix', 'atorvis', 'atorvastatin'],
  ['a dose', 'Metformin 500mg tablets', 'metformin'],
  ['an accent', 'paracétamol', 'acetaminophen'],
  ['a space for a hyphen', 'co codamol', 'acetaminophen / codeine'],
  ['a later word', 'glargine', 'insulin glargine'],
  ['words in another order', 'sitagliptin/metformin', 'metformin / sitagliptin'],
])('tolerates %s: "%s" finds %s first', (_description, searchText, expectedName) => {
  expect(searchNames(searchText)[0].name).toBe(expectedName);
});

test('every bundled name and synonym finds its own entry first', () => {
  const misrankedTexts = catalogueEntries.flatMap(({ rxcui, name, synonyms }) =>
    [name, ...synonyms].filter((text) => searchNames(text)[0].rxcui !== rxcui),
  );

  expect(misrankedTexts).toEqual([]);
});

test('lists an entry once when both its name and a synonym match', () => {
  expect(searchNames('glulisine')).toHaveLength(1);
});

test('offers no similar name when the text matches as typed', () => {
  const index = buildMedicationIndex([
    { rxcui: '1', name: 'Lasix', synonyms: [] },
    { rxcui: '2', name: 'Lanix', synonyms: [] },
  ]);

  expect(index.searchNames('lasix')).toEqual([{ rxcui: '1', name: 'Lasix' }]);
});

test('returns at most 20 results', () => {
  expect(searchNames('a')).toHaveLength(20);
});

test.each(['gliclazide', '', ' ', '%', '.*', '💊', 'constructor'])(
  'finds nothing for "%s"',
  (searchText) => {
    expect(searchNames(searchText)).toEqual([]);
  },
);
