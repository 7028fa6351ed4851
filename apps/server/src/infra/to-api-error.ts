import { ApiError } from '@short-video/contract/errors';
import type { BaseLogger } from 'pino';
import { z } from 'zod';
import { isForeignKeyViolation } from './database/database';

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_REPORTED_VALUE_LENGTH = 60;

function formatIssue(issue: z.core.$ZodIssue): string {
  const { path, input, message } = issue;
  if (issue.code === 'invalid_union' && path.length === 0 && issue.errors.length > 0) {
    return issue.errors.map(formatIssues).join(', or ');
  }
  const name = path.join('.') || 'input';
  if (input === undefined || (typeof input === 'object' && input !== null)) return `${name}: ${message}`;
  return `${name}=${JSON.stringify(input).slice(0, MAX_REPORTED_VALUE_LENGTH)}: ${message}`;
}

function formatIssues(issues: z.core.$ZodIssue[]): string {
  return issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(formatIssue).join('; ');
}

/** Converts an error of a route or an event to what the client may see, and logs it if it is unexpected. */
export function toApiError(error: unknown, logger: Pick<BaseLogger, 'error'>): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError('validation_failed', formatIssues(error.issues));
  if (isForeignKeyViolation(error))
    return new ApiError('not_found', 'a referenced resource was deleted during the request');

  // Fastify's own errors, such as malformed JSON, carry a statusCode.
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new ApiError(error.statusCode === 413 ? 'payload_too_large' : 'validation_failed', error.message);
  }
  logger.error({ err: error }, 'unexpected error');
  return new ApiError('internal_error', 'unexpected error; the server log has the cause');
}
