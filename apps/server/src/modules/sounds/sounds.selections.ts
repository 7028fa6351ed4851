import type { Sound } from '@short-video/contract/sounds';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { isVisibleUser, isVisibleVideo, type ViewerId } from '../access/access.predicates';

/** The title of a video's Sound is this text, a hyphen and the current name of its owner. */
export const VIDEO_SOUND_TITLE = 'Original sound';

/**
 * The viewer may use the row of `sounds`. A video's Sound is withdrawn for as long as the video is not public,
 * so no change of audience, moderation or account status has to update it.
 */
export function isVisibleSound(context: QueryContext, viewerId: ViewerId): RawBuilder<boolean> {
  return sql`(
    sounds.removed_at is null
    and ${isVisibleUser(context, viewerId, 'sounds.ownerId')}
    and (sounds.source_video_id is null or (
      select ${isVisibleVideo(context, null, 'source')} from videos source where source.id = sounds.source_video_id
    ))
  )`;
}

export function selectSoundTitle(): RawBuilder<string> {
  return sql`coalesce(
    sounds.title,
    (select ${sql.lit(VIDEO_SOUND_TITLE)} || ' - ' || owner.name from users owner where owner.id = sounds.owner_id)
  )`;
}

/** A JSON column that is null unless the viewer may use the Sound. */
export function selectSoundSummary(
  context: QueryContext,
  viewerId: ViewerId,
  soundIdColumn: string,
): RawBuilder<Pick<Sound, 'id' | 'title'> | null> {
  return sql`(
    select json_build_object('id', sounds.id, 'title', ${selectSoundTitle()})
    from sounds where sounds.id = ${sql.ref(soundIdColumn)} and ${isVisibleSound(context, viewerId)}
  )`;
}
