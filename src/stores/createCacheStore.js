import { createStore } from 'zustand';

const STORAGE_KEY_PREFIX = 'cache:';
export const MAX_ENTRY_COUNT = 200;
// In characters of JSON. Android's AsyncStorage holds 6 MB in all and reads at most 2 MB per value.
const MAX_TOTAL_SIZE = 3_000_000;
const MAX_PERSISTED_ENTRY_SIZE = 500_000;

/** Returns the entries beyond the cache's bounds: transient ones first, then the oldest. */
function selectEvictedEntries(newEntry, otherEntries) {
  const entriesByPriority = [...otherEntries].sort(
    (first, second) =>
      Number(first.isTransient) - Number(second.isTransient) ||
      Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt),
  );
  let totalSize = newEntry.persistedSize;
  return entriesByPriority.filter((entry, index) => {
    totalSize += entry.persistedSize;
    return index + 1 >= MAX_ENTRY_COUNT || totalSize > MAX_TOTAL_SIZE;
  });
}

// A failed write loses only the offline copy of data that the server holds.
function ignoreStorageError() {}

/**
 * Holds the latest response of each query as { data, fetchedAt }. `revision` increases after every
 * write to the server, which makes the visible queries fetch again.
 */
export function createCacheStore({ clock, crypto, encryptedStorage }) {
  const pendingFetchesByKey = new Map();

  return createStore((set, get) => ({
    entries: {},
    revision: 0,

    async loadEntries() {
      const storedEntries = await encryptedStorage.listItems(STORAGE_KEY_PREFIX);
      set({ entries: Object.fromEntries(storedEntries.map((entry) => [entry.key, entry])) });
    },

    /** A transient entry, such as a search result, is kept in memory only. */
    setEntry(key, data, { isTransient = false } = {}) {
      const { [key]: previousEntry, ...otherEntries } = get().entries;
      const size = JSON.stringify(data).length;
      const isPersisted = !isTransient && size <= MAX_PERSISTED_ENTRY_SIZE;
      const entry = {
        key,
        data,
        isTransient,
        fetchedAt: clock.now().toISOString(),
        persistedSize: isPersisted ? size : (previousEntry?.persistedSize ?? 0),
        // Storage keys are not encrypted, so they are random and reveal nothing about the query.
        storageKey: previousEntry?.storageKey ?? STORAGE_KEY_PREFIX + crypto.generateId(),
      };
      set({ entries: { ...otherEntries, [key]: entry } });
      for (const evictedEntry of selectEvictedEntries(entry, Object.values(otherEntries))) {
        get().removeEntry(evictedEntry.key);
      }
      if (isPersisted) {
        encryptedStorage.setItem(entry.storageKey, entry).catch(ignoreStorageError);
      }
    },

    removeEntry(key) {
      const { [key]: removedEntry, ...entries } = get().entries;
      if (removedEntry) {
        set({ entries });
        encryptedStorage.removeItem(removedEntry.storageKey).catch(ignoreStorageError);
      }
    },

    /** Calls within one revision share a request. Of overlapping requests, the last one sent counts. */
    async fetchEntry(key, fetchData, options) {
      const { revision } = get();
      if (pendingFetchesByKey.get(key)?.revision !== revision) {
        pendingFetchesByKey.set(key, { revision, promise: fetchData() });
      }
      const pendingFetch = pendingFetchesByKey.get(key);
      const isLatestFetch = () => pendingFetchesByKey.get(key) === pendingFetch;
      try {
        const data = await pendingFetch.promise;
        if (isLatestFetch()) {
          get().setEntry(key, data, options);
        }
      } catch (error) {
        if (error.status === 403 || error.status === 404) {
          get().removeEntry(key);
        }
        throw error;
      } finally {
        if (isLatestFetch()) {
          pendingFetchesByKey.delete(key);
        }
      }
    },

    invalidateEntries: () => set({ revision: get().revision + 1 }),

    removeAllEntries() {
      pendingFetchesByKey.clear();
      Object.keys(get().entries).forEach(get().removeEntry);
    },
  }));
}
