import type { Video } from '@short-video/contract/videos';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useExclusiveGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Icon } from '../../ui/Icon';
import { useVideoMenu } from '../video-overlay/use-video-menu';
import { useSetReaction } from '../videos/video-mutations';
import { HeartBurst } from './HeartBurst';

const DOUBLE_TAP_DELAY_MS = 240;
const MAX_TAP_DISTANCE = 24;

interface TapSurfaceProps {
  video: Video;
  isActive: boolean;
  isPaused: boolean;
  onTogglePause: () => void;
}

/** A tap pauses, a double tap likes, and a long press opens the video's menu. */
export function TapSurface({ video, isActive, isPaused, onTogglePause }: TapSurfaceProps): ReactNode {
  const setLiked = useSetReaction(video.id, 'like');
  const showVideoMenu = useVideoMenu(video);
  const [heart, setHeart] = useState<{ id: number; x: number; y: number }>();

  const doubleTap = useTapGesture({
    testID: isActive ? 'double-tap' : undefined,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    runOnJS: true,
    onActivate: ({ x, y }) => {
      setHeart((previousHeart) => ({ id: (previousHeart?.id ?? 0) + 1, x, y }));
      if (!video.isLiked) setLiked(true);
    },
  });
  const singleTap = useTapGesture({
    testID: isActive ? 'single-tap' : undefined,
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => onTogglePause(),
  });
  const longPress = useLongPressGesture({
    testID: isActive ? 'long-press' : undefined,
    runOnJS: true,
    onActivate: () => showVideoMenu(),
  });
  const gesture = useExclusiveGestures(doubleTap, longPress, singleTap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={isPaused ? 'Play video' : 'Pause video'}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTogglePause}
        style={styles.surface}
      >
        {isPaused && (
          <View style={styles.playIcon}>
            <Icon name="play" size={72} isOverVideo />
          </View>
        )}
        {heart && <HeartBurst key={heart.id} x={heart.x} y={heart.y} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playIcon: { opacity: 0.75 },
});
