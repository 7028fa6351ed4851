import { type Call, RING_TIMEOUT_MS } from '@short-video/contract/calls';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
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
  const insets = useSafeAreaInsets();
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
    <Animated.View aria-live="assertive" entering={FadeInUp} style={[styles.banner, { top: insets.top + spacing.sm }]}>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
});
