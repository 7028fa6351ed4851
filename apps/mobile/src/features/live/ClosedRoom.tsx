import type { ClosedRoomState } from '@short-video/client/rooms/room-events';
import type { LiveStream } from '@short-video/contract/live';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { UserName } from '../../ui/UserName';
import { FollowButton } from '../profile/FollowButton';
import { PhotoBackdrop } from '../rooms/PhotoBackdrop';

const TITLES: Record<ClosedRoomState, string> = {
  ended: 'This LIVE has ended',
  removed: 'You can’t watch this LIVE any more',
  refused: 'This LIVE isn’t available',
  replaced: 'You joined on another device',
  lost: 'The connection was lost',
};

export function ClosedRoom({
  stream,
  state,
  onRetry,
}: {
  stream: LiveStream;
  state: ClosedRoomState;
  onRetry?: () => void;
}): ReactNode {
  const canRetry = state === 'lost' || state === 'replaced';
  return (
    <View style={styles.screen}>
      <PhotoBackdrop user={stream.host} />
      <Text role="heading" variant="title" isCentered>
        {TITLES[state]}
      </Text>
      <View style={styles.host}>
        <Avatar user={stream.host} size={96} />
        <UserName user={stream.host} variant="heading" />
      </View>
      {canRetry && onRetry ? (
        <Button label="Reconnect" onPress={onRetry} />
      ) : (
        <FollowButton user={stream.host} isMainAction />
      )}
      <Button label="Close" variant="secondary" onPress={goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
  host: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
