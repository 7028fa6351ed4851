import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type InferResult, type Insertable, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { Sounds } from '../../infra/database/schema.generated';
import type { ViewerId } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';
import { isVisibleSound, selectSoundTitle } from './sounds.selections';

export interface SoundParams<Viewer extends ViewerId = string> {
  viewerId: Viewer;
  soundId: string;
}

/** The start of every query that lists Sounds, with the columns for `toSound`. */
export function selectVisibleSounds(context: QueryContext, viewerId: ViewerId) {
  return context.db
    .selectFrom('sounds')
    .leftJoin('videos', 'videos.id', 'sounds.sourceVideoId')
    .select([
      'sounds.id',
      'sounds.sourceVideoId',
      'sounds.durationSec',
      'sounds.useCount',
      'videos.coverKey',
      sql<string>`coalesce(sounds.media_key, videos.media_key)`.as('mediaKey'),
      selectSoundTitle().as('title'),
      selectUserSummary(viewerId, 'sounds.ownerId').as('owner'),
    ])
    .where(isVisibleSound(context, viewerId));
}

export type SoundRow = InferResult<ReturnType<typeof selectVisibleSounds>>[number];

function createNotFoundError(soundId: string): ApiError {
  return new ApiError('not_found', `soundId=${soundId} not found`);
}

export function requireVisibleSound(
  context: QueryContext,
  { viewerId, soundId }: SoundParams<ViewerId>,
): Promise<SoundRow> {
  return selectVisibleSounds(context, viewerId)
    .where('sounds.id', '=', soundId)
    .executeTakeFirstOrThrow(() => createNotFoundError(soundId));
}

/** For a `soundId` in a request body. `mediaKey` is an MP4 file with one AAC stream, and possibly a video stream. */
export function requireUsableSound(context: QueryContext, { viewerId, soundId }: SoundParams): Promise<SoundRow> {
  return selectVisibleSounds(context, viewerId)
    .where('sounds.id', '=', soundId)
    .executeTakeFirstOrThrow(
      () => new ApiError('sound_unavailable', `soundId=${soundId} does not exist or has been withdrawn`),
    );
}

/**
 * Makes the original audio of a public video a Sound, once. Call it before `syncVideoTopics`, in the transaction
 * that publishes the video or changes its audience.
 */
export async function syncVideoSound({ db, clock }: QueryContext, videoId: string): Promise<void> {
  await sql`
    with new_sound as (
      insert into sounds (owner_id, source_video_id, duration_sec, created_at)
      select author_id, id, duration_sec, ${clock.now()} from videos
      where id = ${videoId} and status = 'published' and audience = 'everyone' and has_original_audio and sound_id is null
      returning id
    )
    update videos set sound_id = new_sound.id from new_sound where videos.id = ${videoId}`.execute(db);
}

/** The foreign key clears `videos.sound_id`. */
export async function deleteVideoSound({ db }: QueryContext, videoId: string): Promise<void> {
  await db.deleteFrom('sounds').where('sourceVideoId', '=', videoId).execute();
}

export async function insertSound({ db }: QueryContext, sound: Insertable<Sounds>): Promise<void> {
  await db.insertInto('sounds').values(sound).execute();
}

export function fetchOwnTracks(
  context: QueryContext,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<SoundRow>> {
  const tracks = selectVisibleSounds(context, viewerId)
    .where('sounds.ownerId', '=', viewerId)
    .where('sounds.sourceVideoId', 'is', null);
  return fetchPage(tracks, query, { sortColumn: 'sounds.createdAt', sortType: 'time', idColumn: 'sounds.id' });
}

export async function deleteOwnTrack({ db }: QueryContext, { viewerId, soundId }: SoundParams): Promise<void> {
  await db
    .deleteFrom('sounds')
    .where('id', '=', soundId)
    .where('ownerId', '=', viewerId)
    .where('sourceVideoId', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(soundId));
}

export function markSoundRemoved(
  { db, clock }: QueryContext,
  soundId: string,
): Promise<{ ownerId: string; title: string }> {
  return db
    .updateTable('sounds')
    .set({ removedAt: clock.now() })
    .where('id', '=', soundId)
    .where('removedAt', 'is', null)
    .returning(['ownerId', selectSoundTitle().as('title')])
    .executeTakeFirstOrThrow(() => createNotFoundError(soundId));
}
