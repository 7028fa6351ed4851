import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { StudioSlider } from '../studio/editor/PanelControls';
import { DraftFrame } from '../studio/preview/DraftFrame';
import { EditPlayer } from '../studio/preview/EditPlayer';
import { getTrim } from '../studio/timeline';
import type { Draft } from './draft';

const PREVIEW_SIZE = { width: 81, height: 144 };

export function CoverPicker({
  draft,
  onChange,
}: {
  draft: Draft;
  onChange: (coverTimeSec: number) => void;
}): ReactNode {
  const { coverTimeSec = 0 } = draft.editState;
  const { startSec, endSec } = getTrim(draft);
  const [shownTimeSec, setShownTimeSec] = useState(coverTimeSec);
  const isVisible = useIsScreenVisible();
  return (
    <View style={styles.picker}>
      <DraftFrame draft={draft} bounds={PREVIEW_SIZE}>
        {(size) => isVisible && <EditPlayer draft={draft} size={size} stillTimeSec={startSec + shownTimeSec} />}
      </DraftFrame>
      <View style={styles.controls}>
        <Text variant="label">Cover</Text>
        <Text variant="caption" color="textMuted">
          Slide to pick the frame people see first.
        </Text>
        <StudioSlider
          aria-label="Cover frame"
          value={coverTimeSec}
          maximumValue={endSec - startSec}
          onValueChange={setShownTimeSec}
          onSlidingComplete={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  controls: { flex: 1 },
});
