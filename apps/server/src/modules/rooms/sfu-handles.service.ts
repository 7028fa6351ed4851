/** Every SFU handle has a row. The transaction that deletes the row enqueues the job that closes the handle. */
import { ApiError } from '@short-video/contract/errors';
import pMap from 'p-map';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { enqueueJob } from '../../infra/jobs/job-queue';
import type { SfuClient } from '../../infra/sfu/sfu-client';
import { deleteSubscriptions, type SubscriptionKey } from './feed-subscriptions.repository';
import { deleteFeed, type FeedFilter, type FeedRow, lockFeeds } from './feeds.repository';

const CLOSE_CONCURRENCY = 32;

export function requireSfuClient({ sfuClient }: Context): SfuClient {
  if (!sfuClient) throw new ApiError('media_server_unavailable', 'JANUS_URL is not set');
  return sfuClient;
}

export async function closeSfuHandles(context: Context, { handles }: { handles: string[] }): Promise<void> {
  await pMap(handles, (handle) => requireSfuClient(context).closeHandle(handle), { concurrency: CLOSE_CONCURRENCY });
}

/** Runs the transaction that stores a new handle, and closes the handle if the transaction fails. */
export async function storeSfuHandle<Result>(
  context: Context,
  handle: string,
  insertRow: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  try {
    return await runTransaction(context, insertRow);
  } catch (error) {
    await requireSfuClient(context).closeHandle(handle);
    throw error;
  }
}

export async function closeSubscriptions(transaction: Context, filter: Partial<SubscriptionKey>): Promise<void> {
  const handles = await deleteSubscriptions(transaction, filter);
  if (handles.length > 0) await enqueueJob(transaction, 'closeSfuHandles', { handles });
}

/** Closes the feeds with their subscriptions. The caller passes the result to `emitFeedRemovals`. */
export async function closeFeeds(transaction: Context, filter: FeedFilter): Promise<FeedRow[]> {
  const feeds = await lockFeeds(transaction, filter);
  for (const feed of feeds) {
    await closeSubscriptions(transaction, { feedId: feed.id });
    await deleteFeed(transaction, feed.id);
    await enqueueJob(transaction, 'closeSfuHandles', { handles: [feed.sfuHandle] });
  }
  return feeds;
}
