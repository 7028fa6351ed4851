import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuAction } from '../../ui/ActionMenu';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_SINGLE_ROW_COUNT = 5;
const WRAPPED_COLUMN_COUNT = 4;

/** Round buttons, each with its label below it. */
export function ActionRow({ actions }: { actions: MenuAction[] }): ReactNode {
  const columnCount = actions.length > MAX_SINGLE_ROW_COUNT ? WRAPPED_COLUMN_COUNT : actions.length;
  // Rounded down, so that a rounding error in the layout cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable key={icon} aria-label={label} onPress={() => onPress()} style={[styles.action, { width }]}>
          <View style={styles.circle}>
            <Icon name={icon} color={isDestructive ? 'danger' : 'text'} />
          </View>
          <Text variant="micro" color="textMuted" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  action: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
