import { isClosedState } from '@short-video/client/rooms/room-events';
import type { Call } from '@short-video/contract/calls';
import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useNowMs } from '../../hooks/use-now-ms';
import { useMe } from '../../session/MeProvider';
import { confirmAction, showPermissionAlert } from '../../ui/confirm-action';
import { formatDuration } from '../../ui/format';
import { colors, radii } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { CAPTURE_FAILURES } from '../rooms/capture-failures';
import { MediaButtons } from '../rooms/MediaButtons';
import { ParticipantVideo } from '../rooms/ParticipantVideo';
import { RoundButton } from '../rooms/RoundButton';
import { useLocalMedia } from '../rooms/use-local-media';
import { type Room, useRoom } from '../rooms/use-room';
import { useAudioSession, useTone } from '../rooms/use-room-audio';
import { useEndCall } from './call-queries';
import { useCallState } from './call-state';
import { CallLayout } from './CallLayout';
import { HangUpButton } from './HangUpButton';
import { useCallService } from './use-call-service';

const BUTTON_SIZE = 52;

/** Counts from its own mount, because the clock of the phone may differ from the server's. */
function ConnectedStatus({ room }: { room: Room }): ReactNode {
  const nowMs = useNowMs();
  const [startedAtMs] = useState(nowMs);
  if (room.state === 'reconnecting') return 'Reconnecting…';
  return room.remoteStreams.length === 0 ? 'Connecting…' : formatDuration((nowMs - startedAtMs) / 1000);
}

function SpeakerButton({ isInitiallyOn }: { isInitiallyOn: boolean }): ReactNode {
  const { rooms } = useDependencies();
  const [isOn, setIsOn] = useState(isInitiallyOn);
  function toggleSpeaker(): void {
    rooms.setSpeakerOn(!isOn);
    setIsOn(!isOn);
  }
  return (
    <RoundButton icon="volume-high" label="Speaker" size={BUTTON_SIZE} isSelected={isOn} onPress={toggleSpeaker} />
  );
}

/** A call that is ringing or connected. Unmounting releases its capture and leaves its room. */
export function OpenCall({ call, hasVideo }: { call: Call; hasVideo: boolean }): ReactNode {
  const me = useMe();
  const { setIsInCall } = useCallState();
  const isConnected = call.status === 'connected';
  const localMedia = useLocalMedia({ isEnabled: true, hasVideo });
  const room = useRoom(isConnected ? call.id : null, localMedia);
  const [peerStream] = room.remoteStreams;
  const endCall = useEndCall(call.id);
  useAudioSession(hasVideo ? 'video' : 'audio', true);
  useCallService(localMedia.stream !== null);
  useTone('ringback', !isConnected);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, () =>
    confirmAction({ title: 'End this call?', confirmLabel: 'End call', onConfirm: endCall }),
  );

  useEffect(() => {
    setIsInCall(true);
    return () => setIsInCall(false);
  }, [setIsInCall]);

  useEffect(() => {
    if (!localMedia.failure) return;
    const { title, message } = CAPTURE_FAILURES[localMedia.failure];
    showPermissionAlert(title, message);
    endCall();
  }, [localMedia.failure, endCall]);

  useEffect(() => {
    if (room.state === 'lost') showToast('The connection was lost, so the call ended.');
    if (isClosedState(room.state)) endCall();
  }, [room.state, endCall]);

  return (
    <CallLayout
      peer={call.peer}
      peerMedia={peerStream && { ...peerStream, isCameraOn: hasVideo && peerStream.isCameraOn }}
      status={isConnected ? <ConnectedStatus room={room} /> : 'Ringing…'}
    >
      {hasVideo && (
        <View style={styles.ownVideo}>
          <ParticipantVideo user={me} media={localMedia} avatarSize={44} isOverlay />
        </View>
      )}
      <View style={styles.buttons}>
        <MediaButtons media={localMedia} hasVideo={hasVideo} size={BUTTON_SIZE} />
        <SpeakerButton isInitiallyOn={hasVideo} />
        <HangUpButton label="End call" size={BUTTON_SIZE} onPress={endCall} />
      </View>
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  ownVideo: {
    alignSelf: 'flex-end',
    width: '27%',
    aspectRatio: 2 / 3,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    borderRadius: radii.md,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
