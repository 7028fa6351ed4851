import { ApiError } from '@short-video/contract/errors';
import { type InferResult, type Insertable, type RawBuilder, type Selectable, sql, type Updateable } from 'kysely';
import { isConstraintViolation, type QueryContext } from '../../infra/database/database';
import { defineQuery } from '../../infra/database/define-query';
import type { Users } from '../../infra/database/schema.generated';
import { isVisibleUser, type ViewerId } from '../access/access.predicates';
import { selectUserSummary } from '../access/access.selections';

export type UserRow = Selectable<Users>;
export type ProfileRow = InferResult<ReturnType<typeof selectProfiles>>[number];

export interface ProfileParams {
  viewerId: ViewerId;
  userId: string;
}

function rethrowHandleConflict(error: unknown, handle: string | undefined): never {
  throw isConstraintViolation(error, 'users_handle_key') || isConstraintViolation(error, 'users_handle_stem_key')
    ? new ApiError('handle_taken', `handle=${handle} is taken`)
    : error;
}

export function insertUser({ db }: QueryContext, user: Insertable<Users>): Promise<UserRow> {
  return db
    .insertInto('users')
    .values(user)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => rethrowHandleConflict(error, user.handle));
}

/** Skips the properties of `changes` that are undefined. */
export async function updateUser({ db }: QueryContext, id: string, changes: Updateable<Users>): Promise<void> {
  // `id` keeps the SET clause from being empty.
  await db
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => rethrowHandleConflict(error, changes.handle));
}

/** Applies no access check. */
export function getUser({ db }: QueryContext, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `userId=${id} not found`));
}

export function findUserByEmail({ db }: QueryContext, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Ignores final dots, which a mention treats as punctuation. */
export function hasHandleIn(handles: string[]): RawBuilder<boolean> {
  return sql`rtrim(users.handle, '.') = any(${handles.map((handle) => handle.replace(/\.+$/, ''))})`;
}

function selectProfiles(context: QueryContext, viewerId: ViewerId) {
  return context.db
    .selectFrom('users')
    .innerJoin('userStats', 'userStats.userId', 'users.id')
    .selectAll('users')
    .select([
      'followerCount',
      'followingCount',
      'likeCount',
      selectUserSummary(viewerId, 'users.id').as('summary'),
      sql<boolean>`exists (select from follows where follower_id = users.id and followee_id = ${viewerId})`.as(
        'isFollower',
      ),
    ])
    .where(isVisibleUser(context, viewerId, 'users.id'));
}

const selectProfile = defineQuery((context, { viewerId, userId }: ProfileParams) =>
  selectProfiles(context, viewerId).where('users.id', '=', userId),
);

export async function requireProfile(context: QueryContext, params: ProfileParams): Promise<ProfileRow> {
  const [profile] = await selectProfile(context, params);
  if (!profile) throw new ApiError('not_found', `userId=${params.userId} not found`);
  return profile;
}

export function requireProfileByHandle(
  context: QueryContext,
  { viewerId, handle }: { viewerId: string; handle: string },
): Promise<ProfileRow> {
  return selectProfiles(context, viewerId)
    .where(hasHandleIn([handle]))
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `handle=${handle} not found`));
}
