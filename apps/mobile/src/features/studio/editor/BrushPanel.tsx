import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { spacing } from '../../../ui/theme';
import type { Brush } from '../edit-state';
import { ColorPicker, PALETTE, SliderRow } from './PanelControls';

export const DEFAULT_BRUSH: Brush = { color: PALETTE.White, widthPx: 14, isEraser: false };
const MIN_WIDTH_PX = 4;
const MAX_WIDTH_PX = 80;

export function BrushPanel({ brush, onChange }: { brush: Brush; onChange: (brush: Brush) => void }): ReactNode {
  const { isEraser } = brush;
  return (
    <>
      <SliderRow
        label="Width"
        value={brush.widthPx}
        minimumValue={MIN_WIDTH_PX}
        maximumValue={MAX_WIDTH_PX}
        onValueChange={(widthPx) => onChange({ ...brush, widthPx })}
      />
      <View style={styles.row}>
        <Chip label="Eraser" isSelected={isEraser} onPress={() => onChange({ ...brush, isEraser: !isEraser })} />
        <ColorPicker
          color={isEraser ? undefined : brush.color}
          onChange={(color) => onChange({ ...brush, color, isEraser: false })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingLeft: spacing.lg } });
