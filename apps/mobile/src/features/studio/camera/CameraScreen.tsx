import { LinearGradient } from 'expo-linear-gradient';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { Text } from '../../../ui/Text';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../../ui/theme';
import type { Draft, DraftRemix } from '../../post/draft';
import { useDraft, useDraftServices } from '../../post/DraftsProvider';
import { MissingDraft } from '../../post/MissingDraft';
import { showSaveError } from '../../post/show-save-error';
import type { DraftSound } from '../edit-state';
import { DuetViewfinder } from '../remix/DuetViewfinder';
import { RemixLabel } from '../remix/RemixLabel';
import { RemixSourceLoader } from '../remix/RemixSourceLoader';
import { SoundButton } from '../SoundButton';
import { Stage } from '../Stage';
import { StudioControls } from '../StudioControls';
import { CameraTools } from './CameraTools';
import { CaptureBar } from './CaptureBar';
import { CaptureOptions } from './CaptureOptions';
import { CloseButton } from './CloseButton';
import { ModeSwitch } from './ModeSwitch';
import { RecordingSound } from './RecordingSound';
import { SegmentProgress } from './SegmentProgress';
import { useCameraDraftId } from './use-camera-draft';
import { useCameraPermissions } from './use-camera-permissions';
import { useRecorder } from './use-recorder';
import { Viewfinder } from './Viewfinder';

function DraftCamera({ draft }: { draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const recorder = useRecorder(draft);
  const permissions = useCameraPermissions();
  const { phase, countdownSec } = useSnapshot(recorder.state);
  const [isSpeedRowOpen, setIsSpeedRowOpen] = useState(false);
  const isVisible = useIsScreenVisible();
  const isIdle = phase === 'idle';
  const canRecord = permissions?.hasCamera && permissions.hasMicrophone;
  usePreventRemove(!isIdle, () => recorder.stopCapture());

  const { remix } = draft;
  const { sound } = draft.editState;
  const setSound = (newSound: DraftSound | undefined): void =>
    void store.updateEditState(draft.id, { sound: newSound }).catch(showSaveError);

  const viewfinder = permissions && <Viewfinder recorder={recorder} permissions={permissions} />;
  return (
    <SafeAreaView style={styles.screen}>
      <Stage style={styles.stage}>
        {remix?.type === 'duet' && canRecord ? (
          <DuetViewfinder recorder={recorder} remix={remix} segments={draft.segments}>
            {viewfinder}
          </DuetViewfinder>
        ) : (
          viewfinder
        )}
        {sound && isVisible && <RecordingSound recorder={recorder} draft={draft} />}
        <StudioControls
          left={isIdle && <CloseButton draft={draft} />}
          center={
            isIdle &&
            (remix ? <RemixLabel remix={remix} /> : <SoundButton sound={sound} isSynced onChange={setSound} />)
          }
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
        {isIdle && !remix && draft.segments.length === 0 && <ModeSwitch recorder={recorder} draft={draft} />}
      </View>
    </SafeAreaView>
  );
}

/** `remix` applies to a new draft. */
export function CameraScreen({ remix }: { remix?: DraftRemix }): ReactNode {
  const draft = useDraft(useCameraDraftId(remix));
  if (!draft) return <MissingDraft />;
  return (
    <RemixSourceLoader remix={draft.remix}>
      <DraftCamera draft={draft} />
    </RemixSourceLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  stage: { justifyContent: 'flex-end', borderRadius: radii.lg, backgroundColor: colors.surface },
  countdown: { position: 'absolute', top: '30%', width: '100%', fontSize: 140, lineHeight: 160 },
  captureControls: { paddingTop: spacing.xxl, pointerEvents: 'box-none' },
  footer: { minHeight: MIN_TARGET_SIZE + spacing.md, justifyContent: 'center' },
});
