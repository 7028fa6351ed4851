import type { FollowState, UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Button } from '../../ui/Button';
import { useToggleFollow } from './use-follow';

const LABELS: Record<FollowState, string> = { none: 'Follow', requested: 'Requested', following: 'Following' };

export function FollowButton({
  user,
  isMainAction,
  style,
}: {
  user: UserSummary & { isFollower?: boolean };
  /** Fills the button with the accent colour until the user is followed. */
  isMainAction?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const toggleFollow = useToggleFollow(user);
  const canFollow = user.followState === 'none';
  if (useMe().id === user.id) return null;
  return (
    <Button
      label={canFollow && user.isFollower ? 'Follow back' : LABELS[user.followState]}
      icon={canFollow && !isMainAction ? 'add' : undefined}
      variant={canFollow && isMainAction ? 'primary' : 'secondary'}
      onPress={toggleFollow}
      style={style}
    />
  );
}
