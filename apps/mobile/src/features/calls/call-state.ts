import { createRequiredContext } from '../../hooks/create-required-context';

interface CallState {
  /** Whether this phone has a call open. A notification or a link can open other screens over it. */
  isInCall: boolean;
  setIsInCall: (isInCall: boolean) => void;
}

export const [CallStateContext, useCallState] = createRequiredContext<CallState>('CallState');
