import type { UserSummary } from '@short-video/contract/users';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';

type UserNameProps = { user: Pick<UserSummary, 'name' | 'verified'> } & Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'isOverVideo' | 'isCentered' | 'numberOfLines'
>;

/** The name, by default on one line, with the verified badge. */
export function UserName({ user, variant = 'label', ...textProps }: UserNameProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant={variant} numberOfLines={1} style={styles.name} {...textProps}>
        {user.name}
      </Text>
      {user.verified && (
        <View accessible role="img" aria-label="Verified">
          <Icon name="checkmark-circle" size={16} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
