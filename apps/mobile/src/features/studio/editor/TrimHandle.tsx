import type { Trim } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../ui/Icon';
import { colors, MIN_TARGET_SIZE, radii } from '../../../ui/theme';
import { moveTrimEdge, type TrimLimits } from '../timeline';

const ACCESSIBILITY_STEP_SEC = 0.5;
const GRIP_WIDTH = 16;

interface TrimHandleProps {
  edge: keyof Trim;
  /** The trim in the draft. `liveTrim` follows the finger. */
  trim: Trim;
  liveTrim: SharedValue<Trim>;
  limits: TrimLimits;
  pointsPerSec: number;
  onDrag: (trim: Trim, edge: keyof Trim) => void;
  onChange: (trim: Trim) => void;
}

/** Each handle lies outside the kept range, so that the two never overlap. */
export function TrimHandle({
  edge,
  trim,
  liveTrim,
  limits,
  pointsPerSec,
  onDrag,
  onChange,
}: TrimHandleProps): ReactNode {
  const isStart = edge === 'startSec';
  const moveEdgeBy = (offsetSec: number): Trim => {
    'worklet';
    return moveTrimEdge(trim, edge, trim[edge] + offsetSec, limits);
  };
  const gesture = usePanGesture({
    testID: `trim-${edge}`,
    minDistance: 0,
    onUpdate: ({ translationX }) => {
      liveTrim.set(moveEdgeBy(translationX / pointsPerSec));
      scheduleOnRN(onDrag, liveTrim.get(), edge);
    },
    onDeactivate: ({ translationX }) => scheduleOnRN(onChange, moveEdgeBy(translationX / pointsPerSec)),
  });
  const positionStyle = useAnimatedStyle(() => ({
    left: liveTrim.get()[edge] * pointsPerSec + (isStart ? 0 : MIN_TARGET_SIZE),
  }));

  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={isStart ? 'Trim start' : 'Trim end'}
          aria-valuetext={`${trim[edge].toFixed(1)} seconds`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(
              moveEdgeBy(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC),
            )
          }
          style={styles.target}
        >
          <View style={[styles.grip, isStart ? styles.startGrip : styles.endGrip]}>
            <Icon name={isStart ? 'chevron-back' : 'chevron-forward'} size={14} color="onAccent" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, bottom: 0, width: MIN_TARGET_SIZE },
  target: { flex: 1 },
  grip: { flex: 1, width: GRIP_WIDTH, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accent },
  startGrip: { alignSelf: 'flex-end', borderTopLeftRadius: radii.sm, borderBottomLeftRadius: radii.sm },
  endGrip: { borderTopRightRadius: radii.sm, borderBottomRightRadius: radii.sm },
});
