import type { NotificationType } from '@short-video/contract/notifications';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { Linking, ScrollView } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { ListRow, SectionHeader, SwitchRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { usePushPermission } from './use-push-permission';

const DISABLED_TYPES_QUERY_KEY = ['disabled-notification-types'];

const SECTIONS: { title: string; rows: { type: NotificationType; label: string }[] }[] = [
  {
    title: 'Conversations',
    rows: [
      { type: 'message', label: 'Messages' },
      { type: 'call', label: 'Calls' },
    ],
  },
  {
    title: 'Videos and comments',
    rows: [
      { type: 'like', label: 'Likes' },
      { type: 'comment', label: 'Comments' },
      { type: 'reply', label: 'Replies' },
      { type: 'mention', label: 'Mentions' },
    ],
  },
  {
    title: 'People',
    rows: [
      { type: 'follow', label: 'New followers' },
      { type: 'follow_request', label: 'Follow requests' },
      { type: 'follow_accepted', label: 'Accepted requests' },
      { type: 'live_start', label: 'Live streams' },
    ],
  },
  {
    title: 'Your account',
    rows: [
      { type: 'gift', label: 'Gifts' },
      { type: 'subscription', label: 'New subscribers' },
      { type: 'badge', label: 'Verified badge' },
      { type: 'moderation', label: 'Account notices' },
    ],
  },
];

interface Setting {
  type: NotificationType;
  isOn: boolean;
}

function useChangeSetting(): (setting: Setting) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();

  function updateCache({ type, isOn }: Setting): void {
    queryClient.setQueryData<NotificationType[]>(DISABLED_TYPES_QUERY_KEY, (disabledTypes = []) =>
      isOn ? disabledTypes.filter((disabledType) => disabledType !== type) : [...disabledTypes, type],
    );
  }

  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: ({ type, isOn }: Setting) =>
      isOn ? api.enableNotificationType(type) : api.disableNotificationType(type),
    onMutate: updateCache,
    onError: (_error, { type, isOn }) => updateCache({ type, isOn: !isOn }),
  }).mutate;
}

function PermissionRow(): ReactNode {
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <ListRow
      icon="notifications-off-outline"
      label="Turn on notifications"
      description="This phone shows none while the app is closed."
      onPress={() => (permission === 'denied' ? void Linking.openSettings() : requestPermission())}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { api } = useDependencies();
  const changeSetting = useChangeSetting();
  const query = useQuery({
    queryKey: DISABLED_TYPES_QUERY_KEY,
    queryFn: async () => (await api.getNotificationSettings()).disabledTypes,
  });

  return (
    <Screen title="Notifications">
      <QueryView query={query}>
        {(disabledTypes) => (
          <ScrollView>
            <PermissionRow />
            {SECTIONS.map(({ title, rows }) => (
              <Fragment key={title}>
                <SectionHeader title={title} />
                {rows.map(({ type, label }) => (
                  <SwitchRow
                    key={type}
                    label={label}
                    isOn={!disabledTypes.includes(type)}
                    onChange={(isOn) => changeSetting({ type, isOn })}
                  />
                ))}
              </Fragment>
            ))}
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
