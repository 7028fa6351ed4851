import { type Wallet, walletEvents } from '@short-video/contract/wallet';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useRealtimeConnect, useRealtimeEvent } from '../../realtime/use-realtime-event';

export const walletQueryKeys = {
  all: ['wallet'],
  summary: ['wallet', 'summary'],
  entries: ['wallet', 'entries'],
  purchases: ['wallet', 'purchases'],
  payouts: ['wallet', 'payouts'],
  fund: ['wallet', 'fund'],
};

/** Returns a function that refetches the balances and every list of the Wallet. */
export function useRefreshWallet(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: walletQueryKeys.all });
}

/** Always refetches on mount, because other users' gifts and renewals change the balances. */
export function useWalletQuery(): UseQueryResult<Wallet> {
  const { api } = useDependencies();
  const refreshWallet = useRefreshWallet();
  useRealtimeEvent(walletEvents.walletUpdated, () => void refreshWallet());
  useRealtimeConnect(() => void refreshWallet());
  return useQuery({ queryKey: walletQueryKeys.summary, queryFn: api.getWallet, staleTime: 0 });
}
