import type { Size } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../ui/theme';
import type { Draft } from '../../post/draft';
import { isOverlayEmpty } from '../edit-state';
import { fitSize, getFrameSize } from '../frame-size';
import { OverlayCanvas } from '../overlay/OverlayCanvas';
import { useDrawnItems } from '../overlay/use-drawn-items';

interface DraftFrameProps {
  draft: Draft;
  bounds: Size;
  /** Renders the picture under the overlay. */
  children: (viewSize: Size) => ReactNode;
}

/** A small, read-only view of a draft with its text, stickers and drawing. */
export function DraftFrame({ draft, bounds, children }: DraftFrameProps): ReactNode {
  const { editState } = draft;
  const frame = getFrameSize(draft);
  const viewSize = fitSize(frame, bounds);
  const drawnItems = useDrawnItems(editState.items);
  return (
    <View style={[styles.bounds, bounds]}>
      <View style={viewSize}>
        {children(viewSize)}
        {!isOverlayEmpty(editState) && (
          <OverlayCanvas frame={frame} viewSize={viewSize} strokes={editState.strokes} drawnItems={drawnItems} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});
