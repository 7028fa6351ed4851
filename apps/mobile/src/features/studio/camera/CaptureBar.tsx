import { MAX_SEGMENT_COUNT } from '@short-video/contract/edit-spec';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { confirmAction } from '../../../ui/confirm-action';
import { IconButton } from '../../../ui/IconButton';
import { colors, radii, spacing } from '../../../ui/theme';
import type { Draft } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';
import { showSaveError } from '../../post/show-save-error';
import { openEditor } from '../open-editor';
import { RecordButton } from './RecordButton';
import { getRemainingSec, type Recorder } from './recorder';
import { useGalleryImport } from './use-gallery-import';

function GalleryButton({ draft }: { draft: Draft }): ReactNode {
  const galleryImport = useGalleryImport(draft);
  if (galleryImport.isPending) return <ActivityIndicator color={colors.text} />;
  return (
    <IconButton
      icon="images"
      label="Choose from gallery"
      caption="Gallery"
      size={30}
      isOverVideo
      isDisabled={draft.segments.length >= MAX_SEGMENT_COUNT}
      onPress={galleryImport.mutate}
    />
  );
}

export function CaptureBar({ recorder, draft }: { recorder: Recorder; draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const { phase, limitSec } = useSnapshot(recorder.state);
  const deleteLastSegment = (): void =>
    confirmAction({
      title: 'Delete the last clip?',
      confirmLabel: 'Delete',
      onConfirm: () => void store.deleteLastSegment(draft.id).catch(showSaveError),
    });

  return (
    <View style={styles.bar}>
      <View style={styles.side}>{phase === 'idle' && <GalleryButton draft={draft} />}</View>
      <RecordButton recorder={recorder} isLimitReached={getRemainingSec(draft.segments, limitSec) === 0} />
      <View style={styles.side}>
        {phase === 'idle' && draft.segments.length > 0 && (
          <>
            <IconButton icon="backspace" label="Delete last clip" size={30} isOverVideo onPress={deleteLastSegment} />
            <IconButton
              icon="checkmark"
              label="Done recording"
              color="onAccent"
              onPress={() => openEditor(draft.id)}
              style={styles.doneButton}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: spacing.xs, paddingBottom: spacing.lg },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  doneButton: { borderRadius: radii.full, backgroundColor: colors.accent },
});
