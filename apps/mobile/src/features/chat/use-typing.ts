import { messagingEvents } from '@short-video/contract/messaging';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useRealtimeEvent } from '../../realtime/use-realtime-event';

const TYPING_EVENT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns the function to call on each keystroke. */
export function useSendTyping(recipientId: string): () => void {
  const { realtime } = useDependencies();
  const lastSentAtMsRef = useRef(0);
  return () => {
    if (Date.now() - lastSentAtMsRef.current < TYPING_EVENT_INTERVAL_MS) return;
    lastSentAtMsRef.current = Date.now();
    // A lost typing event needs neither a retry nor a notice.
    realtime.sendEvent(messagingEvents.sendTyping, { recipientId }).catch(() => undefined);
  };
}

export function useIsPeerTyping(peerId: string): boolean {
  const [typingEventCount, setTypingEventCount] = useState(0);
  useRealtimeEvent(messagingEvents.typingReceived, ({ senderId }) => {
    if (senderId === peerId) setTypingEventCount((count) => count + 1);
  });
  useRealtimeEvent(messagingEvents.messageReceived, ({ message }) => {
    if (message.senderId === peerId) setTypingEventCount(0);
  });
  useEffect(() => {
    if (typingEventCount === 0) return;
    const timer = setTimeout(() => setTypingEventCount(0), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typingEventCount]);
  return typingEventCount > 0;
}
