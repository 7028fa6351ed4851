import { createAppUrl } from '@short-video/contract/app-links';
import { hasErrorCode } from '@short-video/contract/errors';
import type { CreatorSettings, Wallet } from '@short-video/contract/wallet';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showErrorToast } from '../../ui/Toast';
import { useRefreshWallet, walletQueryKeys } from './wallet-queries';

/** Opens the checkout for a pack. Only the checkout's callback to the server credits the coins. */
export function useBuyCoins(): UseMutationResult<void, Error, number> {
  const { api } = useDependencies();
  const refreshWallet = useRefreshWallet();
  return useMutation({
    mutationFn: async (packCoins: number) => {
      const { checkoutUrl } = await api.createCoinPurchase({ id: randomUUID(), packCoins });
      // An auth session closes itself at the return URL. An ephemeral one shows no sign-in prompt on iOS.
      await openAuthSessionAsync(checkoutUrl, createAppUrl('/wallet'), { preferEphemeralSession: true });
    },
    onSettled: () => void refreshWallet(),
  });
}

export function useUpdateCreatorSettings(): UseMutationResult<Wallet, Error, Partial<CreatorSettings>> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.updateCreatorSettings,
    onSuccess: (wallet) => queryClient.setQueryData(walletQueryKeys.summary, wallet),
  });
}

/** For a sheet that spends `requiredCoins`. Too few coins replaces the sheet with the Wallet. */
export function handlePaymentError(error: Error, requiredCoins: number): void {
  if (hasErrorCode(error, 'insufficient_coins')) router.replace(`/wallet?requiredCoins=${requiredCoins}`);
  else showErrorToast(error);
}
