import type { Size } from '@short-video/contract/edit-spec';
import { Stack, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { goBack } from '../../../ui/go-back';
import { IconButton } from '../../../ui/IconButton';
import { colors, spacing } from '../../../ui/theme';
import type { Draft } from '../../post/draft';
import { useDraft } from '../../post/DraftsProvider';
import { MissingDraft } from '../../post/MissingDraft';
import { fitSize, getFrameSize } from '../frame-size';
import { DrawingLayer } from '../overlay/DrawingLayer';
import { ItemLayer } from '../overlay/ItemLayer';
import type { StickerName } from '../overlay/stickers';
import { EditPlayer } from '../preview/EditPlayer';
import { RemixLabel } from '../remix/RemixLabel';
import { RemixSourceLoader } from '../remix/RemixSourceLoader';
import { SoundButton } from '../SoundButton';
import { Stage } from '../Stage';
import { StudioControls, ToolButton } from '../StudioControls';
import { BrushPanel, DEFAULT_BRUSH } from './BrushPanel';
import { EditorFooter } from './EditorFooter';
import { EffectPanel } from './EffectPanel';
import { FilterPanel } from './FilterPanel';
import { StickerPanel } from './StickerPanel';
import { TextEditor } from './TextEditor';
import { TrimPanel } from './TrimPanel';
import { useEditHistory } from './use-edit-history';
import { useItemEditing } from './use-item-editing';
import { VolumePanel } from './VolumePanel';

const PANELS = [
  { label: 'Stickers', icon: 'happy' },
  { label: 'Draw', icon: 'brush' },
  { label: 'Filters', icon: 'color-filter' },
  { label: 'Effects', icon: 'sparkles' },
  { label: 'Trim', icon: 'cut' },
  { label: 'Volume', icon: 'volume-high' },
] as const;

function DraftEditor({ draft }: { draft: Draft }): ReactNode {
  const { editState } = draft;
  const history = useEditHistory(draft);
  const { applyEdit } = history;
  const { openTextItem, ...itemActions } = useItemEditing(editState.items, applyEdit);
  const [panel, setPanel] = useState<(typeof PANELS)[number]['label']>();
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const [scrubTimeSec, setScrubTimeSec] = useState<number>();
  const isVisible = useIsScreenVisible();

  const [stageSize, setStageSize] = useState<Size>(useWindowDimensions());
  const frame = getFrameSize(draft);
  const viewSize = fitSize(frame, stageSize);

  function closeTool(): void {
    setPanel(undefined);
    itemActions.closeText();
  }

  function addSticker(sticker: StickerName): void {
    itemActions.addSticker(sticker);
    closeTool();
  }

  const isToolOpen = panel !== undefined || openTextItem !== undefined;
  usePreventRemove(isToolOpen, closeTool);

  const layerProps = { overlay: editState, frame, viewSize };
  const panelProps = { draft, applyEdit };
  return (
    <SafeAreaView style={styles.screen}>
      {/* The back swipe would compete with strokes and drags. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Stage
        testID="measured-stage"
        onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
        style={styles.stage}
      >
        <View style={viewSize}>
          {isVisible && <EditPlayer draft={draft} size={viewSize} stillTimeSec={scrubTimeSec} />}
          {panel === 'Draw' ? (
            <DrawingLayer {...layerProps} brush={brush} onChange={(strokes) => applyEdit({ strokes })} />
          ) : (
            <ItemLayer
              {...layerProps}
              hiddenItemId={openTextItem?.id}
              onChange={(items) => applyEdit({ items })}
              onPressItem={itemActions.openItem}
            />
          )}
        </View>
        {!isToolOpen && (
          <StudioControls
            left={<IconButton icon="chevron-back" label="Back" size={30} isOverVideo onPress={goBack} />}
            center={
              draft.remix ? (
                <RemixLabel remix={draft.remix} />
              ) : (
                <SoundButton sound={editState.sound} isSynced={false} onChange={(sound) => applyEdit({ sound })} />
              )
            }
          >
            <ToolButton icon="text" label="Text" onPress={itemActions.addText} />
            {PANELS.map(({ label, icon }) => (
              <ToolButton key={label} icon={icon} label={label} onPress={() => setPanel(label)} />
            ))}
          </StudioControls>
        )}
      </Stage>
      <View style={panel && styles.panel}>
        {panel === 'Stickers' && <StickerPanel onPick={addSticker} />}
        {panel === 'Draw' && <BrushPanel brush={brush} onChange={setBrush} />}
        {panel === 'Filters' && <FilterPanel {...panelProps} />}
        {panel === 'Effects' && <EffectPanel {...panelProps} />}
        {panel === 'Trim' && <TrimPanel {...panelProps} onScrub={setScrubTimeSec} />}
        {panel === 'Volume' && <VolumePanel {...panelProps} />}
      </View>
      <EditorFooter draft={draft} history={history} isPanelOpen={panel !== undefined} onClosePanel={closeTool} />
      {openTextItem && (
        <TextEditor
          item={openTextItem}
          viewScale={viewSize.width / frame.width}
          onChange={itemActions.changeText}
          onClose={closeTool}
        />
      )}
    </SafeAreaView>
  );
}

export function EditorScreen(): ReactNode {
  const draft = useDraft(useLocalSearchParams<{ draftId: string }>().draftId);
  if (!draft?.segments.length) return <MissingDraft />;
  return (
    <RemixSourceLoader remix={draft.remix}>
      <DraftEditor draft={draft} />
    </RemixSourceLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  stage: { alignItems: 'center', justifyContent: 'center' },
  panel: { paddingTop: spacing.sm },
});
