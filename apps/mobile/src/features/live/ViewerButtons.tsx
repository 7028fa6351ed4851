import type { LiveStreamDetail } from '@short-video/contract/live';
import { liveClientEvents } from '@short-video/contract/live-activity';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { playHaptic } from '../../ui/haptics';
import { RoundButton } from '../rooms/RoundButton';
import { useMonetization } from '../wallet/use-monetization';
import { useSetGuestState } from './use-set-guest-state';

const GUEST_BUTTONS = {
  none: { icon: 'people', label: 'Ask to join' },
  requested: { icon: 'hourglass', label: 'Cancel your request to join', isSelected: true },
  invited: { icon: 'people', label: 'Ask to join', isDisabled: true },
  accepted: { icon: 'exit', label: 'Stop being a guest', fillColor: 'danger' },
} as const;

export function ViewerButtons({ stream, onLike }: { stream: LiveStreamDetail; onLike: () => void }): ReactNode {
  const { id: streamId, hostId, guestState } = stream;
  const { realtime } = useDependencies();
  const me = useMe();
  const { canSpendCoins } = useMonetization();
  const setGuestState = useSetGuestState(streamId, me.id);
  const { mutate: sendCheer } = useMutation({
    mutationFn: () => realtime.sendEvent(liveClientEvents.cheer, { streamId }),
    onMutate: playHaptic,
  });

  return (
    <>
      {me.ageBand === 'adult' && (
        <RoundButton
          {...GUEST_BUTTONS[guestState]}
          onPress={() => setGuestState(guestState === 'none' ? 'requested' : 'none')}
        />
      )}
      <RoundButton icon="megaphone" label="Cheer" iconColor="accent" onPress={sendCheer} />
      {canSpendCoins && (
        <RoundButton
          icon="gift"
          label="Send a gift"
          iconColor="coin"
          onPress={() => router.push(`/sheets/gifts?toId=${hostId}&streamId=${streamId}`)}
        />
      )}
      <RoundButton icon="heart" label="Like" iconColor="danger" onPress={onLike} />
    </>
  );
}
