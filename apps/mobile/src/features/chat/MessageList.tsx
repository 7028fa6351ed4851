import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { Chat } from '@short-video/contract/messaging';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { loadNextPage } from '../../queries/use-paged-query';
import { useMe } from '../../session/MeProvider';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { UserName } from '../../ui/UserName';
import { useMessagesQuery } from '../messaging/messaging-queries';
import { useOutboxEntries } from '../messaging/OutboxProvider';
import { createChatItems } from './chat-items';
import { MessageRow } from './MessageRow';
import { useMarkRead } from './use-mark-read';

function EmptyChat({ peer }: Pick<Chat, 'peer'>): ReactNode {
  return (
    <View style={styles.emptyChat}>
      <Avatar user={peer} size={88} />
      <UserName user={peer} variant="title" />
      <Text color="textMuted">{`@${peer.handle}`}</Text>
    </View>
  );
}

export function MessageList({ chat: { peer, conversation } }: { chat: Chat }): ReactNode {
  const { fileSystem } = useDependencies();
  const myId = useMe().id;
  const listRef = useRef<LegendListRef>(null);
  const query = useMessagesQuery(peer.id);
  const allOutboxEntries = useOutboxEntries();
  useMarkRead(query.data?.[0], conversation?.unreadCount ?? 0);

  const items = useMemo(() => {
    const outboxEntries = allOutboxEntries.filter(({ message }) => message.recipientId === peer.id);
    return createChatItems({ messages: query.data ?? [], outboxEntries, myId, fileSystem });
  }, [query.data, allOutboxEntries, peer.id, myId, fileSystem]);

  // Sending returns to the end of the history. A received message scrolls only a list that is already there.
  const lastQueuedId = items.at(-1)?.outboxEntry?.message.id;
  useEffect(() => {
    if (lastQueuedId) void listRef.current?.scrollToEnd();
  }, [lastQueuedId]);

  if (items.length === 0) return <QueryView query={query}>{() => <EmptyChat peer={peer} />}</QueryView>;
  return (
    <LegendList
      ref={listRef}
      aria-label="Messages"
      data={items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <MessageRow item={item} />}
      recycleItems={false}
      estimatedItemSize={60}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      onStartReached={() => loadNextPage(query)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        query.hasNextPage ? (
          <Button
            label="Earlier messages"
            variant="plain"
            isLoading={query.isFetchingNextPage}
            onPress={() => loadNextPage(query)}
          />
        ) : null
      }
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyChat: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.xl,
  },
});
