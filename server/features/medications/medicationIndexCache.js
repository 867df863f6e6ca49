import { buildMedicationIndex } from './medicationIndex.js';

const VERSION_CHECK_INTERVAL_MS = 2_000;

/** Holds one instance's search index, and rebuilds it when the catalogue's version has changed. */
export function createMedicationIndexCache(medicationRepository) {
  let cached = null;
  let pendingRefresh = null;

  async function refreshIndex(now) {
    // The version is read first, so an import between the two reads causes another rebuild.
    const version = await medicationRepository.getCatalogueVersion();
    const index =
      version === cached?.version
        ? cached.index
        : buildMedicationIndex(await medicationRepository.listCatalogueEntries());
    cached = { index, version, checkedAt: now };
    return index;
  }

  return {
    async getIndex(now) {
      // The absolute value covers a system clock that was set back.
      if (cached && Math.abs(now - cached.checkedAt) < VERSION_CHECK_INTERVAL_MS) {
        return cached.index;
      }
      pendingRefresh ??= refreshIndex(now).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
  };
}
