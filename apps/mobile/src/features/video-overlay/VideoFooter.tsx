import type { Video } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../session/MeProvider';
import { IconButton } from '../../ui/IconButton';
import { formatRemixCredit, REMIX_OPTIONS } from '../studio/remix/remix-options';
import { useMonetization } from '../wallet/use-monetization';
import { FooterLink } from './FooterLink';

function RemixCredit({ remix: { type, source } }: { remix: NonNullable<Video['remix']> }): ReactNode {
  if (!source) return null;
  return (
    <FooterLink
      icon={REMIX_OPTIONS[type].icon}
      label={formatRemixCredit(type, source.authorHandle)}
      onPress={() => router.push(`/videos/${source.id}`)}
    />
  );
}

/** The title of the Sound or the credit of a remix, and the gift button. */
export function VideoFooter({ video: { id, authorId, sound, remix } }: { video: Video }): ReactNode {
  const isOwnVideo = useMe().id === authorId;
  const { canSpendCoins } = useMonetization();
  return (
    <View style={styles.footer}>
      {remix && <RemixCredit remix={remix} />}
      {sound && (
        <FooterLink icon="musical-note" label={sound.title} onPress={() => router.push(`/sounds/${sound.id}`)} />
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
  giftButton: { marginLeft: 'auto' },
});
