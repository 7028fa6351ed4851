import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatQuantity } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { LiveBadge } from './LiveBadge';

/** The LIVE badge with the number of people who are watching. */
export function ViewerCount({ count }: { count: number }): ReactNode {
  return (
    <View accessible aria-label={`Live with ${formatQuantity(count, 'viewer')}`} style={styles.row}>
      <LiveBadge />
      <Icon name="eye" size={12} />
      <Text variant="micro" isOverVideo>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
