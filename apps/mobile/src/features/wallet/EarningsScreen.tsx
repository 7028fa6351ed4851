import { formatAmount } from '@short-video/contract/currency';
import type { Payout } from '@short-video/contract/payouts';
import type { Wallet } from '@short-video/contract/wallet';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Button } from '../../ui/Button';
import { formatAge } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BalanceCard } from './BalanceCard';
import { formatCoins, formatPayoutValue } from './format-coins';
import { StatementRow } from './StatementRow';
import { useWalletQuery, walletQueryKeys } from './wallet-queries';

const PAYOUT_STATUSES = {
  requested: { value: 'Requested', valueColor: 'textMuted' },
  paid: { value: 'Paid', valueColor: 'text' },
  rejected: { value: 'Rejected', valueColor: 'danger' },
} as const;

function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  return (
    <StatementRow
      picture={<Icon name="cash-outline" size={22} />}
      title={formatAmount(payout.amount, payout.currency)}
      subtitle={`${formatCoins(payout.coins)} · ${formatAge(payout.createdAt)}\n${payout.note}`.trim()}
      {...PAYOUT_STATUSES[payout.status]}
    />
  );
}

function EarningsHeader({ wallet }: { wallet: Wallet }): ReactNode {
  const { earnedCoins, payoutTerms } = wallet;
  return (
    <View>
      <BalanceCard label="Available earnings" coins={earnedCoins}>
        <Text color="textMuted">
          {`Worth ${formatPayoutValue(wallet, earnedCoins)}. Payouts start at ${formatCoins(payoutTerms.minCoins)}.`}
        </Text>
        <Button
          label="Request a payout"
          isDisabled={earnedCoins < payoutTerms.minCoins}
          onPress={() => router.push('/wallet/payout')}
          style={styles.button}
        />
      </BalanceCard>
      <SectionHeader title="Payouts" />
    </View>
  );
}

export function EarningsScreen(): ReactNode {
  const { api } = useDependencies();
  const walletQuery = useWalletQuery();
  const query = usePagedQuery({ queryKey: walletQueryKeys.payouts, fetchPage: api.listPayouts, staleTime: 0 });
  return (
    <Screen title="Earnings">
      <QueryView query={walletQuery}>
        {(wallet) => (
          <PagedList
            label="Payouts"
            query={query}
            header={<EarningsHeader wallet={wallet} />}
            onRefresh={walletQuery.refetch}
            getKey={(payout) => payout.id}
            renderItem={(payout) => <PayoutRow payout={payout} />}
            emptyState={{
              icon: 'cash-outline',
              title: 'No payouts yet',
              message: 'Gifts, subscribers and the creator fund add to your earnings.',
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
