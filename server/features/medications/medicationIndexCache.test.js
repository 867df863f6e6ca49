import { createMedicationIndexCache } from './medicationIndexCache.js';

let repository;
let indexCache;

beforeEach(() => {
  repository = {
    getCatalogueVersion: jest.fn().mockResolvedValue(1),
    listCatalogueEntries: jest
      .fn()
      .mockResolvedValue([{ rxcui: '44', name: 'mesna', synonyms: [] }]),
  };
  indexCache = createMedicationIndexCache(repository);
});

test('checks the version once in 2 seconds', async () => {
  await indexCache.getIndex(new Date(0));
  await indexCache.getIndex(new Date(1_999));

  expect(repository.getCatalogueVersion).toHaveBeenCalledTimes(1);
});

test('keeps the index while the version is unchanged', async () => {
  await indexCache.getIndex(new Date(0));
  await indexCache.getIndex(new Date(60_000));

  expect(repository.listCatalogueEntries).toHaveBeenCalledTimes(1);
});

test('builds one index for concurrent calls', async () => {
  await Promise.all([indexCache.getIndex(new Date(0)), indexCache.getIndex(new Date(0))]);

  expect(repository.listCatalogueEntries).toHaveBeenCalledTimes(1);
});

test('builds the index on the next call after a failed read', async () => {
  repository.listCatalogueEntries.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(indexCache.getIndex(new Date(0))).rejects.toThrow('Connection lost');

  const index = await indexCache.getIndex(new Date(0));

  expect(index.searchNames('mesna')).toEqual([{ rxcui: '44', name: 'mesna' }]);
});
