import { Input, NativeSelect, SegmentedControl, Textarea } from '@mantine/core';
import { noteSchema, type ReportReason } from '@short-video/contract/moderation';
import { reasonLabels, suspensionPeriods } from '@short-video/contract/moderation-labels';
import type { Suspension } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { toOptions } from '../../ui/format';
import { ModalForm } from '../../ui/ModalForm';
import { useSchemaForm } from '../../ui/use-schema-form';

const WORDING = {
  remove: { submitLabel: 'Remove', successMessage: 'Content removed' },
  suspend: { submitLabel: 'Suspend', successMessage: 'Account suspended' },
};

interface PenaltyFormProps {
  action: keyof typeof WORDING;
  initialReason?: ReportReason;
  sendRequest: (penalty: Suspension) => Promise<unknown>;
}

export function PenaltyForm({ action, initialReason = 'other', sendRequest }: PenaltyFormProps): ReactNode {
  const form = useSchemaForm({ note: noteSchema }, { reason: initialReason, note: '', periodIndex: 0 });
  return (
    <ModalForm
      {...WORDING[action]}
      form={form}
      isDestructive
      sendRequest={({ periodIndex, ...values }) =>
        sendRequest({ ...values, durationDays: suspensionPeriods[periodIndex]?.durationDays ?? null })
      }
    >
      <NativeSelect label="Reason" data-autofocus data={toOptions(reasonLabels)} {...form.getInputProps('reason')} />
      {action === 'suspend' && (
        <Input.Wrapper label="Period">
          <SegmentedControl
            aria-label="Period"
            fullWidth
            bg="dark.7"
            data={suspensionPeriods.map(({ label }, index) => ({ label, value: index }))}
            {...form.getInputProps('periodIndex')}
          />
        </Input.Wrapper>
      )}
      <Textarea
        label="Note to the user"
        description="Optional. They see it with the reason."
        rows={3}
        {...form.getInputProps('note')}
      />
    </ModalForm>
  );
}
