import { ApiError } from '@short-video/contract/errors';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import type { Videos } from '../../infra/database/schema.generated';
import { isVisibleVideo, type ViewerId } from '../access/access.predicates';
import { selectVideos, type VideoRow } from '../access/access.selections';

export type StoredVideo = Selectable<Videos>;

export interface VideoParams {
  viewerId: string;
  videoId: string;
}

function createNotFoundError(videoId: string): ApiError {
  return new ApiError('not_found', `videoId=${videoId} not found`);
}

export async function insertVideo({ db }: QueryContext, video: Insertable<Videos>): Promise<void> {
  await db.insertInto('videos').values(video).execute();
}

/** Applies no access check. Inside a transaction, it locks the row. */
export function findStoredVideo({ db }: QueryContext, videoId: string): Promise<StoredVideo | undefined> {
  return db.selectFrom('videos').selectAll().where('id', '=', videoId).forNoKeyUpdate().executeTakeFirst();
}

export async function requireOwnVideo(context: QueryContext, { viewerId, videoId }: VideoParams): Promise<StoredVideo> {
  const video = await findStoredVideo(context, videoId);
  if (video?.authorId !== viewerId) throw createNotFoundError(videoId);
  return video;
}

const selectVideoRow = defineQuery((context, { viewerId, videoId }: { viewerId: ViewerId; videoId: string }) =>
  selectVideos(context, viewerId)
    .where('videos.id', '=', videoId)
    .where((eb) => eb('videos.authorId', '=', viewerId).or(isVisibleVideo(context, viewerId))),
);

/** The author gets the video in every status. */
export async function requireVideoRow(
  context: QueryContext,
  params: { viewerId: ViewerId; videoId: string },
): Promise<VideoRow> {
  const [row] = await selectVideoRow(context, params);
  if (!row) throw createNotFoundError(params.videoId);
  return row;
}

/** Skips the properties of `changes` that are undefined. */
export async function updateStoredVideo({ db }: QueryContext, id: string, changes: Updateable<Videos>): Promise<void> {
  // `id` keeps the SET clause from being empty.
  await db
    .updateTable('videos')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

export async function deleteStoredVideo({ db }: QueryContext, id: string): Promise<void> {
  await db.deleteFrom('videos').where('id', '=', id).execute();
}
