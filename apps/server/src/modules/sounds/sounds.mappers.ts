import type { Page } from '@short-video/contract/pagination';
import type { Sound } from '@short-video/contract/sounds';
import type { Context } from '../../context';
import { mapPage } from '../../infra/database/pagination';
import { getMediaUrl } from '../media/media-urls';
import { toUserSummary } from '../users/users.mappers';
import type { SoundRow } from './sounds.repository';

export function toSound(context: Context, row: SoundRow): Sound {
  return {
    id: row.id,
    title: row.title,
    ownerId: row.owner.id,
    owner: toUserSummary(context, row.owner),
    sourceVideoId: row.sourceVideoId,
    coverUrl: row.coverKey && getMediaUrl(context, row.coverKey, null),
    audioUrl: getMediaUrl(context, row.mediaKey, null),
    durationSec: row.durationSec,
    useCount: row.useCount,
  };
}

export function toSoundPage(context: Context, page: Page<SoundRow>): Page<Sound> {
  return mapPage(page, (row) => toSound(context, row));
}
