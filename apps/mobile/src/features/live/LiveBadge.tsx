import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

export function LiveBadge(): ReactNode {
  return (
    <View style={styles.badge}>
      <Text variant="micro" color="background" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.text}>
        LIVE
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: spacing.xs,
    backgroundColor: colors.danger,
  },
  text: { fontWeight: '800' },
});
