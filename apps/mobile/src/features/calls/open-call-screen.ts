import type { CallKind } from '@short-video/contract/calls';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `kind` is what this user agreed to. When two users call each other at once, the call may have the other kind. */
export function openCallScreen(callId: string, kind: CallKind): void {
  Keyboard.dismiss();
  router.push(`/calls/${callId}?kind=${kind}`);
}
