import { formatAmount } from '@short-video/contract/currency';
import type { CoinPurchase } from '@short-video/contract/wallet';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { formatAge } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { SectionHeader } from '../../ui/ListRow';
import { formatCoins } from './format-coins';
import { StatementRow } from './StatementRow';
import { walletQueryKeys } from './wallet-queries';

const PURCHASE_COUNT = 5;
/** An abandoned checkout stays pending forever. */
const MAX_AGE_DAYS = 3;

function isRecentAndUnpaid({ status, createdAt }: CoinPurchase): boolean {
  return (status === 'pending' || status === 'failed') && dayjs().diff(createdAt, 'day') < MAX_AGE_DAYS;
}

/** The latest purchases that have no entry in the history. */
export function UnpaidPurchases(): ReactNode {
  const { api } = useDependencies();
  const { data: purchases = [] } = useQuery({
    queryKey: walletQueryKeys.purchases,
    queryFn: () => api.listCoinPurchases({ limit: PURCHASE_COUNT }),
    select: (page) => page.items.filter(isRecentAndUnpaid),
    staleTime: 0,
  });
  if (purchases.length === 0) return null;

  return (
    <>
      <SectionHeader title="Recent purchases" />
      {purchases.map(({ id, status, packCoins, amount, currency, createdAt }) => (
        <StatementRow
          key={id}
          picture={<Icon name={status === 'pending' ? 'time-outline' : 'close'} size={22} color="textMuted" />}
          title={formatCoins(packCoins)}
          subtitle={`${formatAmount(amount, currency)} · ${formatAge(createdAt)}`}
          value={status === 'pending' ? 'Processing' : 'Failed'}
          valueColor={status === 'pending' ? 'textMuted' : 'danger'}
        />
      ))}
    </>
  );
}
