import { Button, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { getErrorMessage } from './error-messages';

interface ModalFormProps<Values extends Record<string, unknown>> extends PropsWithChildren {
  form: UseFormReturnType<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
}

export function openFormModal(title: string, children: ReactNode): void {
  modals.open({ title, children, closeOnClickOutside: false });
}

/** The content of `openFormModal`. It closes on success, and keeps its values on failure. */
export function ModalForm<Values extends Record<string, unknown>>({
  form,
  sendRequest,
  submitLabel,
  successMessage,
  isDestructive,
  children,
}: ModalFormProps<Values>): ReactNode {
  const submission = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => modals.closeAll(),
    meta: { successMessage, hasInlineError: true },
  });
  return (
    <form noValidate onSubmit={form.onSubmit((values) => submission.mutate(values))}>
      <Stack>
        {children}
        {submission.error && (
          <Text role="alert" size="sm" c="danger">
            {getErrorMessage(submission.error)}
          </Text>
        )}
        <Group justify="flex-end">
          <Button variant="default" onClick={() => modals.closeAll()}>
            Cancel
          </Button>
          <Button type="submit" color={isDestructive ? 'danger' : 'accent'} loading={submission.isPending}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
