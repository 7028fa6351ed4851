import type { WalletEntry } from '@short-video/contract/wallet';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { formatAge } from '../../ui/format';
import { Icon, type IconName } from '../../ui/Icon';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { GiftArt } from '../gifts/GiftArt';
import { formatCoinCount } from './format-coins';
import { StatementRow } from './StatementRow';
import { walletQueryKeys } from './wallet-queries';

const ENTRY_KINDS: Record<WalletEntry['kind'], { title: string; icon: IconName }> = {
  purchase: { title: 'Coin purchase', icon: 'card-outline' },
  refund: { title: 'Purchase refunded', icon: 'arrow-undo-outline' },
  gift: { title: 'Gift', icon: 'gift-outline' },
  subscription: { title: 'Subscription', icon: 'star-outline' },
  fund: { title: 'Creator fund', icon: 'trophy-outline' },
  payout_request: { title: 'Payout requested', icon: 'cash-outline' },
  payout_rejection: { title: 'Payout returned', icon: 'arrow-undo-outline' },
};

const ACCOUNT_NAMES: Record<WalletEntry['account'], string> = {
  coins: 'Balance',
  earnings: 'Earnings',
  debt: 'Coins owed',
};

function EntryRow({ entry }: { entry: WalletEntry }): ReactNode {
  const { title, icon } = ENTRY_KINDS[entry.kind];
  const isCredit = entry.coins > 0;
  return (
    <StatementRow
      picture={entry.giftId ? <GiftArt giftId={entry.giftId} size={30} /> : <Icon name={icon} size={22} />}
      title={entry.counterparty ? `${title} ${isCredit ? 'from' : 'to'} ${entry.counterparty.name}` : title}
      subtitle={`${ACCOUNT_NAMES[entry.account]} · ${formatAge(entry.createdAt)}`}
      value={`${isCredit ? '+' : '−'}${formatCoinCount(Math.abs(entry.coins))}`}
      valueColor={isCredit ? 'coin' : 'text'}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { api } = useDependencies();
  const query = usePagedQuery({ queryKey: walletQueryKeys.entries, fetchPage: api.listWalletEntries, staleTime: 0 });
  return (
    <Screen title="History">
      <PagedList
        label="Coin history"
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={{
          icon: 'receipt-outline',
          title: 'Nothing here yet',
          message: 'Coins that you buy, spend and earn will show up here.',
        }}
      />
    </Screen>
  );
}
