import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/use-is-online';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';

export function OfflineBanner({ message = 'You’re offline' }: { message?: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  message: { flexShrink: 1 },
});
