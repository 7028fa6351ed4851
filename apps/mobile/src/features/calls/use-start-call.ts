import type { CallKind } from '@short-video/contract/calls';
import type { UserSummary } from '@short-video/contract/users';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useDependencies } from '../../dependencies/app-dependencies';
import { storeCall } from './call-queries';
import { openCallScreen } from './open-call-screen';

/** Returns the function that rings a user and opens the Call screen. A failure shows a notice. */
export function useStartCall(): (peer: Pick<UserSummary, 'id'>, kind: CallKind) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: api.startCall,
    onSuccess: (call, { kind }) => {
      storeCall(queryClient, call);
      openCallScreen(call.id, kind);
    },
  });
  return (peer, kind) => {
    if (!isPending) mutate({ id: randomUUID(), calleeId: peer.id, kind });
  };
}
