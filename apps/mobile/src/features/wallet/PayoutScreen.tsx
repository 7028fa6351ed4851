import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PAYEE_DETAILS_LENGTH, newPayoutSchema } from '@short-video/contract/payouts';
import type { Wallet } from '@short-video/contract/wallet';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { QueryStatusScreen } from '../../ui/QueryStatusScreen';
import { FormField } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { formatCoins, formatPayoutValue, parseCoinCount } from './format-coins';
import { useRefreshWallet, useWalletQuery } from './wallet-queries';

const TITLE = 'Request a payout';

function createFormSchema({ earnedCoins, payoutTerms: { minCoins } }: Wallet) {
  const coinsSchema = newPayoutSchema.shape.coins
    .min(minCoins, `Payouts start at ${formatCoins(minCoins)}`)
    .max(earnedCoins, `You have ${formatCoins(earnedCoins)} available`);
  return newPayoutSchema.extend({ coins: z.string().transform(parseCoinCount).pipe(coinsSchema) });
}

function PayoutForm({ wallet }: { wallet: Wallet }): ReactNode {
  const { api } = useDependencies();
  const refreshWallet = useRefreshWallet();
  // Every attempt sends the same id, so that a retry after a lost response creates no second payout.
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createFormSchema(wallet)),
    defaultValues: { id, coins: String(wallet.earnedCoins), payeeDetails: '' },
  });
  const coins = parseCoinCount(useWatch({ control, name: 'coins' })) || 0;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const request = useMutation({ mutationFn: api.requestPayout, onSuccess: () => void refreshWallet() });
  const submitForm = handleSubmit((payout) => request.mutate(payout, { onSuccess: leaveScreen }));

  const label = `Request ${formatPayoutValue(wallet, coins)}`;
  return (
    <FormScreen title={TITLE} footer={<Button label={label} isLoading={request.isPending} onPress={submitForm} />}>
      <FormField control={control} name="coins" label="Coins to cash out" keyboardType="number-pad" />
      <FormField
        control={control}
        name="payeeDetails"
        label="Where to send the money"
        placeholder="Your full name and bank account or payment address"
        maxGraphemeCount={MAX_PAYEE_DETAILS_LENGTH}
        autoCorrect={false}
        multiline
        hint="Only this community’s admins see these details. If they reject the request, the coins return to your earnings."
      />
    </FormScreen>
  );
}

export function PayoutScreen(): ReactNode {
  const walletQuery = useWalletQuery();
  if (walletQuery.data) return <PayoutForm wallet={walletQuery.data} />;
  return <QueryStatusScreen title={TITLE} query={walletQuery} />;
}
