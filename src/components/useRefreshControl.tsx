import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { checkReachability, useIsOnline } from '../api/reachability';
import { useTheme } from '../theme';

/** Pull to refresh, for the `refreshControl` prop of a scroll view or list. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  // Offline, a refetch would stay paused and the spinner with it.
  const refresh = isOnline ? onRefresh : checkReachability;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accentText}
      colors={[colors.accent]}
      onRefresh={() => {
        setIsRefreshing(true);
        refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
