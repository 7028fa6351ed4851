import type { UserSummary } from '@short-video/contract/users';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { confirmAction } from '../../ui/confirm-action';
import { showToast } from '../../ui/Toast';
import { hideUser } from './hide-user';

/** Returns a function that asks for confirmation, blocks the user, and then calls `onBlocked`. */
export function useBlockUser(): (user: Pick<UserSummary, 'id' | 'name'>, onBlocked?: () => void) => void {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ({ userId }: { userId: string; onBlocked?: () => void }) => api.blockUser(userId),
    onSuccess: async (_response, { userId, onBlocked }) => {
      await hideUser(queryClient, userId);
      showToast('Blocked. You can undo this in Settings.');
      onBlocked?.();
    },
  });
  return (user, onBlocked) =>
    confirmAction({
      title: `Block ${user.name}?`,
      message:
        'You won’t see each other’s profiles, videos or comments, and can’t message or call each other. They won’t be notified.',
      confirmLabel: 'Block',
      onConfirm: () => mutate({ userId: user.id, onBlocked }),
    });
}
