import type { Conversation } from '@short-video/contract/messaging';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { ActivityList } from '../notifications/ActivityList';
import { usePushPrompt } from '../notifications/use-push-permission';
import { ConversationRow } from './ConversationRow';
import { useConversationsQuery, useUnreadCounts } from './messaging-queries';
import { RequestActions } from './RequestActions';

function openNewChat(): void {
  router.push('/new-chat');
}

function renderConversation(conversation: Conversation): ReactNode {
  return <ConversationRow conversation={conversation} />;
}

function renderRequest(conversation: Conversation): ReactNode {
  return (
    <>
      <ConversationRow conversation={conversation} />
      <RequestActions conversation={conversation} acceptVariant="secondary" />
    </>
  );
}

function ChatList(): ReactNode {
  return (
    <PagedList
      label="Chats"
      query={useConversationsQuery()}
      getKey={({ id }) => id}
      renderItem={renderConversation}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: 'No messages yet',
        message: 'Say hello to a friend or a creator.',
        action: { label: 'Start a chat', onPress: openNewChat },
      }}
    />
  );
}

function RequestList(): ReactNode {
  return (
    <PagedList
      label="Message requests"
      query={useConversationsQuery('request')}
      getKey={({ id }) => id}
      renderItem={renderRequest}
      emptyState={{
        icon: 'mail-open-outline',
        title: 'No requests',
        message: 'Messages from people you don’t follow wait here.',
      }}
    />
  );
}

export function InboxScreen(): ReactNode {
  const [tab, setTab] = useState<'chats' | 'requests' | 'activity'>('chats');
  const unreadCounts = useUnreadCounts();
  usePushPrompt();

  return (
    <Screen
      isTabRoot
      title="Inbox"
      headerRight={<IconButton icon="create-outline" label="New chat" onPress={openNewChat} />}
    >
      <TabStrip
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'chats', label: 'Chats', unreadCount: unreadCounts.messages },
          { value: 'requests', label: 'Requests', unreadCount: unreadCounts.requests },
          { value: 'activity', label: 'Activity', unreadCount: unreadCounts.activity },
        ]}
      />
      {tab === 'chats' && <ChatList />}
      {tab === 'requests' && <RequestList />}
      {tab === 'activity' && <ActivityList />}
    </Screen>
  );
}
