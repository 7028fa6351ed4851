import { ApiError } from '@short-video/contract/errors';
import type { Page, PageQuery } from '@short-video/contract/pagination';
import type { ManagedUserFilter } from '@short-video/contract/staff-users';
import { sql } from 'kysely';
import type { QueryContext } from '../../infra/database/database';
import { fetchPage } from '../../infra/database/pagination';
import type { UserRow } from '../users/users.repository';

/** Bounds the rows that a short search text makes PostgreSQL sort. */
const MAX_NAME_MATCH_COUNT = 500;

export function lockUser({ db }: QueryContext, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${userId} not found`));
}

/** Applies no access check: staff also find suspended users and users who block them. */
export function listManagedUserRows(
  { db, clock }: QueryContext,
  { search, group, ...pageQuery }: PageQuery & ManagedUserFilter,
): Promise<Page<UserRow>> {
  const groupConditions = {
    staff: sql<boolean>`role in ('moderator', 'admin')`,
    suspended: sql<boolean>`suspended_at is not null and (suspended_until <= ${clock.now()}) is not true`,
  };
  let users = db.selectFrom('users').selectAll();
  if (group) users = users.where(groupConditions[group]);
  if (search) {
    users = users.where(sql<boolean>`id = any(array(
      select id from users where email = lower(${search}) or handle = ltrim(lower(${search}), '@')
      union (
        select id from users where get_user_keys(handle, name) @@ (select get_name_query(${search}, false))
        limit ${sql.lit(MAX_NAME_MATCH_COUNT)}
      )
    ))`);
  }
  return fetchPage(users, pageQuery, { sortColumn: 'createdAt', sortType: 'time', idColumn: 'id' });
}
