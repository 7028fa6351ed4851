import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { ItemRow } from './ItemRow';
import { UserName } from './UserName';

interface UserRowProps {
  user: UserSummary;
  /** Defaults to the handle. */
  subtitle?: string;
  subtitleLineCount?: number;
  /** Defaults to opening the profile. With null, the row is not a button. */
  onPress?: (() => void) | null;
  accessory?: ReactNode;
}

export function UserRow({
  user,
  subtitle = `@${user.handle}`,
  subtitleLineCount,
  onPress = () => router.push(`/users/${user.id}`),
  accessory,
}: UserRowProps): ReactNode {
  return (
    <ItemRow
      picture={<Avatar user={user} size={48} />}
      title={<UserName user={user} />}
      subtitle={subtitle}
      subtitleLineCount={subtitleLineCount}
      accessory={accessory}
      accessibilityLabel={`${user.name}, ${subtitle}`}
      onPress={onPress ?? undefined}
    />
  );
}
