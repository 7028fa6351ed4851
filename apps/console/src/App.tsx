import { isStaffRole } from '@short-video/contract/staff-users';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from './api';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { ME_QUERY_KEY } from './query-client';
import { NoAccessPage } from './session/NoAccessPage';
import { getSessionToken, IsAdminContext } from './session/session';
import { SignInPage } from './session/SignInPage';
import { QueryView } from './ui/QueryView';

export function App(): ReactNode {
  const meQuery = useQuery({ queryKey: ME_QUERY_KEY, queryFn: () => (getSessionToken() ? api.getMe() : null) });
  return (
    <QueryView query={meQuery}>
      {(me) => {
        if (!me) return <SignInPage />;
        if (!isStaffRole(me.role)) return <NoAccessPage me={me} />;
        return (
          <IsAdminContext value={me.role === 'admin'}>
            <ConsoleLayout me={me} />
          </IsAdminContext>
        );
      }}
    </QueryView>
  );
}
