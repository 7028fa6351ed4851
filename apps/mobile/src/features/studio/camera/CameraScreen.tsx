import { LinearGradient } from 'expo-linear-gradient';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { Text } from '../../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/Toast';
import type { Draft } from '../../post/draft';
import { useDraft, useDraftServices } from '../../post/DraftsProvider';
import { MissingDraft } from '../../post/MissingDraft';
import { showSaveError } from '../../post/show-save-error';
import type { DraftSound } from '../edit-state';
import { openEditor } from '../open-editor';
import { SoundButton } from '../SoundButton';
import { Stage } from '../Stage';
import { StudioControls } from '../StudioControls';
import { CameraTools } from './CameraTools';
import { CaptureBar } from './CaptureBar';
import { CaptureOptions } from './CaptureOptions';
import { CloseButton } from './CloseButton';
import { ModeSwitch } from './ModeSwitch';
import { Recorder } from './recorder';
import { RecordingSound } from './RecordingSound';
import { SegmentProgress } from './SegmentProgress';
import { useCameraDraftId } from './use-camera-draft';
import { useCameraPermissions } from './use-camera-permissions';
import { Viewfinder } from './Viewfinder';

function useRecorder(draftId: string): Recorder {
  const { store } = useDraftServices();
  const [recorder] = useState(
    () =>
      new Recorder({
        getSegments: () => store.state.drafts[draftId]?.segments ?? [],
        addSegment: (media, speedFactor) => store.addSegment(draftId, media, speedFactor),
        onComplete: () => openEditor(draftId),
        onError: () =>
          showToast('That clip couldn’t be saved. Check your free space and try again. Earlier clips are safe.'),
      }),
  );
  return recorder;
}

function DraftCamera({ draft }: { draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const recorder = useRecorder(draft.id);
  const permissions = useCameraPermissions();
  const { phase, countdownSec } = useSnapshot(recorder.state);
  const [isSpeedRowOpen, setIsSpeedRowOpen] = useState(false);
  const isVisible = useIsScreenVisible();
  const isIdle = phase === 'idle';
  const canRecord = permissions?.hasCamera && permissions.hasMicrophone;
  usePreventRemove(!isIdle, () => recorder.stopCapture());

  const { sound } = draft.editState;
  const setSound = (newSound: DraftSound | undefined): void =>
    void store.updateEditState(draft.id, { sound: newSound }).catch(showSaveError);

  return (
    <SafeAreaView style={styles.screen}>
      <Stage style={styles.stage}>
        {permissions && <Viewfinder recorder={recorder} permissions={permissions} />}
        {sound && isVisible && <RecordingSound recorder={recorder} draft={draft} />}
        <StudioControls
          left={isIdle && <CloseButton draft={draft} />}
          center={isIdle && <SoundButton sound={sound} isSynced onChange={setSound} />}
        >
          {canRecord && (
            <CameraTools
              recorder={recorder}
              isSpeedRowOpen={isSpeedRowOpen}
              onToggleSpeedRow={() => setIsSpeedRowOpen(!isSpeedRowOpen)}
            />
          )}
        </StudioControls>
        <SegmentProgress recorder={recorder} segments={draft.segments} />
        {phase === 'countdown' && (
          <Text role="timer" aria-live="assertive" variant="display" isCentered isOverVideo style={styles.countdown}>
            {countdownSec}
          </Text>
        )}
        <LinearGradient colors={[colors.transparent, colors.scrim]} style={styles.captureControls}>
          {canRecord && <CaptureOptions recorder={recorder} draft={draft} isSpeedRowOpen={isSpeedRowOpen} />}
          <CaptureBar recorder={recorder} draft={draft} />
        </LinearGradient>
      </Stage>
      <View style={styles.footer}>
        {isIdle && draft.segments.length === 0 && <ModeSwitch recorder={recorder} draft={draft} />}
      </View>
    </SafeAreaView>
  );
}

export function CameraScreen(): ReactNode {
  const draft = useDraft(useCameraDraftId());
  return draft ? <DraftCamera draft={draft} /> : <MissingDraft />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  stage: { justifyContent: 'flex-end', borderRadius: radii.lg, backgroundColor: colors.surface },
  countdown: { position: 'absolute', top: '30%', width: '100%', fontSize: 140, lineHeight: 160 },
  captureControls: { paddingTop: spacing.xxl, pointerEvents: 'box-none' },
  footer: { minHeight: MIN_TARGET_SIZE + spacing.md, justifyContent: 'center' },
});
