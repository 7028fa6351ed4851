import type { LiveStreamDetail } from '@short-video/contract/live';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { confirmAction } from '../../ui/confirm-action';
import { RoundButton } from '../rooms/RoundButton';

export function BattleButton({ stream: { id, battle } }: { stream: LiveStreamDetail }): ReactNode {
  const { api } = useDependencies();
  const { mutate: endBattle } = useMutation({ mutationFn: api.endBattle });

  if (battle?.status === 'active') {
    const confirmEnd = (): void =>
      confirmAction({
        title: 'End the battle now?',
        message: 'The current score decides the winner.',
        confirmLabel: 'End battle',
        onConfirm: () => endBattle(battle.id),
      });
    return <RoundButton icon="flash-off" label="End battle" isSelected onPress={confirmEnd} />;
  }
  return (
    <RoundButton
      icon="flash"
      label="Start a battle"
      iconColor="accent"
      isDisabled={battle?.status === 'invited'}
      onPress={() => router.push(`/sheets/battle?streamId=${id}`)}
    />
  );
}
