import type { LiveStreamDetail } from '@short-video/contract/live';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../ui/format';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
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
        {requestCount > 0 && (
          <Text aria-hidden variant="micro" color="onAccent" isCentered maxFontSizeMultiplier={1} style={styles.badge}>
            {requestCount}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    minWidth: spacing.lg,
    padding: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
