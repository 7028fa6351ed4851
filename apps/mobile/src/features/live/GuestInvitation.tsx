import type { LiveStream } from '@short-video/contract/live';
import type { ReactNode } from 'react';
import { useMe } from '../../session/MeProvider';
import { PromptCard } from '../rooms/PromptCard';
import { useSetGuestState } from './use-set-guest-state';

export function GuestInvitation({ stream }: { stream: LiveStream }): ReactNode {
  const setGuestState = useSetGuestState(stream.id, useMe().id);
  return (
    <PromptCard
      title="You’re invited to join as a guest"
      message="Your camera and microphone turn on, and everyone here can see and hear you."
      actions={[
        { label: 'Not now', onPress: () => setGuestState('none') },
        { label: 'Join', variant: 'primary', onPress: () => setGuestState('accepted') },
      ]}
    />
  );
}
