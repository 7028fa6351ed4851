import { type Call, RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { TopBanner } from '../../ui/TopBanner';
import { UserName } from '../../ui/UserName';
import { RoundButton } from '../rooms/RoundButton';
import { useTone } from '../rooms/use-room-audio';
import { callQueryKeys, storeCall, useEndCall } from './call-queries';
import { HangUpButton } from './HangUpButton';
import { openCallScreen } from './open-call-screen';

const BUTTON_SIZE = 48;

export function IncomingCallBanner({ call }: { call: Call }): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const declineCall = useEndCall(call.id);
  const answer = useMutation({
    mutationFn: () => api.answerCall(call.id),
    onSuccess: (answeredCall) => {
      storeCall(queryClient, answeredCall);
      openCallScreen(call.id, call.kind);
    },
  });

  useTone('ringtone', !answer.isPending);
  // The server's event does not arrive while the phone is offline.
  useEffect(() => {
    const timer = setTimeout(() => queryClient.setQueryData(callQueryKeys.incoming, null), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [queryClient]);

  return (
    <TopBanner aria-live="assertive" style={styles.banner}>
      <Avatar user={call.peer} size={BUTTON_SIZE} />
      <View style={styles.texts}>
        <UserName user={call.peer} variant="heading" />
        <Text variant="caption" color="textMuted">{`Incoming ${call.kind} call`}</Text>
      </View>
      <HangUpButton label="Decline" size={BUTTON_SIZE} onPress={declineCall} />
      <RoundButton
        icon={call.kind === 'video' ? 'videocam' : 'call'}
        label="Answer"
        size={BUTTON_SIZE}
        fillColor="success"
        isDisabled={answer.isPending}
        onPress={answer.mutate}
      />
    </TopBanner>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1 },
});
