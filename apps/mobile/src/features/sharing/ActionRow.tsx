import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MenuAction } from '../../ui/ActionMenu';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Up to five round buttons, each with its label below it. */
export function ActionRow({ actions }: { actions: MenuAction[] }): ReactNode {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Touchable key={icon} aria-label={label} onPress={() => onPress()} style={styles.action}>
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
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
