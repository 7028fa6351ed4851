import { zodResolver } from '@hookform/resolvers/zod';
import { SUBSCRIPTION_PERIOD_DAYS, subscriptionPriceSchema } from '@short-video/contract/subscriptions';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirm-action';
import { FormSheet } from '../../ui/FormSheet';
import { goBack } from '../../ui/go-back';
import { QueryView } from '../../ui/QueryView';
import { FormField } from '../../ui/TextField';
import { parseCoinCount } from '../wallet/format-coins';
import { useUpdateCreatorSettings } from '../wallet/wallet-mutations';
import { useWalletQuery } from '../wallet/wallet-queries';

const formSchema = z.object({ priceCoins: z.string().transform(parseCoinCount).pipe(subscriptionPriceSchema) });

function PriceForm({ currentPriceCoins }: { currentPriceCoins: number | null }): ReactNode {
  const update = useUpdateCreatorSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { priceCoins: String(currentPriceCoins ?? '') },
  });

  function savePrice(subscriptionPriceCoins: number | null): void {
    update.mutate({ subscriptionPriceCoins }, { onSuccess: goBack });
  }

  function confirmTurningOff(): void {
    confirmAction({
      title: 'Turn off subscriptions?',
      message: 'Current subscribers keep the time they’ve paid for, and won’t renew.',
      confirmLabel: 'Turn off',
      onConfirm: () => savePrice(null),
    });
  }

  return (
    <>
      <FormField
        control={control}
        name="priceCoins"
        label={`Coins every ${SUBSCRIPTION_PERIOD_DAYS} days`}
        placeholder="100"
        keyboardType="number-pad"
        hint="You earn half. Current subscribers keep the price they joined at."
      />
      <Button
        label="Save price"
        isLoading={update.isPending}
        onPress={handleSubmit(({ priceCoins }) => savePrice(priceCoins))}
      />
      {currentPriceCoins !== null && (
        <Button label="Turn off subscriptions" variant="danger" onPress={confirmTurningOff} />
      )}
    </>
  );
}

export function SubscriptionPriceSheet(): ReactNode {
  const walletQuery = useWalletQuery();
  return (
    <FormSheet title="Subscription price">
      <QueryView query={walletQuery}>
        {(wallet) => <PriceForm currentPriceCoins={wallet.subscriptionPriceCoins} />}
      </QueryView>
    </FormSheet>
  );
}
