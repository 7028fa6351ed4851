import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { roomCredentialsSchema } from './rooms';
import { defineRoute, idParamsSchema, timestampSchema } from './route';
import { createTextSchema } from './text';
import { handleSchema, nameSchema, userSchema } from './users';

export const MIN_AGE_YEARS = 13;
export const ADULT_AGE_YEARS = 18;

export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const LOGIN_CODE_RESEND_DELAY_SEC = 30;
export const MAX_ATTEMPTS_PER_LOGIN_CODE = 5;
export const MAX_LOGIN_CODES_PER_HOUR = 10;
export const MAX_FAILED_LOGINS_PER_HOUR = 15;
const MAX_LOGIN_CODES_PER_MINUTE_PER_ADDRESS = 1000;
const MAX_EMAIL_CHANGE_CODES_PER_MINUTE = 5;
const MAX_EMAIL_LENGTH = 254;
const MAX_DEVICE_NAME_LENGTH = 100;

export const SESSION_LIFETIME_DAYS = 365;
export const SHORT_SESSION_LIFETIME_HOURS = 12;
export const SESSION_IDLE_TIMEOUT_DAYS = 120;
export const RECENT_AUTHENTICATION_MINUTES = 15;

export const authErrorStatuses = {
  code_incorrect: 401,
  code_expired: 401,
  signup_token_invalid: 401,
  under_minimum_age: 403,
  account_suspended: 403,
  reauthentication_required: 403,
  age_check_required: 409,
  email_taken: 409,
  birth_date_in_future: 422,
  login_limited: 429,
} as const;

const EMAIL_ERROR = 'Enter an email address like name@example.com';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_ERROR)
  .check(z.email(EMAIL_ERROR));

export const loginCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const tokenSchema = z.string().regex(/^[\w-]{1,128}$/);
export const birthDateSchema = z.iso.date('Enter a real date').refine((date) => date >= '1900', 'Check the year');

const deviceNameSchema = createTextSchema(MAX_DEVICE_NAME_LENGTH).optional();

const emailCodeSchema = z.object({ email: emailSchema, code: loginCodeSchema });
export type EmailCode = z.infer<typeof emailCodeSchema>;

const sessionOptionsSchema = z.object({
  deviceName: deviceNameSchema,
  /** Ends the session after SHORT_SESSION_LIFETIME_HOURS. For a browser, which has no keychain. */
  isShortLived: z.boolean().optional(),
});
export type SessionOptions = z.infer<typeof sessionOptionsSchema>;

const credentialsSchema = z.union([
  emailCodeSchema.extend(sessionOptionsSchema.shape),
  z.object({ linkToken: tokenSchema, ...sessionOptionsSchema.shape }),
]);
export type Credentials = z.infer<typeof credentialsSchema>;

const sessionSchema = roomCredentialsSchema.extend({ sessionToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const signInResultSchema = z.union([sessionSchema, z.object({ signupToken: z.string() })]);
export type SignInResult = z.infer<typeof signInResultSchema>;

const ageCheckSchema = z.object({ signupToken: tokenSchema, birthDate: birthDateSchema });
export type AgeCheck = z.infer<typeof ageCheckSchema>;

export const signupSchema = z.object({
  signupToken: tokenSchema,
  handle: handleSchema,
  name: nameSchema,
  countryCode: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  termsAccepted: z.boolean().refine((isAccepted): boolean => isAccepted, 'Accept the terms to continue'),
  deviceName: deviceNameSchema,
});
export type Signup = z.infer<typeof signupSchema>;

const deviceSchema = z.object({
  /** The id of the device's session. */
  id: z.string(),
  deviceName: z.string(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const authRoutes = {
  requestLoginCode: defineRoute({
    method: 'POST',
    path: '/v1/auth/codes',
    access: 'anonymous',
    body: z.object({ email: emailSchema }),
    maxRequestsPerMinute: MAX_LOGIN_CODES_PER_MINUTE_PER_ADDRESS,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/v1/auth/sessions',
    access: 'anonymous',
    body: credentialsSchema,
    response: signInResultSchema,
  }),
  deleteCurrentSession: defineRoute({ method: 'DELETE', path: '/v1/auth/sessions/current' }),
  listDevices: defineRoute({
    method: 'GET',
    path: '/v1/auth/sessions',
    query: pageQuerySchema,
    response: createPageSchema(deviceSchema),
  }),
  deleteSession: defineRoute({ method: 'DELETE', path: '/v1/auth/sessions/:id', params: idParamsSchema }),
  requestReauthenticationCode: defineRoute({ method: 'POST', path: '/v1/me/reauthentication-codes' }),
  reauthenticateSession: defineRoute({
    method: 'POST',
    path: '/v1/me/reauthentication',
    body: z.object({ code: loginCodeSchema }),
  }),
  /** Responds with `reauthentication_required` after RECENT_AUTHENTICATION_MINUTES. */
  requestEmailChange: defineRoute({
    method: 'POST',
    path: '/v1/me/email-codes',
    body: z.object({ email: emailSchema }),
    maxRequestsPerMinute: MAX_EMAIL_CHANGE_CODES_PER_MINUTE,
  }),
  changeEmail: defineRoute({ method: 'PUT', path: '/v1/me/email', body: emailCodeSchema, response: userSchema }),
  checkAge: defineRoute({ method: 'POST', path: '/v1/auth/age-checks', access: 'anonymous', body: ageCheckSchema }),
  createUser: defineRoute({
    method: 'POST',
    path: '/v1/users',
    access: 'anonymous',
    body: signupSchema,
    response: sessionSchema,
  }),
};
