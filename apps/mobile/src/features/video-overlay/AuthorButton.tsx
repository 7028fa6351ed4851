import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { LiveRing } from '../live/LiveRing';
import { useLiveStreamId } from '../live/use-live-stream-id';
import { useToggleFollow } from '../profile/use-follow';

/** The author's avatar, with a follow button or the live badge on its lower edge. */
export function AuthorButton({ author }: { author: UserSummary }): ReactNode {
  const canFollow = useMe().id !== author.id && author.followState === 'none';
  const streamId = useLiveStreamId(author.id);
  const toggleFollow = useToggleFollow(author);
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={streamId ? `Watch ${author.name} live` : `Open ${author.name}’s profile`}
        onPress={() => router.push(streamId ? `/live/${streamId}` : `/users/${author.id}`)}
        style={styles.avatar}
      >
        <LiveRing isLive={streamId !== undefined}>
          <Avatar user={author} size={46} />
        </LiveRing>
      </Touchable>
      {canFollow && !streamId && (
        <Touchable aria-label={`Follow ${author.name}`} onPress={toggleFollow} style={styles.followTarget}>
          <View style={styles.followBadge}>
            <Icon name="add" size={18} color="onAccent" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 82, marginBottom: -12, alignItems: 'center' },
  avatar: { borderWidth: 1.5, borderColor: colors.text, borderRadius: radii.full },
  followTarget: { position: 'absolute', bottom: 0, alignItems: 'center' },
  followBadge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
