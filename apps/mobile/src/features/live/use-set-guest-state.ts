import type { GuestState } from '@short-video/contract/live-viewers';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';

/** Returns the function that changes a viewer's guestState. The result arrives as an event. */
export function useSetGuestState(streamId: string, userId: string): (state: GuestState) => void {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (state: GuestState) =>
      state === 'none' ? api.removeGuest(streamId, userId) : api.setGuestState(streamId, userId, state),
  }).mutate;
}
