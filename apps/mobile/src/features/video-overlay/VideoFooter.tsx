import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useMonetization } from '../wallet/use-monetization';

/** The title of the Sound, and the gift button. */
export function VideoFooter({ video: { id, authorId, sound } }: { video: Video }): ReactNode {
  const isOwnVideo = useMe().id === authorId;
  const { canSpendCoins } = useMonetization();
  return (
    <View style={styles.footer}>
      {sound && (
        <Touchable
          role="link"
          aria-label={sound.title}
          onPress={() => router.push(`/sounds/${sound.id}`)}
          style={styles.sound}
        >
          <Icon name="musical-note" size={14} isOverVideo />
          <Text variant="caption" isOverVideo numberOfLines={1} style={styles.soundTitle}>
            {sound.title}
          </Text>
        </Touchable>
      )}
      {canSpendCoins && !isOwnVideo && (
        <IconButton
          isOverVideo
          icon="gift"
          label="Send a gift"
          onPress={() => router.push({ pathname: '/sheets/gifts', params: { toId: authorId, videoId: id } })}
          style={styles.giftButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', pointerEvents: 'box-none' },
  sound: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  soundTitle: { flexShrink: 1 },
  giftButton: { marginLeft: 'auto' },
});
