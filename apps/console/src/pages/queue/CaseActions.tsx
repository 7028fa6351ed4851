import { Button, Group, Kbd } from '@mantine/core';
import type { ReportCase, Resolution } from '@short-video/contract/staff';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { openFormModal } from '../../ui/ModalForm';
import { PenaltyForm } from './PenaltyForm';
import { useShortcuts } from './use-shortcuts';

export function CaseActions({
  reportCase,
  onResolved,
}: {
  reportCase: ReportCase;
  onResolved?: () => void;
}): ReactNode {
  async function resolveCase(resolution: Resolution): Promise<void> {
    await api.resolveReportCase(reportCase.id, resolution);
    onResolved?.();
  }
  const dismissal = useMutation({
    mutationFn: () => resolveCase({ action: 'dismiss' }),
    meta: { successMessage: 'Report dismissed' },
  });

  function openPenaltyForm(action: 'remove' | 'suspend', title: string): void {
    openFormModal(
      title,
      <PenaltyForm
        action={action}
        initialReason={reportCase.reasons[0]}
        sendRequest={(penalty) => resolveCase({ action, ...penalty })}
      />,
    );
  }

  const isContent = reportCase.targetType !== 'user';
  const suspensionTitle = `Suspend @${reportCase.author.handle}${isContent ? ' and remove this' : ''}`;
  const actions = [
    { key: 'D', label: 'Dismiss', color: 'accent', run: () => dismissal.mutate() },
    isContent && { key: 'R', label: 'Remove', color: 'danger', run: () => openPenaltyForm('remove', 'Remove content') },
    { key: 'S', label: 'Suspend', color: 'danger', run: () => openPenaltyForm('suspend', suspensionTitle) },
  ].filter((action) => action !== false);
  useShortcuts(dismissal.isPending ? {} : Object.fromEntries(actions.map(({ key, run }) => [key, run])));

  return (
    <Group gap="xs">
      {actions.map(({ key, label, color, run }) => (
        <Button
          key={key}
          variant="light"
          color={color}
          aria-keyshortcuts={key}
          disabled={dismissal.isPending}
          rightSection={
            <Kbd size="xs" aria-hidden>
              {key}
            </Kbd>
          }
          onClick={run}
        >
          {label}
        </Button>
      ))}
    </Group>
  );
}
