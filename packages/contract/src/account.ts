import { z } from 'zod';
import { defineRoute, idSchema, timestampSchema } from './route';
import { createTextSchema } from './text';
import { handleSchema } from './users';

export const DELETION_GRACE_DAY_COUNT = 30;
export const EXPORT_LIFETIME_DAY_COUNT = 7;
export const MIN_EXPORT_INTERVAL_HOUR_COUNT = 24;
const MAX_CONFIRMATION_LENGTH = 100;

export const accountErrorStatuses = {
  confirmation_mismatch: 422,
  export_too_soon: 429,
} as const;

/** Ignores letter case, surrounding whitespace and a leading `@`. */
export function isDeletionConfirmed(confirmationHandle: string, handle: string): boolean {
  return handleSchema.safeParse(confirmationHandle).data === handle;
}

const dataExportSchema = z.object({
  id: z.string(),
  status: z.enum(['processing', 'ready']),
  /** Null until the status is `ready`, as is `byteCount`. */
  downloadUrl: z.string().nullable(),
  byteCount: z.number().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type DataExport = z.infer<typeof dataExportSchema>;

export const accountRoutes = {
  requestDeletion: defineRoute({
    method: 'POST',
    path: '/v1/me/deletion',
    body: z.object({ confirmationHandle: createTextSchema(MAX_CONFIRMATION_LENGTH) }),
  }),
  requestExport: defineRoute({
    method: 'POST',
    path: '/v1/me/export',
    body: z.object({ id: idSchema }),
    response: dataExportSchema,
  }),
  getExport: defineRoute({
    method: 'GET',
    path: '/v1/me/export',
    response: z.object({ dataExport: dataExportSchema.nullable() }),
  }),
};
