import type { LiveStreamDetail } from '@short-video/contract/live';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../ui/CountBadge';
import { formatQuantity } from '../../ui/format';
import { BattleButton } from '../battles/BattleButton';
import { RoundButton } from '../rooms/RoundButton';
import { useViewersQuery } from './viewer-queries';

export function HostButtons({ stream }: { stream: LiveStreamDetail }): ReactNode {
  const guests = useViewersQuery(stream.id, 'guests').data ?? [];
  const requestCount = guests.filter(({ guestState }) => guestState === 'requested').length;
  return (
    <>
      {stream.audience === 'everyone' && <BattleButton stream={stream} />}
      <View>
        <RoundButton
          icon="people"
          label={
            requestCount > 0 ? `Guests and viewers, ${formatQuantity(requestCount, 'request')}` : 'Guests and viewers'
          }
          onPress={() => router.push(`/sheets/live-viewers?streamId=${stream.id}`)}
        />
        <CountBadge count={requestCount} style={styles.badge} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
