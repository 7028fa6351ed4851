import type { UserSummary } from '@short-video/contract/users';
import type { ReactNode } from 'react';
import { type PagedSource, usePagedQuery } from '../../queries/use-paged-query';
import { PagedList, type PagedListProps } from '../../ui/PagedList';
import { UserRow } from '../../ui/UserRow';

interface UserListProps extends Pick<PagedListProps<UserSummary>, 'label' | 'emptyState'> {
  source: PagedSource<UserSummary>;
  renderAccessory: (user: UserSummary) => ReactNode;
  /** Defaults to true. */
  canOpenProfiles?: boolean;
}

/** Refetches on every visit, because other screens change who is in these lists. */
export function UserList({ source, renderAccessory, canOpenProfiles = true, ...listProps }: UserListProps): ReactNode {
  const query = usePagedQuery({ ...source, staleTime: 0 });
  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={(user) => user.id}
      renderItem={(user) => (
        <UserRow user={user} accessory={renderAccessory(user)} onPress={canOpenProfiles ? undefined : null} />
      )}
    />
  );
}
