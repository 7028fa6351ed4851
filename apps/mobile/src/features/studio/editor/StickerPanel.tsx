import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { type StickerName, STICKERS } from '../overlay/stickers';

const STICKER_NAMES = Object.keys(STICKERS) as StickerName[];

export function StickerPanel({ onPick }: { onPick: (sticker: StickerName) => void }): ReactNode {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.grid}>
      {STICKER_NAMES.map((name) => (
        <Touchable key={name} aria-label={`Add sticker: ${name}`} onPress={() => onPick(name)} style={styles.cell}>
          <Image source={STICKERS[name]} style={styles.sticker} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: 224 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  cell: { width: '20%', alignItems: 'center', paddingVertical: spacing.sm },
  sticker: { width: 48, height: 48 },
});
