import { useIsFocused, usePathname } from 'expo-router';
import { useState } from 'react';
import { useIsForeground } from './use-is-foreground';

/** Whether the app is in the foreground and the screen is focused or covered only by a sheet. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const pathname = usePathname();
  const [wasFocusedBeforeSheet, setWasFocusedBeforeSheet] = useState(isFocused);

  const isSheetOpen = pathname.startsWith('/sheets/');
  if (!isSheetOpen && wasFocusedBeforeSheet !== isFocused) setWasFocusedBeforeSheet(isFocused);
  return isForeground && (isFocused || (isSheetOpen && wasFocusedBeforeSheet));
}
