import type { Gift } from '@short-video/contract/gifts';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { OptionTile } from '../../ui/OptionTile';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { CoinAmount } from '../wallet/CoinAmount';
import { formatCoins } from '../wallet/format-coins';
import { GiftArt } from './GiftArt';

interface GiftTrayProps {
  selectedGift: Gift | undefined;
  onSelect: (gift: Gift) => void;
}

export function GiftTray({ selectedGift, onSelect }: GiftTrayProps): ReactNode {
  const { api } = useDependencies();
  const query = useQuery({ queryKey: ['gifts'], queryFn: api.listGifts });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryView query={query}>
        {({ items }) => (
          <View style={styles.grid}>
            {items.map((gift) => (
              <OptionTile
                key={gift.id}
                isSelected={gift.id === selectedGift?.id}
                aria-label={`${gift.name}, ${formatCoins(gift.coinCost)}`}
                aria-selected={gift.id === selectedGift?.id}
                onPress={() => gift.id !== selectedGift?.id && onSelect(gift)}
                style={styles.tile}
              >
                <GiftArt giftId={gift.id} size={54} />
                <Text variant="caption" numberOfLines={1} style={styles.name}>
                  {gift.name}
                </Text>
                <CoinAmount coins={gift.coinCost} variant="micro" color="textMuted" />
              </OptionTile>
            ))}
          </View>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The height of two rows, so that the sheet keeps its size when the catalogue arrives.
  content: { minHeight: 220, paddingHorizontal: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '25%', alignItems: 'center' },
  name: { marginTop: spacing.xs },
});
