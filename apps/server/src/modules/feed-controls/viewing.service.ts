import type { ScreenTime } from '@short-video/contract/feed-controls';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { getAgeBand } from '../access/age';
import { getUser } from '../users/users.repository';
import { toVideoPage } from '../videos/videos.mappers';
import { fetchSeenVideos, findViewingSettings, upsertViewingSettings } from './viewing.repository';

const DEFAULT_REMINDER_MINUTES = { teen: 60, adult: 0 } as const;

export async function listWatchHistory(
  context: Context,
  { viewerId, query }: { viewerId: string; query: PageQuery },
): Promise<Page<Video>> {
  const since = (await findViewingSettings(context, viewerId))?.historyClearedAt ?? new Date(0);
  return toVideoPage(context, viewerId, await fetchSeenVideos(context, { viewerId, since, query }));
}

/** The rows of `video_views` stay, because they keep a view from counting twice in a day. */
export async function clearWatchHistory(context: Context, userId: string): Promise<void> {
  await upsertViewingSettings(context, userId, { historyClearedAt: context.clock.now() });
}

export async function getScreenTime(context: Context, userId: string): Promise<ScreenTime> {
  const [settings, user] = await Promise.all([findViewingSettings(context, userId), getUser(context, userId)]);
  const chosenMinutes = settings?.reminderMinutes as ScreenTime['reminderMinutes'] | null | undefined;
  return { reminderMinutes: chosenMinutes ?? DEFAULT_REMINDER_MINUTES[getAgeBand(context, user)] };
}
