import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';

interface CoverThumbnailProps {
  url: string | null;
  /** The icon set has no number sign. */
  symbol: IconName | '#';
  size?: number;
}

/** The square picture of a hashtag or a Sound, with a symbol over it. */
export function CoverThumbnail({ url, symbol, size = 48 }: CoverThumbnailProps): ReactNode {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Image source={url} transition={120} style={styles.image} />
      {symbol === '#' ? (
        <Text
          aria-hidden
          variant="title"
          allowFontScaling={false}
          isOverVideo
          style={{ fontSize: size / 2, lineHeight: size }}
        >
          #
        </Text>
      ) : (
        <Icon name={symbol} size={0.4 * size} isOverVideo />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  image: { ...StyleSheet.absoluteFill, opacity: 0.7 },
});
