import type { Wallet } from '@short-video/contract/wallet';
import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { walletQueryKeys } from './wallet-queries';

/** Every row of the feed mounts this hook, and its result seldom changes. */
const STALE_TIME_MS = 10 * 60_000;

interface Monetization {
  /** Whether to offer gifts and subscriptions to this user. */
  canSpendCoins: boolean;
  offersSubscription: boolean;
}

function toMonetization(wallet?: Wallet): Monetization {
  if (wallet?.restriction !== null) return { canSpendCoins: false, offersSubscription: false };
  return {
    canSpendCoins: wallet.coinPacks.length > 0 || wallet.coinBalance > 0,
    offersSubscription: wallet.subscriptionPriceCoins !== null,
  };
}

/** Everything is false until the server has responded. */
export function useMonetization(): Monetization {
  const { api } = useDependencies();
  const { data } = useQuery({
    queryKey: walletQueryKeys.summary,
    queryFn: api.getWallet,
    staleTime: STALE_TIME_MS,
    select: toMonetization,
  });
  return data ?? toMonetization();
}
