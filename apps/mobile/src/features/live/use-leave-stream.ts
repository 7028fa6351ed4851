import type { LiveStreamDetail } from '@short-video/contract/live';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { confirmAction } from '../../ui/confirm-action';
import { goBack } from '../../ui/go-back';
import { liveQueryKeys, storeStreamChange } from './live-queries';

/** Returns the function that leaves the screen. The host is asked first, also by the back button, and ends the stream. */
export function useLeaveStream(stream: LiveStreamDetail): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const me = useMe();
  const isHost = stream.hostId === me.id;

  const { mutate: endStream } = useMutation({
    mutationFn: () => api.endLiveStream(stream.id),
    onSuccess: () => {
      storeStreamChange(queryClient, stream.id, () => ({ status: 'ended' }));
      void queryClient.invalidateQueries({ queryKey: liveQueryKeys.list });
    },
  });
  const confirmEnd = (): void =>
    confirmAction({ title: 'End your LIVE?', confirmLabel: 'End now', onConfirm: endStream });
  usePreventRemove(isHost, confirmEnd);

  const releaseGuestSeat = useEffectEvent(() => {
    // If this fails, the server frees the seat when the guest has not reconnected in time.
    if (stream.guestState === 'accepted') api.removeGuest(stream.id, me.id).catch(() => undefined);
  });
  useEffect(() => () => releaseGuestSeat(), []);

  return isHost ? confirmEnd : goBack;
}
