import { DEFAULT_VOLUMES, type Volumes } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { Text } from '../../../ui/Text';
import { type PanelProps, PercentRow } from './PanelControls';

export function VolumePanel({ draft, applyEdit }: PanelProps): ReactNode {
  const { remix } = draft;
  const { sound, volumes = DEFAULT_VOLUMES } = draft.editState;
  const setVolume = (name: keyof Volumes, volume: number): void =>
    applyEdit({ volumes: { ...volumes, [name]: volume } }, name);
  return (
    <>
      <PercentRow
        label={remix ? 'Yours' : 'Original'}
        value={volumes.original}
        onChange={(volume) => setVolume('original', volume)}
      />
      {sound || remix ? (
        <PercentRow
          label={remix ? 'Theirs' : 'Music'}
          value={volumes.music}
          onChange={(volume) => setVolume('music', volume)}
        />
      ) : (
        <Text variant="caption" color="textMuted" isCentered>
          Add a sound to mix in music.
        </Text>
      )}
    </>
  );
}
