import { useRef, useState } from 'react';

import { useApiQuery } from './useApiQuery';
import { useIsOnline } from './useDeviceState';
import { useFeedback } from './useFeedback';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../../domain/lists';
import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../services/api/errorMessages';

function appendPage(list, page) {
  return { ...page, items: [...list.items, ...page.items] };
}

async function fetchItems(fetchPage, itemCount) {
  const limit = Math.min(itemCount, MAX_PAGE_SIZE);
  let list = await fetchPage({ limit });
  while (list.nextCursor && list.items.length < itemCount) {
    list = appendPage(list, await fetchPage({ cursor: list.nextCursor, limit }));
  }
  return list;
}

/**
 * useApiQuery for a list that grows by pages. fetchPage({ cursor, limit }) returns
 * { items, nextCursor }. A refetch reloads as many items as are on screen.
 */
export function usePagedQuery(queryKey, fetchPage, options) {
  const { cacheStore } = useServices();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const itemCountsByKey = useRef({});
  const [isFetchingNextPage, setIsFetchingNextPage] = useState(false);

  const query = useApiQuery(
    queryKey,
    () =>
      fetchItems(fetchPage, itemCountsByKey.current[JSON.stringify(queryKey)] ?? DEFAULT_PAGE_SIZE),
    options,
  );

  async function fetchNextPage() {
    const cursor = query.data?.nextCursor;
    if (!cursor || !isOnline || isFetchingNextPage) {
      return;
    }
    setIsFetchingNextPage(true);
    try {
      const page = await fetchPage({ cursor, limit: DEFAULT_PAGE_SIZE });
      const { entries, setEntry } = cacheStore.getState();
      const currentList = entries[query.cacheKey]?.data;
      // A refetch can replace the list while the page is pending.
      if (currentList?.nextCursor === cursor) {
        const list = appendPage(currentList, page);
        itemCountsByKey.current[query.cacheKey] = list.items.length;
        setEntry(query.cacheKey, list, options);
      }
    } catch (error) {
      showToast(getErrorMessage(error), { isError: true });
    } finally {
      setIsFetchingNextPage(false);
    }
  }

  return { ...query, fetchNextPage, isFetchingNextPage };
}
