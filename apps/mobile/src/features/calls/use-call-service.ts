import { useEffect, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useIsForeground } from '../../hooks/use-is-foreground';

/** Runs the call service until the unmount. Android lets it start only in the foreground, with the microphone granted. */
export function useCallService(hasMicrophone: boolean): void {
  const { rooms } = useDependencies();
  const isForeground = useIsForeground();
  const [shouldRun, setShouldRun] = useState(false);
  if (!shouldRun && hasMicrophone && isForeground) setShouldRun(true);
  useEffect(() => (shouldRun ? rooms.startCallService() : undefined), [rooms, shouldRun]);
}
