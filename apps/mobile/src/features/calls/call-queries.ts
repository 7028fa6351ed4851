import type { Call } from '@short-video/contract/calls';
import { type QueryClient, useMutation, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';

export const callQueryKeys = {
  all: ['calls'],
  incoming: ['calls', 'incoming'],
  byId: (callId: string) => ['calls', callId],
};

export function isCallOpen({ status }: Call): boolean {
  return status === 'ringing' || status === 'connected';
}

/** Responses and events arrive in any order, so a call never goes back to an earlier status. */
export function storeCall(queryClient: QueryClient, call: Call): void {
  const cachedCall = queryClient.getQueryData<Call>(callQueryKeys.byId(call.id));
  if (cachedCall && (!isCallOpen(cachedCall) || call.status === 'ringing')) return;

  queryClient.setQueryData(callQueryKeys.byId(call.id), call);
  queryClient.setQueryData<Call | null>(callQueryKeys.incoming, (incomingCall) => {
    if (call.status === 'ringing' && call.peer.id === call.callerId) return call;
    return incomingCall?.id === call.id ? null : incomingCall;
  });
}

/** Returns the function that declines, cancels or hangs up the call. */
export function useEndCall(callId: string): () => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => api.endCall(callId),
    onSuccess: (call) => storeCall(queryClient, call),
    // Hanging up must release the microphone without a network too. The server then times the call out.
    onError: () => {
      queryClient.setQueryData<Call>(callQueryKeys.byId(callId), (call) => call && { ...call, status: 'ended' });
      queryClient.setQueryData(callQueryKeys.incoming, null);
    },
    meta: { hasInlineError: true },
  });
  return mutate;
}
