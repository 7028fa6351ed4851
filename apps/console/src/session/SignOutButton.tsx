import { Button } from '@mantine/core';
import { IconLogout } from '@tabler/icons-react';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../api';
import { endSession } from './session';

export function SignOutButton(): ReactNode {
  const signOut = useMutation({ mutationFn: api.deleteCurrentSession, onSettled: endSession });
  return (
    <Button
      variant="default"
      leftSection={<IconLogout size={16} />}
      loading={signOut.isPending}
      onClick={() => signOut.mutate()}
    >
      Sign out
    </Button>
  );
}
