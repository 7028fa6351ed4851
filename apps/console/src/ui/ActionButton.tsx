import { Button, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface ActionButtonProps {
  label: string;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  /** Asked before the request is sent. */
  confirmation?: { title: string; message: string };
  isDestructive?: boolean;
}

export function ActionButton({
  label,
  sendRequest,
  successMessage,
  confirmation,
  isDestructive,
}: ActionButtonProps): ReactNode {
  const action = useMutation({ mutationFn: sendRequest, meta: { successMessage } });
  const color = isDestructive ? 'danger' : 'accent';

  function handleClick(): void {
    if (!confirmation) return action.mutate();
    modals.openConfirmModal({
      title: confirmation.title,
      children: <Text size="sm">{confirmation.message}</Text>,
      labels: { confirm: label, cancel: 'Cancel' },
      confirmProps: { color },
      onConfirm: () => action.mutate(),
    });
  }

  return (
    <Button variant="light" color={color} loading={action.isPending} onClick={handleClick}>
      {label}
    </Button>
  );
}
