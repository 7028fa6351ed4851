import { type Insertable, type Selectable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import { insertIfAbsent } from '../../infra/database/insert-if-absent';
import type { GiftSends } from '../../infra/database/schema.generated';
import { isVisibleUser } from '../access/access.predicates';
import { selectUserSummary, type UserSummaryRow } from '../access/access.selections';

const TOP_SENDER_COUNT = 5;

/** Returns false when the id exists, after waiting for a concurrent transaction that inserts it. */
export function insertGiftSend({ db }: QueryContext, giftSend: Insertable<GiftSends>): Promise<boolean> {
  return insertIfAbsent(db.insertInto('giftSends').values(giftSend));
}

const selectGiftSend = defineQuery(({ db }, { id }: { id: string }) =>
  db.selectFrom('giftSends').selectAll().where('id', '=', id),
);

export async function findGiftSend(context: QueryContext, id: string): Promise<Selectable<GiftSends> | undefined> {
  const [giftSend] = await selectGiftSend(context, { id });
  return giftSend;
}

/** The users who spent the most coins in a stream, among those whom the viewer may see. */
export function listTopSenders(
  context: QueryContext,
  { viewerId, streamId }: { viewerId: string; streamId: string },
): Promise<{ user: UserSummaryRow; coins: number }[]> {
  const totals = context.db
    .selectFrom('giftSends')
    .select(['fromId', sql<number>`sum(coins)`.as('coins')])
    .where('streamId', '=', streamId)
    .groupBy('fromId');
  return context.db
    .selectFrom(totals.as('totals'))
    .select(['coins', selectUserSummary(viewerId, 'totals.fromId').as('user')])
    .where(isVisibleUser(context, viewerId, 'totals.fromId'))
    .orderBy('coins', 'desc')
    .orderBy('fromId')
    .limit(sql.lit(TOP_SENDER_COUNT))
    .execute();
}
