import type { Sound } from '@short-video/contract/sounds';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatDuration, formatQuantity } from '../../ui/format';
import { ItemRow } from '../../ui/ItemRow';
import { SoundCover } from './SoundCover';

interface SoundRowProps {
  sound: Sound;
  /** With it, a press toggles the preview instead of opening the Sound page. */
  preview?: { isPlaying: boolean; onToggle: () => void };
  accessory?: ReactNode;
}

export function SoundRow({ sound, preview, accessory }: SoundRowProps): ReactNode {
  const details = [
    formatDuration(sound.durationSec),
    formatQuantity(sound.useCount, 'video'),
    `@${sound.owner.handle}`,
  ];
  const previewLabel = preview?.isPlaying ? 'Stop' : 'Play';
  return (
    <ItemRow
      accessibilityLabel={`${preview ? previewLabel : 'Sound'}: ${sound.title}`}
      title={sound.title}
      subtitle={details.join(' · ')}
      picture={<SoundCover sound={sound} isPlaying={preview?.isPlaying} />}
      accessory={accessory}
      onPress={preview?.onToggle ?? (() => router.push(`/sounds/${sound.id}`))}
    />
  );
}
