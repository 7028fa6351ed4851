import { Button, NativeSelect } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ManagedUser } from '@short-video/contract/staff-users';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { toOptions } from '../../ui/format';
import { ModalForm, openFormModal } from '../../ui/ModalForm';
import { roleLabels } from './UserBadges';

function RoleForm({ user }: { user: ManagedUser }): ReactNode {
  const form = useForm({ initialValues: { role: user.role } });
  return (
    <ModalForm
      form={form}
      submitLabel="Save"
      successMessage="Role changed"
      sendRequest={({ role }) => api.setUserRole(user.id, role)}
    >
      <NativeSelect
        label="Role"
        description="Moderators review content and accounts. Admins also manage roles, payouts and the creator fund."
        data-autofocus
        data={toOptions(roleLabels)}
        {...form.getInputProps('role')}
      />
    </ModalForm>
  );
}

export function RoleButton({ user }: { user: ManagedUser }): ReactNode {
  return (
    <Button
      variant="default"
      onClick={() => openFormModal(`Change access for @${user.handle}`, <RoleForm user={user} />)}
    >
      Change role
    </Button>
  );
}
