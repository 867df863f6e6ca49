import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from './useColors';
import { useServices } from '../context/ServicesContext';

/** Returns a pull-to-refresh control that refetches every visible query and spins until query is done. */
export function useRefreshControl(query) {
  const { cacheStore } = useServices();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    cacheStore.getState().invalidateEntries();
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
