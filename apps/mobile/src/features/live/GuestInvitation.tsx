import type { ReactNode } from 'react';
import { useMe } from '../../session/MeProvider';
import { PromptCard } from '../rooms/PromptCard';
import { useSetGuestState } from './use-set-guest-state';

export function GuestInvitation({ streamId, onAccept }: { streamId: string; onAccept: () => void }): ReactNode {
  const setGuestState = useSetGuestState(streamId, useMe().id);
  function acceptInvitation(): void {
    onAccept();
    setGuestState('accepted');
  }
  return (
    <PromptCard
      title="You’re invited to join as a guest"
      message="Your camera and microphone turn on, and everyone here can see and hear you."
      actions={[
        { label: 'Not now', onPress: () => setGuestState('none') },
        { label: 'Join', variant: 'primary', onPress: acceptInvitation },
      ]}
    />
  );
}
