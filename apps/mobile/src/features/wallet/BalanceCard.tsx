import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { CoinAmount } from './CoinAmount';

export function BalanceCard({
  label,
  coins,
  children,
}: PropsWithChildren<{ label: string; coins: number }>): ReactNode {
  return (
    <View style={styles.card}>
      <Text variant="caption" color="textMuted" aria-hidden>
        {label}
      </Text>
      <CoinAmount label={label} coins={coins} variant="display" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
