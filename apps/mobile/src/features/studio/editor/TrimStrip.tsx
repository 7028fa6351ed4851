import type { Trim } from '@short-video/contract/edit-spec';
import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Text } from '../../../ui/Text';
import { colors, MIN_TARGET_SIZE, spacing } from '../../../ui/theme';
import type { TrimLimits } from '../timeline';
import { TrimHandle } from './TrimHandle';

const THUMBNAIL_COUNT = 8;
const STRIP_HEIGHT = 56;

export interface TrimStripProps {
  trim: Trim;
  limits: TrimLimits;
  renderThumbnail: (timeSec: number) => ReactNode;
  /** Gets the time under the handle during a drag, and undefined after it. */
  onScrub: (timeSec: number | undefined) => void;
  onChange: (trim: Trim) => void;
}

/** A row of thumbnails with a handle at each end of the selected range. */
export function TrimStrip({ trim, limits, renderThumbnail, onScrub, onChange }: TrimStripProps): ReactNode {
  const { timelineSec } = limits;
  const pointsPerSec = (useWindowDimensions().width - 2 * MIN_TARGET_SIZE) / timelineSec;
  const [draggedTrim, setDraggedTrim] = useState<Trim>();
  const shownTrim = draggedTrim ?? trim;

  const { startSec, endSec } = trim;
  const liveTrim = useSharedValue(trim);
  useEffect(() => liveTrim.set({ startSec, endSec }), [liveTrim, startSec, endSec]);
  const leadingStyle = useAnimatedStyle(() => ({ width: liveTrim.get().startSec * pointsPerSec }));
  const trailingStyle = useAnimatedStyle(() => ({ width: (timelineSec - liveTrim.get().endSec) * pointsPerSec }));

  const handleProps = {
    trim,
    liveTrim,
    pointsPerSec,
    limits,
    onDrag: (newTrim: Trim, edge: keyof Trim) => {
      setDraggedTrim(newTrim);
      onScrub(newTrim[edge]);
    },
    onChange: (newTrim: Trim) => {
      setDraggedTrim(undefined);
      onScrub(undefined);
      onChange(newTrim);
    },
  };

  return (
    <View style={styles.panel}>
      <View>
        <View style={styles.strip}>
          {Array.from({ length: THUMBNAIL_COUNT }, (_thumbnail, index) => (
            <Fragment key={index}>{renderThumbnail(((index + 0.5) * timelineSec) / THUMBNAIL_COUNT)}</Fragment>
          ))}
          <View style={styles.mask}>
            <Animated.View style={[styles.excluded, leadingStyle]} />
            <View style={styles.selection} />
            <Animated.View style={[styles.excluded, trailingStyle]} />
          </View>
        </View>
        <TrimHandle edge="startSec" {...handleProps} />
        <TrimHandle edge="endSec" {...handleProps} />
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        {`${(shownTrim.endSec - shownTrim.startSec).toFixed(1)}s selected`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.sm },
  strip: { height: STRIP_HEIGHT, flexDirection: 'row', marginHorizontal: MIN_TARGET_SIZE },
  mask: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  excluded: { backgroundColor: colors.scrim },
  selection: { flex: 1, borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent },
});
