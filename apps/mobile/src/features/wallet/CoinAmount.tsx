import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { type ColorName, colors, typography } from '../../ui/theme';
import { formatCoinCount, formatCoins } from './format-coins';

const ENGRAVING_COLOR = '#D9921E';

interface CoinAmountProps {
  coins: number;
  /** What a screen reader says before the amount. */
  label?: string;
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function CoinAmount({ coins, label, variant = 'label', color }: CoinAmountProps): ReactNode {
  const { fontSize } = typography[variant];
  const amountText = formatCoins(coins);
  return (
    <View
      accessible
      aria-label={label ? `${label}: ${amountText}` : amountText}
      style={[styles.row, { gap: fontSize / 3 }]}
    >
      <Svg width={fontSize} height={fontSize} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={colors.coin} />
        <Circle cx={12} cy={12} r={8.8} fill="none" stroke={ENGRAVING_COLOR} strokeWidth={1.4} />
        <Path d="M9.5 7.6v8.8l7.2-4.4z" fill={ENGRAVING_COLOR} />
      </Svg>
      <Text variant={variant} color={color}>
        {formatCoinCount(coins)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
