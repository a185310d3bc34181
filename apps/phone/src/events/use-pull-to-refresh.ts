import { useState } from 'react';

export function usePullToRefresh(refresh: () => Promise<void>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
