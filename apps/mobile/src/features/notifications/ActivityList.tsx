import type { Notification } from '@short-video/contract/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsScreenVisible } from '../../hooks/use-is-screen-visible';
import { usePagedQuery } from '../../queries/use-paged-query';
import { PagedList } from '../../ui/PagedList';
import { refreshQueries } from '../messaging/message-cache';
import { messagingQueryKeys } from '../messaging/messaging-queries';
import { NotificationRow } from './NotificationRow';

function renderNotification(notification: Notification): ReactNode {
  return (
    <NotificationRow
      notification={notification}
      hasUnreadMark={!notification.isRead}
      onPress={() => router.push(notification.targetPath)}
    />
  );
}

/** Showing the list clears the badge. The rows keep their unread marks until the list is fetched again. */
export function ActivityList(): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const query = usePagedQuery({
    queryKey: messagingQueryKeys.activity,
    fetchPage: api.listNotifications,
    staleTime: 0,
  });

  const newestUnreadAt = query.data?.find(({ isRead }) => !isRead)?.createdAt;
  useEffect(() => {
    if (!isVisible || !newestUnreadAt) return;
    api.markNotificationsRead(newestUnreadAt).then(
      () => refreshQueries(queryClient, messagingQueryKeys.unreadCounts),
      // The badge stays, and the next visit repeats the request.
      () => undefined,
    );
  }, [api, queryClient, isVisible, newestUnreadAt]);

  return (
    <PagedList
      label="Activity"
      query={query}
      getKey={({ id }) => id}
      renderItem={renderNotification}
      emptyState={{
        icon: 'notifications-outline',
        title: 'No activity yet',
        message: 'Likes, comments and new followers show up here.',
      }}
    />
  );
}
