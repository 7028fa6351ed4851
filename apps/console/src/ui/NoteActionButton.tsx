import { Button, Textarea } from '@mantine/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { ModalForm, openFormModal } from './ModalForm';
import { useSchemaForm } from './use-schema-form';

interface NoteActionProps {
  label: string;
  field: { label: string; description: string; schema: z.ZodType };
  sendRequest: (note: string) => Promise<unknown>;
  successMessage: string;
  isDestructive?: boolean;
}

function NoteForm({ label, field: { schema, ...fieldProps }, sendRequest, ...formProps }: NoteActionProps): ReactNode {
  const form = useSchemaForm({ note: schema }, { note: '' });
  return (
    <ModalForm {...formProps} form={form} submitLabel={label} sendRequest={({ note }) => sendRequest(note)}>
      <Textarea {...fieldProps} rows={3} data-autofocus {...form.getInputProps('note')} />
    </ModalForm>
  );
}

/** A button that asks for a note in a dialog before it sends its request. */
export function NoteActionButton({ title, ...props }: NoteActionProps & { title: string }): ReactNode {
  return (
    <Button
      variant="light"
      color={props.isDestructive ? 'danger' : 'accent'}
      onClick={() => openFormModal(title, <NoteForm {...props} />)}
    >
      {props.label}
    </Button>
  );
}
