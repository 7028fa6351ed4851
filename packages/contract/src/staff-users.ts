import { z } from 'zod';
import { birthDateSchema } from './auth';
import { noteSchema, reportReasonSchema } from './moderation';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, timestampSchema } from './route';
import { createTextSchema } from './text';
import { type Role, roleSchema, userSchema, userSummarySchema } from './users';

const MAX_SUSPENSION_DAYS = 365;
const MAX_USER_SEARCH_LENGTH = 254;

export function isStaffRole(role: Role): boolean {
  return role === 'moderator' || role === 'admin';
}

export const suspensionSchema = z.object({
  reason: reportReasonSchema,
  /** Shown to the suspended user. */
  note: noteSchema.optional(),
  /** null suspends indefinitely. */
  durationDays: z.int().min(1).max(MAX_SUSPENSION_DAYS).nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

/** A user as staff see them. Email address, birth date and age band are returned to their owner only. */
const managedUserSchema = userSummarySchema.extend({
  ...userSchema.pick({ bio: true, role: true, status: true, createdAt: true }).shape,
  /** null unless the user is suspended for a period. */
  suspendedUntil: timestampSchema.nullable(),
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

const managedUserFilterSchema = z
  .object({
    /** Part of a handle or name, or a whole email address. */
    search: createTextSchema(MAX_USER_SEARCH_LENGTH),
    group: z.enum(['suspended', 'staff']),
  })
  .partial();
export type ManagedUserFilter = z.infer<typeof managedUserFilterSchema>;

export const staffUserRoutes = {
  listManagedUsers: defineRoute({
    method: 'GET',
    path: '/v1/staff/users',
    access: 'moderator',
    query: pageQuerySchema.extend(managedUserFilterSchema.shape),
    response: createPageSchema(managedUserSchema),
  }),
  getManagedUser: defineRoute({
    method: 'GET',
    path: '/v1/staff/users/:id',
    access: 'moderator',
    params: idParamsSchema,
    response: managedUserSchema,
  }),
  suspendUser: defineRoute({
    method: 'PUT',
    path: '/v1/staff/users/:id/suspension',
    access: 'moderator',
    params: idParamsSchema,
    body: suspensionSchema,
  }),
  restoreUser: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/users/:id/suspension',
    access: 'moderator',
    params: idParamsSchema,
  }),
  correctBirthDate: defineRoute({
    method: 'PUT',
    path: '/v1/staff/users/:id/birth-date',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ birthDate: birthDateSchema }),
  }),
  setUserRole: defineRoute({
    method: 'PUT',
    path: '/v1/staff/users/:id/role',
    access: 'admin',
    params: idParamsSchema,
    body: z.object({ role: roleSchema }),
  }),
};
