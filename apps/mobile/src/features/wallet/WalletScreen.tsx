import type { Wallet } from '@short-video/contract/wallet';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { ListRow, SectionHeader, SwitchRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { BalanceCard } from './BalanceCard';
import { CoinPacks } from './CoinPacks';
import { formatCoinCount, formatCoins } from './format-coins';
import { UnpaidPurchases } from './UnpaidPurchases';
import { useUpdateCreatorSettings } from './wallet-mutations';
import { useRefreshWallet, useWalletQuery } from './wallet-queries';

const RESTRICTION_NOTICES = {
  age: {
    icon: 'lock-closed-outline',
    title: 'Coins are for ages 18 and up',
    message: 'You can use coins, gifts and subscriptions from your 18th birthday.',
  },
  country: {
    icon: 'earth-outline',
    title: 'Coins aren’t available in your country',
    message: 'Everything else in the app works as usual.',
  },
} satisfies Record<string, EmptyStateProps>;

function EarningsRow({ wallet }: { wallet: Wallet }): ReactNode {
  const value = formatCoins(wallet.earnedCoins);
  return <ListRow icon="cash-outline" label="Earnings" value={value} onPress={() => router.push('/wallet/earnings')} />;
}

function CreatorRows({ wallet }: { wallet: Wallet }): ReactNode {
  const update = useUpdateCreatorSettings();
  const { subscriptionPriceCoins, giftsOn } = { ...wallet, ...(update.isPending && update.variables) };
  return (
    <>
      <SectionHeader title="Earn as a creator" />
      <EarningsRow wallet={wallet} />
      <ListRow
        icon="people-outline"
        label="Subscribers"
        value={subscriptionPriceCoins === null ? 'Off' : 'On'}
        onPress={() => router.push('/wallet/subscribers')}
      />
      <ListRow icon="trophy-outline" label="Creator fund" onPress={() => router.push('/wallet/fund')} />
      <SwitchRow
        icon="gift-outline"
        label="Receive gifts"
        description="You earn half of each gift’s coins."
        isOn={giftsOn}
        onChange={(isOn) => update.mutate({ giftsOn: isOn })}
      />
    </>
  );
}

function WalletContent({ wallet }: { wallet: Wallet }): ReactNode {
  const { requiredCoins } = useLocalSearchParams<{ requiredCoins?: string }>();
  const missingCoins = (Number(requiredCoins) || 0) - wallet.coinBalance;
  if (wallet.restriction) {
    return (
      <>
        <EmptyState {...RESTRICTION_NOTICES[wallet.restriction]} />
        {wallet.earnedCoins > 0 && <EarningsRow wallet={wallet} />}
      </>
    );
  }

  return (
    <>
      <BalanceCard label="Balance" coins={wallet.coinBalance}>
        {missingCoins > 0 && (
          <Text role="alert" color="coin">{`Not enough coins. You need ${formatCoinCount(missingCoins)} more.`}</Text>
        )}
        {wallet.debtCoins > 0 && (
          <Text variant="caption" color="textMuted">
            {`You owe ${formatCoins(wallet.debtCoins)} from a refunded purchase. Your next purchase covers that first.`}
          </Text>
        )}
      </BalanceCard>
      <CoinPacks wallet={wallet} missingCoins={missingCoins + wallet.debtCoins} />
      <UnpaidPurchases />
      <SectionHeader title="Your activity" />
      <ListRow icon="receipt-outline" label="History" onPress={() => router.push('/wallet/history')} />
      <ListRow icon="star-outline" label="Subscriptions" onPress={() => router.push('/wallet/subscriptions')} />
      <CreatorRows wallet={wallet} />
    </>
  );
}

export function WalletScreen(): ReactNode {
  const walletQuery = useWalletQuery();
  const refreshControl = useRefreshControl(useRefreshWallet());
  return (
    <Screen title="Wallet">
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <QueryView query={walletQuery}>{(wallet) => <WalletContent wallet={wallet} />}</QueryView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
