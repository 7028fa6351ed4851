import { formatAmount } from '@short-video/contract/currency';
import type { Wallet } from '@short-video/contract/wallet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/ListRow';
import { OptionTile } from '../../ui/OptionTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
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
          <OptionTile
            key={pack.packCoins}
            isSelected={pack === selectedPack}
            role="radio"
            aria-label={`${formatCoins(pack.packCoins)}, ${formatAmount(pack.amount, currency)}`}
            aria-checked={pack === selectedPack}
            onPress={() => setChosenPackCoins(pack.packCoins)}
            style={[styles.pack, { flexBasis: fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%' }]}
          >
            <CoinAmount coins={pack.packCoins} variant="heading" />
            <Text variant="caption" color="textMuted">
              {formatAmount(pack.amount, currency)}
            </Text>
          </OptionTile>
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
  pack: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.md },
  button: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
