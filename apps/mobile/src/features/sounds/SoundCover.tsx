import type { Sound } from '@short-video/contract/sounds';
import type { ReactNode } from 'react';
import { CoverThumbnail } from '../discover/CoverThumbnail';

interface SoundCoverProps {
  sound: Sound;
  size?: number;
  /** Undefined where the cover is not a preview button. */
  isPlaying?: boolean;
}

export function SoundCover({ sound, size, isPlaying }: SoundCoverProps): ReactNode {
  const previewIcon = isPlaying ? 'pause' : 'play';
  const icon = isPlaying === undefined ? 'musical-notes' : previewIcon;
  return <CoverThumbnail url={sound.coverUrl ?? sound.owner.photoUrl} size={size} symbol={icon} />;
}
