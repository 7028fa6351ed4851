import type { ServerEvent } from '@short-video/contract/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../dependencies/app-dependencies';

export function useRealtimeEvent<Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void): void {
  const { realtime } = useDependencies();
  const handlePayload = useEffectEvent(listener);
  useEffect(() => realtime.addEventListener(event, (payload) => handlePayload(payload)), [realtime, event]);
}

/** Calls `listener` after each connection. Events that were emitted while disconnected are lost. */
export function useRealtimeConnect(listener: () => void): void {
  const { realtime } = useDependencies();
  const handleConnect = useEffectEvent(listener);
  useEffect(() => realtime.addConnectionListener((isConnected) => isConnected && handleConnect()), [realtime]);
}
