import { type AnyColumn, type Expression, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import type { DB } from '../../infra/database/schema.generated';
import { selectFromRemixSource } from '../access/access.predicates';

const FETCH_ROW_COUNT = 1000;

export type ExportedRow = Record<string, unknown>;

/** Reads `query` through a cursor, so that memory does not grow with the number of rows. */
export async function* iterateRows(transaction: QueryContext, query: Expression<unknown>): AsyncGenerator<ExportedRow> {
  await sql`declare exported_rows no scroll cursor for ${query}`.execute(transaction.db);
  for (;;) {
    const { rows } = await sql<ExportedRow>`fetch ${sql.lit(FETCH_ROW_COUNT)} from exported_rows`.execute(
      transaction.db,
    );
    yield* rows;
    if (rows.length < FETCH_ROW_COUNT) return;
  }
}

/**
 * The query of each file of an export. Columns are named one by one, so that a new column, which can hold a secret
 * or another user's data, is never exported by accident. A column whose name ends with `Key` adds its file.
 */
export function createExportQueries(context: QueryContext, userId: string): Record<string, Expression<unknown>> {
  const { db } = context;

  /** `otherUserColumn` adds the handle of the user that it refers to. */
  function selectOwnRows<Table extends keyof DB>(
    table: Table,
    ownerColumn: AnyColumn<DB, Table>,
    columns: AnyColumn<DB, Table>[],
    otherUserColumn?: AnyColumn<DB, Table>,
  ): Expression<unknown> {
    const selections = columns.map((column) => sql.ref(column));
    if (otherUserColumn) selections.push(sql`(select handle from users where users.id = ${sql.ref(otherUserColumn)})`);
    return sql`select ${sql.join(selections)} from ${sql.table(table)} where ${sql.ref(ownerColumn)} = ${userId}`;
  }

  const isSourceVisible = selectFromRemixSource(context, userId, { table: 'videos', selection: sql`true` });
  const videos = db
    .selectFrom('videos')
    .select(['id', 'caption', 'audience', 'latitude', 'longitude', 'mediaKey', 'coverKey', 'createdAt', 'removedAt'])
    .select(sql<boolean>`remix_type is not null and ${isSourceVisible} is null`.as('isSourceUnavailable'))
    .where('authorId', '=', userId);

  const messages = db
    .selectFrom('conversationMembers as member')
    .innerJoin('users as peer', 'peer.id', 'member.peerId')
    .innerJoin('messages', 'messages.conversationId', 'member.conversationId')
    .select(['peer.handle', 'sequence', 'type', 'body', 'videoId', 'messages.createdAt'])
    .where('member.userId', '=', userId)
    .where('unsentAt', 'is', null)
    .orderBy('peer.handle')
    .orderBy('sequence');

  return {
    profile: selectOwnRows('users', 'id', ['id', 'handle', 'name', 'bio', 'photoKey', 'links', 'role', 'verified']),
    account: selectOwnRows('users', 'id', ['email', 'birthDate', 'countryCode', 'createdAt']),
    privacy: selectOwnRows('users', 'id', [
      'postDefault',
      'followingVisibility',
      'messagePermission',
      'followerApproval',
    ]),
    devices: selectOwnRows('sessions', 'userId', ['deviceName', 'createdAt']),
    'disabled-notifications': selectOwnRows('disabledNotificationTypes', 'userId', ['type']),
    following: selectOwnRows('follows', 'followerId', ['createdAt'], 'followeeId'),
    followers: selectOwnRows('follows', 'followeeId', ['createdAt'], 'followerId'),
    'follow-requests': selectOwnRows('followRequests', 'followerId', ['createdAt'], 'followeeId'),
    blocks: selectOwnRows('blocks', 'blockerId', ['createdAt'], 'blockedId'),

    videos,
    stories: selectOwnRows('stories', 'authorId', ['mediaKey', 'viewCount', 'createdAt', 'removedAt']),
    sounds: selectOwnRows('sounds', 'ownerId', ['title', 'sourceVideoId', 'mediaKey', 'createdAt', 'removedAt']),
    comments: selectOwnRows('comments', 'authorId', ['id', 'videoId', 'parentId', 'text', 'createdAt', 'removedAt']),
    'comment-likes': selectOwnRows('commentLikes', 'userId', ['commentId']),
    likes: selectOwnRows('likes', 'userId', ['videoId', 'createdAt']),
    saves: selectOwnRows('saves', 'userId', ['videoId', 'createdAt']),
    shares: selectOwnRows('shares', 'userId', ['videoId', 'createdAt']),
    'watch-history': selectOwnRows('videoViews', 'userId', ['videoId', 'seenAt', 'viewCount']),
    interests: selectOwnRows('userInterests', 'userId', ['topic', 'weight']),
    'dismissed-videos': selectOwnRows('dismissedVideos', 'userId', ['videoId']),
    'muted-terms': selectOwnRows('mutedTerms', 'userId', ['term']),
    'viewing-settings': selectOwnRows('viewingSettings', 'userId', ['historyClearedAt', 'reminderMinutes']),
    'story-views': selectOwnRows('storyViews', 'viewerId', ['storyId', 'createdAt']),
    'daily-stats': selectOwnRows('dailyStats', 'userId', ['date', 'views', 'likes', 'followersGained']),
    'daily-video-stats': selectOwnRows('dailyVideoStats', 'authorId', ['videoId', 'date', 'views', 'completionSum']),

    'sent-messages': messages.select(['mediaKey', 'removedAt']).where('senderId', '=', userId),
    'received-messages': messages
      .where('recipientId', '=', userId)
      .where('removedAt', 'is', null)
      .whereRef('sequence', '>', 'member.deletedSequence'),
    'outgoing-calls': selectOwnRows('calls', 'callerId', ['kind', 'status', 'createdAt', 'endedAt'], 'calleeId'),
    'incoming-calls': selectOwnRows('calls', 'calleeId', ['kind', 'status', 'createdAt', 'endedAt'], 'callerId'),
    'live-streams': selectOwnRows('liveStreams', 'hostId', ['id', 'title', 'coinsEarned', 'startedAt', 'endedAt']),
    'live-comments': selectOwnRows('liveComments', 'authorId', ['streamId', 'text', 'createdAt']),
    'live-views': selectOwnRows('liveViewers', 'userId', ['streamId']),

    wallet: selectOwnRows('wallets', 'userId', ['coinBalance', 'earnedCoins', 'debtCoins']),
    'creator-settings': selectOwnRows('creatorSettings', 'userId', [
      'giftsOn',
      'subscriptionPriceCoins',
      'fundEnrolledAt',
    ]),
    purchases: selectOwnRows('coinPurchases', 'userId', ['packCoins', 'amount', 'currency', 'status', 'createdAt']),
    payouts: selectOwnRows('payouts', 'userId', ['coins', 'amount', 'currency', 'payeeDetails', 'status', 'createdAt']),
    'sent-gifts': selectOwnRows('giftSends', 'fromId', ['giftId', 'coins', 'createdAt'], 'toId'),
    'received-gifts': selectOwnRows('giftSends', 'toId', ['giftId', 'coins', 'createdAt'], 'fromId'),
    subscriptions: selectOwnRows('subscriptions', 'subscriberId', ['status', 'priceCoins', 'renewsAt'], 'creatorId'),
    listings: selectOwnRows('listings', 'sellerId', ['title', 'priceText', 'externalUrl', 'imageKey', 'removedAt']),

    'badge-requests': selectOwnRows('badgeRequests', 'userId', ['reason', 'status', 'createdAt']),
    reports: selectOwnRows('reports', 'reporterId', ['targetType', 'targetId', 'reason', 'note', 'createdAt']),
    notices: db
      .selectFrom('notices')
      .leftJoin('appeals', 'appeals.noticeId', 'notices.id')
      .select(['type', 'reason', 'note', 'notices.createdAt', 'text as appealText', 'response as appealResponse'])
      .where('userId', '=', userId)
      .where('appealToken', 'is not', null),
  };
}
