import type { UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { ActionButton } from '../../ui/ActionButton';

export function RevokeBadgeButton({ user }: { user: UserSummary }): ReactNode {
  if (!user.verified) return null;
  return (
    <ActionButton
      label="Revoke badge"
      isDestructive
      confirmation={{ title: `Revoke the badge of @${user.handle}?`, message: 'They will have to request it again.' }}
      successMessage="Badge revoked"
      sendRequest={() => api.revokeBadge(user.id)}
    />
  );
}
