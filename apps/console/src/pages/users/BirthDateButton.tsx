import { Button, TextInput } from '@mantine/core';
import { birthDateSchema } from '@short-video/contract/auth';
import type { ManagedUser } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ModalForm, openFormModal } from '../../ui/ModalForm';
import { useSchemaForm } from '../../ui/use-schema-form';

function BirthDateForm({ userId }: { userId: string }): ReactNode {
  const form = useSchemaForm({ birthDate: birthDateSchema }, { birthDate: '' });
  return (
    <ModalForm
      form={form}
      submitLabel="Save"
      successMessage="Birth date corrected"
      sendRequest={({ birthDate }) => api.correctBirthDate(userId, birthDate)}
    >
      <TextInput
        type="date"
        label="Birth date"
        description="Only the owner can see the current date. If the new one makes an adult a teen, they are signed out and get teen privacy settings."
        data-autofocus
        {...form.getInputProps('birthDate')}
      />
    </ModalForm>
  );
}

export function BirthDateButton({ user }: { user: ManagedUser }): ReactNode {
  return (
    <Button
      variant="default"
      onClick={() => openFormModal(`Correct the age of @${user.handle}`, <BirthDateForm userId={user.id} />)}
    >
      Correct birth date
    </Button>
  );
}
