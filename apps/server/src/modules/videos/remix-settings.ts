import { ApiError } from '@short-video/contract/errors';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { assertAdult, getAgeBand } from '../access/age';

type RemixSettings = Pick<Video, 'duetOn' | 'stitchOn'>;

interface RemixSettingsParams {
  author: { birthDate: string };
  isRemix: boolean;
  settings: Partial<RemixSettings>;
}

/** Neither a teen's video nor a remix can be the source of a remix. */
export function assertAllowedRemixSettings(context: Context, { author, isRemix, settings }: RemixSettingsParams): void {
  if (!settings.duetOn && !settings.stitchOn) return;
  const setting = settings.duetOn ? 'duetOn=true' : 'stitchOn=true';
  assertAdult(context, author, setting);
  if (isRemix) throw new ApiError('remix_unavailable', `${setting} requires a video without editSpec.remix`);
}

/** The settings of a new video. Each defaults to true where it is allowed. */
export function resolveRemixSettings(context: Context, params: RemixSettingsParams): RemixSettings {
  assertAllowedRemixSettings(context, params);
  const isAllowed = !params.isRemix && getAgeBand(context, params.author) === 'adult';
  const { duetOn = isAllowed, stitchOn = isAllowed } = params.settings;
  return { duetOn, stitchOn };
}
