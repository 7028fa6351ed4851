import { type LiveViewer, MAX_GUEST_COUNT } from '@short-video/contract/live-viewers';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Sheet } from '../../ui/Sheet';
import { TabStrip } from '../../ui/TabStrip';
import { UserRow } from '../../ui/UserRow';
import { useSetGuestState } from './use-set-guest-state';
import { useViewerMenu } from './use-viewer-menu';
import { useViewersQuery, type ViewerList } from './viewer-queries';

const TABS = [
  { value: 'guests', label: 'Guests' },
  { value: 'viewers', label: 'Viewers' },
] as const;

const EMPTY_STATES = {
  guests: {
    icon: 'people-outline',
    title: 'No guests yet',
    message: `Requests to join show up here. You can also invite viewers, up to ${MAX_GUEST_COUNT} at a time.`,
  },
  viewers: { icon: 'eye-outline', title: 'No viewers yet', message: 'People show up here as they join.' },
} as const;

/** For each guestState, how a row describes it and what its button changes it to. */
const GUEST_ACTIONS = {
  none: { description: undefined, label: 'Invite', nextState: 'invited' },
  requested: { description: 'Wants to join', label: 'Accept', nextState: 'invited' },
  invited: { description: 'Invited', label: 'Cancel', nextState: 'none' },
  accepted: { description: 'Guest', label: 'Disconnect', nextState: 'none' },
} as const;

function ViewerRow({ streamId, viewer }: { streamId: string; viewer: LiveViewer }): ReactNode {
  const { user, guestState, isMuted } = viewer;
  const setGuestState = useSetGuestState(streamId, user.id);
  const showViewerMenu = useViewerMenu(streamId, true);
  const { description, label, nextState } = GUEST_ACTIONS[guestState];
  return (
    <UserRow
      user={user}
      subtitle={description ?? (isMuted ? 'Muted' : undefined)}
      onPress={() => showViewerMenu(user, isMuted)}
      accessory={
        <>
          <Button
            label={label}
            accessibilityLabel={`${label} ${user.name}`}
            variant="secondary"
            isCompact
            onPress={() => setGuestState(nextState)}
          />
          {guestState === 'requested' && (
            <IconButton
              icon="close"
              label={`Decline ${user.name}`}
              color="textMuted"
              onPress={() => setGuestState('none')}
            />
          )}
        </>
      }
    />
  );
}

export function ViewersSheet(): ReactNode {
  const { streamId } = useLocalSearchParams<{ streamId: string }>();
  const [list, setList] = useState<ViewerList>('guests');
  const query = useViewersQuery(streamId, list);
  return (
    <Sheet title="People in your LIVE" isTall>
      <TabStrip tabs={TABS} value={list} onChange={setList} />
      <PagedList
        key={list}
        label="People in your LIVE"
        query={query}
        getKey={(viewer) => viewer.user.id}
        renderItem={(viewer) => <ViewerRow streamId={streamId} viewer={viewer} />}
        emptyState={EMPTY_STATES[list]}
      />
    </Sheet>
  );
}
