import { DEFAULT_VOLUMES, getPictureSize, type Size } from '@short-video/contract/edit-spec';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../post/draft';
import { fitSize } from '../frame-size';
import { RemixSourceView } from '../remix/RemixSourceView';
import { findClipAt, getSoundStartSec, getTrim, listClips } from '../timeline';
import { useSoundPlayback } from '../use-sound-playback';
import { ClipView } from './ClipView';
import { EffectView } from './EffectView';
import { FilteredView } from './FilteredView';

/** Stands for the source of a stitch in the list of clips. */
const STITCH_SOURCE = null;

interface EditPlayerProps {
  draft: Draft;
  size: Size;
  /** Shows the frame at this time of the joined timeline instead of playing. */
  stillTimeSec?: number;
}

/** Loops the trimmed segments with their speeds, filter, effect, Sound and volumes, and the source of a remix. */
export function EditPlayer({ draft, size, stillTimeSec }: EditPlayerProps): ReactNode {
  const { remix } = draft;
  const { filter, effect, sound, volumes = DEFAULT_VOLUMES } = draft.editState;
  const isPlaying = stillTimeSec === undefined;
  const [playedClipCount, setPlayedClipCount] = useState(0);
  if (!isPlaying && playedClipCount > 0) setPlayedClipCount(0);

  const trim = getTrim(draft);
  const ownClips = listClips(draft.segments, trim);
  const clips = remix?.type === 'stitch' ? [STITCH_SOURCE, ...ownClips] : ownClips;
  const activeClip = isPlaying ? clips[playedClipCount % clips.length] : findClipAt(draft.segments, stillTimeSec);
  // The next clip waits at its first frame, hidden, so that it starts without a gap.
  const nextClip = isPlaying && clips.length > 1 ? clips[(playedClipCount + 1) % clips.length] : undefined;
  const outputStartSec = isPlaying ? (activeClip?.outputStartSec ?? 0) : stillTimeSec - trim.startSec;
  const restartKey = `${playedClipCount} ${isPlaying} ${sound?.id}`;

  useSoundPlayback({
    sound,
    isPlaying,
    restartKey,
    startSec: getSoundStartSec(draft) + Math.max(0, outputStartSec),
    volume: volumes.music,
    playbackRate: 1,
  });

  const pictureSize = getPictureSize(size, remix?.type);
  const playNextClip = (): void => setPlayedClipCount(playedClipCount + 1);
  return (
    <View style={styles.frame}>
      {remix?.type === 'duet' && (
        <View style={pictureSize}>
          <RemixSourceView
            remix={remix}
            startSec={trim.startSec + outputStartSec}
            isPlaying={isPlaying}
            volume={volumes.music}
            restartKey={restartKey}
          />
        </View>
      )}
      {remix?.type === 'stitch' && (
        <View style={[styles.clip, activeClip !== STITCH_SOURCE && styles.hidden]}>
          <RemixSourceView
            remix={remix}
            isPlaying={activeClip === STITCH_SOURCE}
            volume={volumes.music}
            restartKey={restartKey}
            onEnd={playNextClip}
          />
        </View>
      )}
      <View style={[pictureSize, activeClip === STITCH_SOURCE && styles.hidden]}>
        <EffectView
          effect={effect}
          size={pictureSize}
          isPlaying={isPlaying}
          startSec={outputStartSec}
          restartKey={restartKey}
        >
          {draft.segments.map((segment) => {
            const clip = [activeClip, nextClip].find((candidate) => candidate?.segment === segment);
            if (!clip) return null;
            const isActive = clip === activeClip;
            return (
              <View key={segment.uploadId} style={[styles.clip, !isActive && styles.hidden]}>
                <FilteredView filter={filter} style={fitSize(segment, pictureSize)}>
                  <ClipView
                    clip={clip}
                    isPlaying={isPlaying && isActive}
                    volume={volumes.original}
                    restartKey={restartKey}
                    onEnd={playNextClip}
                  />
                </FilteredView>
              </View>
            );
          })}
        </EffectView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, flexDirection: 'row', pointerEvents: 'none' },
  clip: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
});
