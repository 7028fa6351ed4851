import type { LiveStream } from '@short-video/contract/live';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { showActionMenu } from '../../ui/ActionMenu';
import { Avatar } from '../../ui/Avatar';
import { formatQuantity } from '../../ui/format';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { useSafetyActions } from '../blocks/use-safety-actions';
import { useToggleFollow } from '../profile/use-follow';
import { ViewerCount } from './ViewerCount';

interface LiveHeaderProps {
  stream: LiveStream;
  likeCount: number;
  isReconnecting: boolean;
  onLeave: () => void;
}

export function LiveHeader({ stream, likeCount, isReconnecting, onLeave }: LiveHeaderProps): ReactNode {
  const { host } = stream;
  const isHost = host.id === useMe().id;
  const toggleFollow = useToggleFollow(host);
  const safetyActions = useSafetyActions(host, { targetType: 'stream', targetId: stream.id }, goBack);
  const showStreamMenu = (): void => showActionMenu(stream.title, safetyActions);

  const identity = (
    <View style={styles.identity}>
      <Avatar user={host} size={36} />
      <View style={styles.shrinking}>
        <UserName user={host} isOverVideo />
        <Text variant="micro" isOverVideo>
          {formatQuantity(likeCount, 'like')}
        </Text>
      </View>
    </View>
  );
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.hostPill}>
          {isHost ? (
            identity
          ) : (
            <Touchable
              aria-label={`${host.name}’s profile`}
              onPress={() => router.push(`/users/${host.id}`)}
              style={styles.shrinking}
            >
              {identity}
            </Touchable>
          )}
          {!isHost && host.followState === 'none' && (
            <IconButton
              icon="add-circle"
              label="Follow"
              size={32}
              color="accent"
              onPress={toggleFollow}
              style={styles.follow}
            />
          )}
        </View>
        {!isHost && <IconButton icon="ellipsis-horizontal" label="More" isOverVideo onPress={showStreamMenu} />}
        <IconButton
          icon={isHost ? 'power' : 'close'}
          label={isHost ? 'End LIVE' : 'Leave'}
          size={26}
          isOverVideo
          onPress={onLeave}
        />
      </View>
      <View style={[styles.row, styles.titleRow]}>
        <ViewerCount count={stream.viewerCount} />
        <Text variant="caption" numberOfLines={1} isOverVideo style={styles.shrinking}>
          {stream.title}
        </Text>
      </View>
      <OfflineBanner />
      {isReconnecting && (
        <Text aria-live="polite" variant="caption" style={styles.notice}>
          Reconnecting…
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  titleRow: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  hostPill: {
    flexDirection: 'row',
    flexShrink: 1,
    marginRight: 'auto',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  identity: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  shrinking: { flexShrink: 1 },
  follow: { marginLeft: -spacing.md },
  notice: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.scrimStrong,
  },
});
