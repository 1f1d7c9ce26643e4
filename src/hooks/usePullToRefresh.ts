import {useState} from 'react';
import {useTheme} from 'theme';
import {useIsOnline} from './useIsOnline';

/** The props of a RefreshControl that spins only for a pull, not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    // A refetch that starts offline waits for the network.
    refreshing: isRefreshing && isOnline,
    tintColor: colors.textMuted,
    colors: [colors.primary],
    onRefresh() {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
