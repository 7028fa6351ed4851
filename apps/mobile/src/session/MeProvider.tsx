import type { User } from '@short-video/contract/users';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useDependencies } from '../dependencies/app-dependencies';
import { createRequiredContext } from '../hooks/create-required-context';
import { useLocalDatabase } from '../storage/local-database';
import { saveUser } from './session-persistence';

export const ME_QUERY_KEY = ['me'];

const [MeContext, useMe] = createRequiredContext<User>('MeContext');
export { useMe };

export function MeProvider({ initialUser, children }: PropsWithChildren<{ initialUser: User }>): ReactNode {
  const { api } = useDependencies();
  const database = useLocalDatabase();
  const { data: me } = useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: api.getMe,
    initialData: initialUser,
    initialDataUpdatedAt: 0,
  });
  useEffect(() => void saveUser(database, me), [database, me]);

  return <MeContext value={me}>{children}</MeContext>;
}
