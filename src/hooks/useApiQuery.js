import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline, useIsScreenVisible, useTodayDate } from './useDeviceState';
import { useServices } from '../context/ServicesContext';
import { CONNECTION_FAILED } from '../services/api/ApiError';

const RETRY_INTERVAL_MS = 15_000;

/**
 * Returns the cached response for queryKey at once. While the screen is visible and online it also
 * calls fetchData: on focus, after any write, at midnight, and after a connection failure.
 *
 * queryKey is an array of JSON values that includes every parameter of fetchData. Options:
 * pollIntervalMs repeats the fetch; staleTimeMs skips it while the cached response is younger;
 * isTransient keeps the response off the disk; isEnabled false fetches nothing.
 */
export function useApiQuery(queryKey, fetchData, options = {}) {
  const { isEnabled = true, isTransient, pollIntervalMs, staleTimeMs = 0 } = options;
  const { cacheStore, clock } = useServices();
  const cacheKey = JSON.stringify(queryKey);
  const entry = useStore(cacheStore, (state) => state.entries[cacheKey]);
  const revision = useStore(cacheStore, (state) => state.revision);
  const todayDate = useTodayDate();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [failure, setFailure] = useState(null);

  const canFetch = isEnabled && isOnline && isScreenVisible;
  const error = failure?.cacheKey === cacheKey ? failure.error : null;
  const intervalMs = error?.code === CONNECTION_FAILED ? RETRY_INTERVAL_MS : pollIntervalMs;

  function refetch() {
    return cacheStore
      .getState()
      .fetchEntry(cacheKey, fetchData, { isTransient })
      .then(() => setFailure(null))
      .catch((fetchError) => setFailure({ cacheKey, error: fetchError }));
  }

  const refetchIfStale = useEffectEvent(() => {
    const isFresh =
      staleTimeMs > 0 && entry && clock.now() - new Date(entry.fetchedAt) < staleTimeMs;
    if (!isFresh) {
      refetch();
    }
  });

  useEffect(() => {
    if (canFetch) {
      refetchIfStale();
    }
  }, [canFetch, cacheKey, revision, todayDate]);

  useEffect(() => {
    if (!canFetch || !intervalMs) {
      return undefined;
    }
    const intervalId = setInterval(() => refetchIfStale(), intervalMs);
    return () => clearInterval(intervalId);
  }, [canFetch, intervalMs]);

  return { data: entry?.data, fetchedAt: entry?.fetchedAt, error, refetch, cacheKey };
}
