import type { RemixType } from '@short-video/contract/edit-spec';
import type { Video } from '@short-video/contract/videos';
import type { IconName } from '../../../ui/Icon';

interface RemixOption {
  label: string;
  icon: IconName;
  /** The field of a video that allows this type. */
  setting: 'duetOn' | 'stitchOn';
}

export const REMIX_OPTIONS: Record<RemixType, RemixOption> = {
  duet: { label: 'Duet', icon: 'people-circle-outline', setting: 'duetOn' },
  stitch: { label: 'Stitch', icon: 'cut-outline', setting: 'stitchOn' },
};

export function canRemixVideo(video: Video, type: RemixType): boolean {
  return video.audience === 'everyone' && video[REMIX_OPTIONS[type].setting];
}

export function formatRemixCredit(type: RemixType, authorHandle: string): string {
  return `${REMIX_OPTIONS[type].label} with @${authorHandle}`;
}
