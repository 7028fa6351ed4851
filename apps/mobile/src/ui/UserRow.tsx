import type { UserSummary } from '@short-video/contract/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { spacing } from './theme';
import { Touchable } from './Touchable';
import { UserName } from './UserName';

interface UserRowProps {
  user: UserSummary;
  /** Defaults to the handle. */
  subtitle?: string;
  /** Defaults to opening the profile. */
  onPress?: () => void;
  accessory?: ReactNode;
}

export function UserRow({
  user,
  subtitle = `@${user.handle}`,
  onPress = () => router.push(`/users/${user.id}`),
  accessory,
}: UserRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable aria-label={`${user.name}, ${subtitle}`} onPress={onPress} style={styles.user}>
        <Avatar user={user} size={48} />
        <View style={styles.names}>
          <UserName user={user} />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  user: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
