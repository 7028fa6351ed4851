import { Image } from 'expo-image';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabStrip } from '../../ui/TabStrip';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BUNDLED_IMAGES } from './bundled-images';
import { COMMON_EMOJI } from './emoji';

const TABS = [
  { value: 'emoji', label: 'Emoji' },
  { value: 'gif', label: 'GIFs' },
  { value: 'sticker', label: 'Stickers' },
] as const;

interface ExpressionPickerProps {
  isTextOnly: boolean;
  onPickEmoji: (emoji: string) => void;
  onPickImage: (content: { type: 'gif' | 'sticker'; body: string }) => void;
  /** Runs for Android's back button. */
  onClose: () => void;
}

/** Emoji, GIFs and stickers, in the place of the keyboard. */
export function ExpressionPicker({ isTextOnly, onPickEmoji, onPickImage, onClose }: ExpressionPickerProps): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('emoji');
  const isMotionReduced = useReducedMotion();
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View style={styles.panel}>
      {!isTextOnly && <TabStrip tabs={TABS} value={tab} onChange={setTab} />}
      <ScrollView key={tab} contentContainerStyle={styles.grid}>
        {tab === 'emoji' ? (
          COMMON_EMOJI.map((emoji) => (
            <Touchable key={emoji} aria-label={emoji} onPress={() => onPickEmoji(emoji)} style={styles.emojiCell}>
              <Text variant="display" maxFontSizeMultiplier={1}>
                {emoji}
              </Text>
            </Touchable>
          ))
        ) : (
          <>
            {BUNDLED_IMAGES[tab].map(({ name, label, source }) => (
              <Touchable
                key={name}
                aria-label={label}
                onPress={() => onPickImage({ type: tab, body: name })}
                style={styles[tab]}
              >
                <Image source={source} autoplay={!isMotionReduced} style={styles.image} />
              </Touchable>
            ))}
            <Text variant="micro" color="textMuted" isCentered style={styles.credit}>
              Artwork: Fluent Emoji © Microsoft, MIT License
            </Text>
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: '42%', backgroundColor: colors.surface },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  emojiCell: { width: '16.66%', height: 52, alignItems: 'center', justifyContent: 'center' },
  gif: { width: '33.33%', padding: spacing.xs },
  sticker: { width: '25%', padding: spacing.sm },
  image: { aspectRatio: 1, borderRadius: radii.md },
  credit: { width: '100%', padding: spacing.sm },
});
