import { hideUserEvent } from '@short-video/contract/blocks';
import { type LiveComment, liveServerEvents } from '@short-video/contract/live-activity';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { SubscriberBadge } from '../subscriptions/SubscriberBadge';
import { liveQueryKeys } from './live-queries';
import { useViewerMenu } from './use-viewer-menu';

const MAX_KEPT_COMMENT_COUNT = 100;
const MAX_HEIGHT_RATIO = 0.27;

/** Returns the latest comments and cheers, newest first. */
function useLiveComments(streamId: string): LiveComment[] {
  const { api } = useDependencies();
  const [receivedComments, setReceivedComments] = useState<LiveComment[]>([]);
  const { data: storedPage } = useQuery({
    queryKey: liveQueryKeys.comments(streamId),
    queryFn: () => api.listLiveComments(streamId),
  });

  useRealtimeEvent(liveServerEvents.activity, ({ newComments, ...activity }) => {
    if (activity.streamId !== streamId || newComments.length === 0) return;
    setReceivedComments((comments) => [...[...newComments].reverse(), ...comments].slice(0, MAX_KEPT_COMMENT_COUNT));
  });
  useRealtimeEvent(hideUserEvent, ({ userId }) =>
    setReceivedComments((comments) => comments.filter(({ author }) => author.id !== userId)),
  );

  const receivedIds = new Set(receivedComments.map(({ id }) => id));
  const earlierComments = storedPage?.items.filter(({ id }) => !receivedIds.has(id)) ?? [];
  return [...receivedComments, ...earlierComments].slice(0, MAX_KEPT_COMMENT_COUNT);
}

function CommentContent({ comment, hostId }: { comment: LiveComment; hostId: string }): ReactNode {
  const { author, isSubscriber, type, text } = comment;
  return (
    <View style={styles.comment}>
      <Avatar user={author} size={28} />
      <View style={styles.texts}>
        <View style={styles.author}>
          <UserName user={author} variant="caption" isOverVideo />
          {author.id === hostId && (
            <Text variant="micro" color="accent" isOverVideo>
              Host
            </Text>
          )}
          {isSubscriber && <SubscriberBadge />}
        </View>
        <Text variant="label" color={type === 'cheer' ? 'accent' : 'text'} isOverVideo>
          {type === 'cheer' ? 'cheered for the host' : text}
        </Text>
      </View>
    </View>
  );
}

export function LiveCommentList({ streamId, hostId }: { streamId: string; hostId: string }): ReactNode {
  const me = useMe();
  const { height } = useWindowDimensions();
  const showViewerMenu = useViewerMenu(streamId, me.id === hostId);
  return (
    <FlatList
      aria-label="Comments"
      inverted
      data={useLiveComments(streamId)}
      renderItem={({ item }) =>
        item.author.id === me.id ? (
          <CommentContent comment={item} hostId={hostId} />
        ) : (
          <Touchable onPress={() => showViewerMenu(item.author)}>
            <CommentContent comment={item} hostId={hostId} />
          </Touchable>
        )
      }
      windowSize={3}
      showsVerticalScrollIndicator={false}
      style={[styles.list, { maxHeight: MAX_HEIGHT_RATIO * height }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  comment: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
  texts: { flexShrink: 1 },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, opacity: 0.85 },
});
