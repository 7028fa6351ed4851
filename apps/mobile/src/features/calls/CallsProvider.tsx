import { callUpdateEvent } from '@short-video/contract/calls';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useRealtimeConnect, useRealtimeEvent } from '../../realtime/use-realtime-event';
import { callQueryKeys, storeCall } from './call-queries';
import { CallStateContext } from './call-state';
import { IncomingCallBanner } from './IncomingCallBanner';

/** Keeps calls up to date, and rings over any screen. */
export function CallsProvider({ children }: PropsWithChildren): ReactNode {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const [isInCall, setIsInCall] = useState(false);
  const callState = useMemo(() => ({ isInCall, setIsInCall }), [isInCall]);
  const { data: incomingCall } = useQuery({
    queryKey: callQueryKeys.incoming,
    queryFn: async () => (await api.getIncomingCall()).call,
    staleTime: 0,
  });
  useRealtimeEvent(callUpdateEvent, (call) => {
    storeCall(queryClient, call);
    // A response that is in flight may be older than this event, so its request is replaced.
    void queryClient.refetchQueries({ queryKey: callQueryKeys.all, fetchStatus: 'fetching' });
  });
  useRealtimeConnect(() => void queryClient.invalidateQueries({ queryKey: callQueryKeys.all }));

  return (
    <CallStateContext value={callState}>
      {children}
      {incomingCall && <IncomingCallBanner key={incomingCall.id} call={incomingCall} />}
    </CallStateContext>
  );
}
