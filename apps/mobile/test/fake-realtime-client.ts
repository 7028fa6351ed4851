import { NetworkError } from '@short-video/client/http';
import type { ClientEvent, ServerEvent } from '@short-video/contract/realtime';
import { act } from '@testing-library/react-native';

/** A RealtimeClient whose server side is the test. */
export function createFakeRealtimeClient() {
  const eventListeners = new Set<{ name: string; listener: (payload: unknown) => void }>();
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  const responders = new Map<string, (payload: unknown) => unknown>();
  const sentEvents: { name: string; payload: unknown }[] = [];
  let isConnected = false;

  function setConnected(newValue: boolean) {
    if (isConnected === newValue) return;
    isConnected = newValue;
    connectionListeners.forEach((listener) => listener(newValue));
  }

  return {
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    isConnected: () => isConnected,
    sendEvent: async (event: ClientEvent, input: unknown) => {
      if (!isConnected) throw new NetworkError(`event=${event.name} was not sent: socket is disconnected`);
      const payload = event.payload.parse(input);
      sentEvents.push({ name: event.name, payload });
      return responders.get(event.name)?.(payload);
    },
    addEventListener: ({ name }, listener) => {
      const entry = { name, listener };
      eventListeners.add(entry);
      return () => void eventListeners.delete(entry);
    },
    addConnectionListener: (listener) => {
      connectionListeners.add(listener);
      return () => void connectionListeners.delete(listener);
    },

    sentEvents,
    /** `respond` returns the acknowledgement, or throws an ApiError. */
    mockEvent: (event: ClientEvent, respond: (payload) => unknown) => responders.set(event.name, respond),
    emitServerEvent: <Payload>(event: ServerEvent<Payload>, payload: Payload) =>
      act(() =>
        eventListeners.forEach(({ name, listener }) => name === event.name && listener(event.payload.parse(payload))),
      ),
  };
}
