import type { Profile } from '@short-video/contract/users';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { formatCount } from '../../ui/format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { UserName } from '../../ui/UserName';

function ProfileCount({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible aria-label={`${count} ${label}`} style={styles.count}>
      <Text variant="title">{formatCount(count)}</Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

/** `children` are the buttons. */
export function ProfileHeader({ profile, children }: PropsWithChildren<{ profile: Profile }>): ReactNode {
  return (
    <View style={styles.header}>
      <Avatar user={profile} size={96} />
      <UserName user={profile} variant="title" />
      <View style={styles.row}>
        <ProfileCount label="Following" count={profile.counts.following} />
        <ProfileCount label="Followers" count={profile.counts.followers} />
        <ProfileCount label="Likes" count={profile.counts.likes} />
      </View>
      <View style={styles.row}>{children}</View>
      {profile.bio !== '' && <Text isCentered>{profile.bio}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  count: { minWidth: 84, alignItems: 'center' },
});
