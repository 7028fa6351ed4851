import type { FollowState, UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { useToggleFollow } from './use-follow';

const LABELS: Record<FollowState, string> = { none: 'Follow', requested: 'Requested', following: 'Following' };

export function FollowButton({
  user,
  style,
}: {
  user: UserSummary & { isFollower?: boolean };
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const toggleFollow = useToggleFollow(user);
  if (useMe().id === user.id) return null;
  return (
    <Button
      label={user.isFollower && user.followState === 'none' ? 'Follow back' : LABELS[user.followState]}
      variant={user.followState === 'none' ? 'primary' : 'secondary'}
      onPress={toggleFollow}
      style={style}
    />
  );
}
