import type { Battle } from '@short-video/contract/battles';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showToast } from '../../ui/Toast';
import { useLiveStreamQuery } from '../live/live-queries';
import { PromptCard } from '../rooms/PromptCard';
import { getBattleSide } from './battle-state';

interface BattleInvitationProps {
  battle: Battle;
  streamId: string;
}

function OpenInvitation({ battle, streamId }: BattleInvitationProps): ReactNode {
  const { api } = useDependencies();
  const opponentName = useLiveStreamQuery(getBattleSide(battle, streamId).opponentStreamId).data?.host.name;
  const accept = useMutation({ mutationFn: () => api.acceptBattle(battle.id) });
  const { mutate: declineBattle } = useMutation({ mutationFn: () => api.endBattle(battle.id) });
  if (opponentName === undefined) return null;

  if (battle.streamAId === streamId) {
    return (
      <PromptCard
        title={`Waiting for ${opponentName}…`}
        actions={[{ label: 'Cancel invitation', onPress: declineBattle }]}
      />
    );
  }
  return (
    <PromptCard
      title={`Battle with ${opponentName}?`}
      message="Whoever gets more gift coins in 5 minutes wins."
      actions={[
        { label: 'Decline', onPress: declineBattle },
        { label: 'Battle', variant: 'primary', isLoading: accept.isPending, onPress: accept.mutate },
      ]}
    />
  );
}

/** Shows a host the invitation that they have sent or received, and tells its sender if it comes to nothing. */
export function BattleInvitation({ battle, streamId }: BattleInvitationProps): ReactNode {
  const isOwnInvitationDeclined = battle.status === 'declined' && battle.streamAId === streamId;
  useEffect(() => {
    if (isOwnInvitationDeclined) showToast('The battle didn’t start.');
  }, [isOwnInvitationDeclined]);
  return battle.status === 'invited' && <OpenInvitation battle={battle} streamId={streamId} />;
}
