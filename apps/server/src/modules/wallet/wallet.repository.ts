import { ApiError } from '@short-video/contract/errors';
import type { GiftId } from '@short-video/contract/gifts';
import type { PageQuery } from '@short-video/contract/pagination';
import type { WalletEntry } from '@short-video/contract/wallet';
import type { Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { fetchPage } from '../../infra/database/pagination';
import type { CreatorSettings } from '../../infra/database/schema.generated';
import { isVisibleUser, type ViewerId } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';

interface OwnerParams {
  viewerId: ViewerId;
  userId: string;
}

export type WalletOwner = Awaited<ReturnType<typeof requireWalletOwner>>;

const queryWalletOwner = defineQuery((context, { viewerId, userId }: OwnerParams) =>
  context.db
    .selectFrom('users')
    .innerJoin('wallets', 'wallets.userId', 'users.id')
    .innerJoin('creatorSettings', 'creatorSettings.userId', 'users.id')
    .select(['birthDate', 'countryCode', 'coinBalance', 'earnedCoins', 'debtCoins'])
    .select(['giftsOn', 'subscriptionPriceCoins', 'fundEnrolledAt'])
    .where('users.id', '=', userId)
    .where(isVisibleUser(context, viewerId, 'users.id')),
);

/** A user whom the viewer may see, with every column that the rules for coins read. */
export async function findWalletOwner(context: QueryContext, params: OwnerParams) {
  const [owner] = await queryWalletOwner(context, params);
  return owner;
}

export async function requireWalletOwner(context: QueryContext, params: OwnerParams) {
  const owner = await findWalletOwner(context, params);
  if (!owner) throw new ApiError('not_found', `userId=${params.userId} not found`);
  return owner;
}

export function getOwnWallet(context: QueryContext, viewerId: string): Promise<WalletOwner> {
  return requireWalletOwner(context, { viewerId: null, userId: viewerId });
}

/** Returns balances that no other transaction can change until this one ends. */
export function lockWallet({ db }: QueryContext, userId: string): Promise<{ coinBalance: number; debtCoins: number }> {
  return db
    .selectFrom('wallets')
    .select(['coinBalance', 'debtCoins'])
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Skips the properties of `changes` that are undefined. */
export async function updateStoredCreatorSettings(
  { db }: QueryContext,
  userId: string,
  changes: Updateable<CreatorSettings>,
): Promise<void> {
  // `userId` keeps the SET clause from being empty.
  await db
    .updateTable('creatorSettings')
    .set({ ...changes, userId })
    .where('userId', '=', userId)
    .execute();
}

export function fetchWalletEntries(context: QueryContext, viewerId: string, query: PageQuery) {
  const { db } = context;
  const entries = db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('ledgerTransfers as transfer', 'transfer.id', 'entry.transferId')
    .select((eb) => [
      'entry.id',
      'transfer.kind',
      'entry.account',
      'entry.coins',
      'entry.createdAt',
      eb
        .selectFrom('giftSends')
        .select('giftId')
        .whereRef('giftSends.id', '=', 'transfer.referenceId')
        .where('transfer.kind', '=', 'gift')
        .as('giftId'),
      eb
        .selectFrom('ledgerEntries as otherEntry')
        .innerJoin('wallets', 'wallets.id', 'otherEntry.walletId')
        .select(selectUserSummary(viewerId, 'wallets.userId').as('summary'))
        .where('transfer.kind', 'in', ['gift', 'subscription'])
        .whereRef('otherEntry.transferId', '=', 'transfer.id')
        .where('wallets.userId', '<>', viewerId)
        .where(isVisibleUser(context, viewerId, 'wallets.userId'))
        .as('counterparty'),
    ])
    .where('entry.walletId', '=', db.selectFrom('wallets').select('id').where('userId', '=', viewerId))
    .$narrowType<Pick<WalletEntry, 'kind' | 'account'> & { giftId: GiftId | null }>();
  return fetchPage(entries, query, { sortColumn: 'entry.createdAt', sortType: 'time', idColumn: 'entry.id' });
}
