import { type ClosedRoomState, isClosedState } from '@short-video/client/rooms/room-events';
import type { LiveStreamDetail } from '@short-video/contract/live';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { useMe } from '../../session/MeProvider';
import { colors, MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { BattleInvitation } from '../battles/BattleInvitation';
import { CaptureFailureNotice } from '../rooms/CaptureFailureNotice';
import { MediaButtons } from '../rooms/MediaButtons';
import { useLocalMedia } from '../rooms/use-local-media';
import { useRoom } from '../rooms/use-room';
import { useAudioSession } from '../rooms/use-room-audio';
import { GuestInvitation } from './GuestInvitation';
import { LikeBursts } from './LikeBursts';
import { LiveCommentList } from './LiveCommentList';
import { LiveGifts } from './LiveGifts';
import { LiveHeader } from './LiveHeader';
import { LiveStage } from './LiveStage';
import { LiveToolbar } from './LiveToolbar';
import { useLeaveStream } from './use-leave-stream';
import { useLiveLikes } from './use-live-likes';
import { useStreamEvents } from './use-stream-events';

interface LiveRoomProps {
  stream: LiveStreamDetail;
  onClosed: (state: ClosedRoomState) => void;
}

/** The room of a stream, for its host, a guest or a viewer. They are in it only while the screen is visible. */
export function LiveRoom({ stream, onClosed }: LiveRoomProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const me = useMe();
  const isHost = stream.hostId === me.id;
  // An acceptance from an earlier visit or another device must not turn this camera on.
  const [hasAcceptedHere, setHasAcceptedHere] = useState(false);
  const isPublisher = isHost || (stream.guestState === 'accepted' && hasAcceptedHere);
  // The server lets a host invite a teen, because a refusal would reveal their age.
  const isInvited = me.ageBand === 'adult' && !isPublisher && ['invited', 'accepted'].includes(stream.guestState);

  const localMedia = useLocalMedia({ isEnabled: isPublisher && isVisible, hasVideo: true });
  const room = useRoom(isVisible ? stream.id : null, localMedia);
  const { likeCount, addLike } = useLiveLikes(stream);
  const leaveStream = useLeaveStream(stream);
  useStreamEvents(stream.id, room.state);
  useAudioSession('video', isVisible);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (isClosedState(room.state)) onClosed(room.state);
  }, [room.state, onClosed]);

  function handleStagePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (!isHost) addLike();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Pressable accessible={false} onPress={handleStagePress} style={StyleSheet.absoluteFill}>
        <LiveStage stream={stream} room={room} ownMedia={isPublisher ? localMedia : undefined} />
      </Pressable>
      <LiveHeader
        stream={stream}
        likeCount={likeCount}
        isReconnecting={room.state === 'reconnecting'}
        onLeave={leaveStream}
      />
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footer}>
        <View style={styles.activity}>
          <LiveCommentList streamId={stream.id} hostId={stream.hostId} />
          <View style={styles.sideButtons}>{isPublisher && <MediaButtons media={localMedia} />}</View>
          <View style={styles.prompts}>
            {isPublisher && <CaptureFailureNotice media={localMedia} />}
            {isInvited && <GuestInvitation streamId={stream.id} onAccept={() => setHasAcceptedHere(true)} />}
            {stream.battle && isHost && <BattleInvitation battle={stream.battle} streamId={stream.id} />}
          </View>
        </View>
        <LiveToolbar stream={stream} onLike={addLike} />
        <LikeBursts likeCount={likeCount} />
      </KeyboardStickyView>
      <LiveGifts streamId={stream.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  footer: { gap: spacing.sm, padding: spacing.sm },
  activity: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  prompts: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: spacing.sm },
  sideButtons: { width: MIN_TARGET_SIZE, gap: spacing.xs },
});
