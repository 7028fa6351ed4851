import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatBadgeCount } from './format';
import { Text } from './Text';
import { colors, radii, spacing } from './theme';

export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onAccent" maxFontSizeMultiplier={1.2}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
