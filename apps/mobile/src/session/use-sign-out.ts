import { useDependencies } from '../dependencies/app-dependencies';
import { confirmAction } from '../ui/confirm-action';
import { endSession } from './session-store';

export function useSignOut(): () => void {
  const { api } = useDependencies();
  return () =>
    confirmAction({
      title: 'Sign out?',
      message: 'Your drafts stay on this phone.',
      confirmLabel: 'Sign out',
      onConfirm: () => {
        // The phone forgets its token even when the server is unreachable.
        api.deleteCurrentSession().catch(() => undefined);
        endSession();
      },
    });
}
