import { formatAmount } from '@short-video/contract/currency';
import type { Wallet } from '@short-video/contract/wallet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CoinAmount } from './CoinAmount';
import { formatCoins } from './format-coins';
import { useBuyCoins } from './wallet-mutations';

const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

/** Preselects the first pack that covers `missingCoins`. */
export function CoinPacks({ wallet, missingCoins }: { wallet: Wallet; missingCoins: number }): ReactNode {
  const { coinPacks, currency } = wallet;
  const [chosenPackCoins, setChosenPackCoins] = useState<number>();
  const { fontScale } = useWindowDimensions();
  const purchase = useBuyCoins();
  const selectedPack =
    coinPacks.find((pack) => pack.packCoins === chosenPackCoins) ??
    coinPacks.find((pack) => pack.packCoins >= missingCoins) ??
    coinPacks.at(-1);
  if (!selectedPack) return null;

  return (
    <>
      <SectionHeader title="Get coins" />
      <View role="radiogroup" style={styles.grid}>
        {coinPacks.map((pack) => (
          <Touchable
            key={pack.packCoins}
            role="radio"
            aria-label={`${formatCoins(pack.packCoins)}, ${formatAmount(pack.amount, currency)}`}
            aria-checked={pack === selectedPack}
            onPress={() => setChosenPackCoins(pack.packCoins)}
            style={[
              styles.pack,
              { flexBasis: fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%' },
              pack === selectedPack && styles.selectedPack,
            ]}
          >
            <CoinAmount coins={pack.packCoins} variant="heading" />
            <Text variant="caption" color="textMuted">
              {formatAmount(pack.amount, currency)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        label={`Buy ${formatCoins(selectedPack.packCoins)} for ${formatAmount(selectedPack.amount, currency)}`}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(selectedPack.packCoins)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  pack: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedPack: { borderColor: colors.accent },
  button: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
