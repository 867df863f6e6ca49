import { createCacheStore, MAX_ENTRY_COUNT } from './createCacheStore';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createEncryptedStorage } from '../services/createEncryptedStorage';

let dependencies;
let cacheStore;

beforeEach(() => {
  const adapters = { ...createFakeAdapters(), clock: createFakeClock() };
  dependencies = { ...adapters, encryptedStorage: createEncryptedStorage(adapters) };
  cacheStore = createCacheStore(dependencies);
});

function addEntries(count, data, options) {
  for (let index = 0; index < count; index += 1) {
    dependencies.clock.advanceTime(1);
    cacheStore.getState().setEntry(`key${index}`, data, options);
  }
}

async function loadKeysAfterRestart() {
  const restartedStore = createCacheStore(dependencies);
  await restartedStore.getState().loadEntries();
  return Object.keys(restartedStore.getState().entries);
}

test('stores neither the query nor its data as readable text', async () => {
  cacheStore.getState().setEntry('medications', { name: 'metformin' });

  expect(await loadKeysAfterRestart()).toEqual(['medications']);
  expect(JSON.stringify([...dependencies.storage.valuesByKey])).not.toMatch(
    /medications|metformin/,
  );
});

test('keeps a transient entry off the disk', async () => {
  cacheStore.getState().setEntry('search', [], { isTransient: true });

  expect(await loadKeysAfterRestart()).toEqual([]);
});

test('evicts the oldest entry beyond the maximum count', async () => {
  addEntries(MAX_ENTRY_COUNT + 1, {});

  const keys = await loadKeysAfterRestart();
  expect(keys).toHaveLength(MAX_ENTRY_COUNT);
  expect(keys).not.toContain('key0');
});

test('evicts entries beyond the maximum total size', async () => {
  addEntries(10, 'x'.repeat(400_000));

  expect(await loadKeysAfterRestart()).toHaveLength(7);
});

test('evicts transient entries before an older stored one', async () => {
  cacheStore.getState().setEntry('home', {});
  addEntries(MAX_ENTRY_COUNT, [], { isTransient: true });

  expect(await loadKeysAfterRestart()).toEqual(['home']);
});

test.each([403, 404])('evicts an entry whose fetch gets %d', async (status) => {
  const { fetchEntry, setEntry } = cacheStore.getState();
  setEntry('member', {});

  await expect(fetchEntry('member', () => Promise.reject({ status }))).rejects.toEqual({ status });

  expect(await loadKeysAfterRestart()).toEqual([]);
});

test('ignores a response that was requested before a write and arrives last', async () => {
  const { fetchEntry, invalidateEntries } = cacheStore.getState();
  let resolveEarlierResponse;
  const earlierFetch = fetchEntry(
    'home',
    () => new Promise((resolve) => (resolveEarlierResponse = resolve)),
  );
  invalidateEntries();
  await fetchEntry('home', async () => 'after the write');

  resolveEarlierResponse('before the write');
  await earlierFetch;

  expect(cacheStore.getState().entries.home.data).toBe('after the write');
});
