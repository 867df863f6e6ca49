const UUID_PATTERN = /^[0-9a-f-]{36}$/;

/**
 * Erases what this phone holds of each member for whom isUnassigned(memberId) is true. It relies on
 * the query key of a member's records ending with their memberId.
 */
export async function evictMembers({ cacheStore, files }, isUnassigned) {
  const { entries, removeEntry, setEntry } = cacheStore.getState();
  let hasRemovedRecords = false;

  for (const { key, data, isTransient } of Object.values(entries)) {
    const [queryName, ...parameters] = JSON.parse(key);
    const memberId = parameters.at(-1);
    if (UUID_PATTERN.test(memberId) && isUnassigned(memberId)) {
      removeEntry(key);
      hasRemovedRecords = true;
    } else if (queryName === 'memberList' && data.items.some(({ id }) => isUnassigned(id))) {
      const items = data.items.filter(({ id }) => !isUnassigned(id));
      setEntry(key, { ...data, items }, { isTransient });
    }
  }
  if (hasRemovedRecords) {
    await files.deleteCachedFiles();
  }
}
