import type { FollowState, UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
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
  /** A full-size button that is filled with the accent colour until the user is followed. */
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
      isCompact={!isMainAction}
      variant={canFollow && isMainAction ? 'primary' : 'secondary'}
      onPress={toggleFollow}
      style={[styles.button, style]}
    />
  );
}

// The width of the longest label, so that a press does not move the row.
const styles = StyleSheet.create({ button: { minWidth: 96 } });
