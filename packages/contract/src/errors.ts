import { z } from 'zod';
import { accountErrorStatuses } from './account';
import { authErrorStatuses } from './auth';
import { commentErrorStatuses } from './comments';
import { editErrorStatuses } from './edit-spec';
import { feedControlErrorStatuses } from './feed-controls';
import { messagingErrorStatuses } from './messaging';
import { moderationErrorStatuses } from './moderation';
import { roomErrorStatuses } from './rooms';
import { soundErrorStatuses } from './sounds';
import { uploadErrorStatuses } from './uploads';
import { userErrorStatuses } from './users';
import { walletErrorStatuses } from './wallet';

/** The HTTP status of each error code. */
export const errorStatuses = {
  validation_failed: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  role_required: 403,
  age_restricted: 403,
  not_found: 404,
  id_conflict: 409,
  invalid_state: 409,
  payload_too_large: 413,
  self_not_allowed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...authErrorStatuses,
  ...editErrorStatuses,
  ...feedControlErrorStatuses,
  ...uploadErrorStatuses,
  ...userErrorStatuses,
  ...accountErrorStatuses,
  ...commentErrorStatuses,
  ...messagingErrorStatuses,
  ...moderationErrorStatuses,
  ...roomErrorStatuses,
  ...soundErrorStatuses,
  ...walletErrorStatuses,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorCodeSchema = z.enum(Object.keys(errorStatuses) as ErrorCode[]);

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: errorCodeSchema,
  detail: z.string(),
  /** Values for the client, such as `retryAfterSec`. Their names depend on `code`. */
  data: z.record(z.string(), z.unknown()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Thrown by the server's services, and thrown again by the client from the problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly data: Problem['data'];

  constructor(code: ErrorCode, detail: string, data?: Problem['data']) {
    super(detail);
    this.code = code;
    this.status = errorStatuses[code];
    this.data = data;
  }

  toProblem(): Problem {
    const { code, status, message, data } = this;
    return { type: `urn:short-video:${code}`, title: code.replaceAll('_', ' '), status, code, detail: message, data };
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
