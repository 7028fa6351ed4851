import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { type ColorName, colors, radii, spacing } from '../../ui/theme';

interface StatementRowProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  value: string;
  valueColor: ColorName;
}

/** A purchase, a payout or an entry of the history. */
export function StatementRow({ picture, title, subtitle, value, valueColor }: StatementRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.texts}>
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Text variant="label" color={valueColor}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  picture: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
