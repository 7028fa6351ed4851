import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Touchable } from '../../ui/Touchable';
import { LiveRing } from '../live/LiveRing';
import { useLiveStreamId } from '../live/use-live-stream-id';
import { StoryLink } from '../stories/StoryRing';

/** Opens the user's live stream if there is one, or else their story. */
export function ProfileAvatar({ user }: { user: UserSummary }): ReactNode {
  const streamId = useLiveStreamId(user.id);
  const avatar = <Avatar user={user} size={96} />;
  if (!streamId) return <StoryLink user={user}>{avatar}</StoryLink>;
  return (
    <Touchable aria-label={`Watch ${user.name} live`} onPress={() => router.push(`/live/${streamId}`)}>
      <LiveRing>{avatar}</LiveRing>
    </Touchable>
  );
}
