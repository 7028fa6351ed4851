import { z } from 'zod';
import { defineRoute } from './route';

export const MAX_ERROR_MESSAGE_LENGTH = 500;
export const MAX_ERROR_STACK_LENGTH = 8000;
const MAX_LABEL_LENGTH = 100;
const MAX_ERROR_REPORTS_PER_MINUTE_PER_ADDRESS = 30;

const errorReportSchema = z.object({
  message: z.string().max(MAX_ERROR_MESSAGE_LENGTH),
  stack: z.string().max(MAX_ERROR_STACK_LENGTH),
  /** `render` is caught by the error boundary. `fatal` ends the app, and `uncaught` does not. */
  kind: z.enum(['render', 'uncaught', 'fatal']),
  platform: z.string().max(MAX_LABEL_LENGTH),
  appVersion: z.string().max(MAX_LABEL_LENGTH),
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

export const errorReportRoutes = {
  // Anonymous, because the app can fail before sign-in.
  reportError: defineRoute({
    method: 'POST',
    path: '/v1/error-reports',
    access: 'anonymous',
    body: errorReportSchema,
    maxRequestsPerMinute: MAX_ERROR_REPORTS_PER_MINUTE_PER_ADDRESS,
  }),
};
