import { DUET_FRAME_SIZE, getTimelineDurationSec } from '@short-video/contract/edit-spec';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { colors } from '../../../ui/theme';
import type { DraftRemix, DraftSegment } from '../../post/draft';
import type { Recorder } from '../camera/recorder';
import { CONTROLS_HEIGHT } from '../camera/Viewfinder';
import { RemixSourceView } from './RemixSourceView';

interface DuetViewfinderProps extends PropsWithChildren {
  recorder: Recorder;
  remix: DraftRemix;
  segments: DraftSegment[];
}

/**
 * The source beside `children`, the camera's picture. The source continues where the last segment ended, at the
 * inverse of the speed factor, so that a performance matches it in the rendered video.
 */
export function DuetViewfinder({ recorder, remix, segments, children }: DuetViewfinderProps): ReactNode {
  const { phase, speedFactor } = useSnapshot(recorder.state);
  const isVisible = useIsScreenVisible();
  return (
    <View style={styles.stage}>
      <View style={styles.frame}>
        <View style={styles.picture}>
          {isVisible && (
            <RemixSourceView
              remix={remix}
              startSec={getTimelineDurationSec(segments)}
              playbackRate={1 / speedFactor}
              isPlaying={phase === 'recording'}
              // Also rewinds after a recording that could not be saved.
              restartKey={phase === 'idle'}
            />
          )}
        </View>
        <View style={styles.picture}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingBottom: CONTROLS_HEIGHT,
    backgroundColor: colors.background,
  },
  frame: { width: '100%', aspectRatio: DUET_FRAME_SIZE.width / DUET_FRAME_SIZE.height, flexDirection: 'row' },
  picture: { flex: 1, overflow: 'hidden' },
});
