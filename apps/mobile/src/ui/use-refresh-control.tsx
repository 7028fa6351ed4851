import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from './theme';

/** The `refreshControl` of a list. It spins for a pull only, and not for a background refetch. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
  progressViewOffset?: number,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={progressViewOffset}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
