import { type ReactNode, useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { useKeepAwake } from 'expo-keep-awake';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../../../dependencies/app-dependencies';
import type { CameraPermissions } from '../../../dependencies/camera';
import { useIsScreenVisible } from '../../../hooks/use-is-screen-visible';
import { getCameraFailureProps } from '../../../ui/camera-failure';
import { EmptyState, type EmptyStateProps } from '../../../ui/EmptyState';
import { useMutedRingtone } from '../../rooms/use-room-audio';
import type { Recorder } from './recorder';

/** The share of the zoom range that a doubling of the fingers' distance covers. */
const ZOOM_PER_OCTAVE = 0.2;
/** Keeps centred content clear of the controls at the bottom. */
export const CONTROLS_HEIGHT = 80;

function Notice(props: EmptyStateProps): ReactNode {
  return (
    <View style={styles.notice}>
      <EmptyState {...props} />
    </View>
  );
}

function ActiveCamera({ recorder, onError }: { recorder: Recorder; onError: () => void }): ReactNode {
  const { camera } = useDependencies();
  const { sessionId, facing, mediaType, isTorchOn, zoom } = useSnapshot(recorder.state);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useMutedRingtone(true);
  useEffect(() => () => recorder.setSession(null), [recorder]);
  const pinch = usePinchGesture({
    testID: 'zoom',
    // The camera takes its zoom as a React prop.
    runOnJS: true,
    onUpdate: ({ scaleChange }) =>
      recorder.updateSettings({ zoom: clamp(recorder.state.zoom + ZOOM_PER_OCTAVE * Math.log2(scaleChange), 0, 1) }),
  });

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <camera.Preview
          key={sessionId}
          facing={facing}
          mediaType={mediaType}
          isTorchOn={isTorchOn}
          zoom={zoom}
          onReady={(session) => recorder.setSession(session)}
          onError={onError}
        />
      </View>
    </GestureDetector>
  );
}

/** The camera's picture, or the reason why there is none. */
export function Viewfinder({
  recorder,
  permissions,
}: {
  recorder: Recorder;
  permissions: CameraPermissions;
}): ReactNode {
  const { phase } = useSnapshot(recorder.state);
  const [hasFailed, setHasFailed] = useState(false);
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) return () => recorder.stopCapture();
  }, [recorder, isVisible]);

  if (!permissions.hasCamera || !permissions.hasMicrophone) {
    return (
      <Notice
        icon={permissions.hasCamera ? 'mic-off-outline' : 'videocam-off-outline'}
        title={permissions.hasCamera ? 'Microphone access is off' : 'Camera access is off'}
        message="To record, allow the camera and the microphone in your phone’s settings. You can still post from your gallery."
        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (hasFailed) {
    return <Notice {...getCameraFailureProps(() => setHasFailed(false))} />;
  }
  // Unmounting would discard a recording whose file is not finished.
  return (isVisible || phase !== 'idle') && <ActiveCamera recorder={recorder} onError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({ notice: { ...StyleSheet.absoluteFill, paddingBottom: CONTROLS_HEIGHT } });
