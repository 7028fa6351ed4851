import { Button } from '@mantine/core';
import type { ManagedUser } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';
import { openFormModal } from '../../ui/ModalForm';
import { PenaltyForm } from '../queue/PenaltyForm';

export function SuspensionButton({ user }: { user: ManagedUser }): ReactNode {
  if (user.status === 'suspended') {
    return (
      <ActionButton label="Restore" successMessage="Account restored" sendRequest={() => api.restoreUser(user.id)} />
    );
  }
  const form = <PenaltyForm action="suspend" sendRequest={(suspension) => api.suspendUser(user.id, suspension)} />;
  return (
    <Button variant="light" color="danger" onClick={() => openFormModal(`Suspend @${user.handle}`, form)}>
      Suspend
    </Button>
  );
}
