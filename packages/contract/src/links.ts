import { z } from 'zod';
import { createTextSchema } from './text';

const MAX_LINK_LENGTH = 500;
const LINK_ERROR = 'Enter a web address like example.com/me';

// A colon before a digit starts a port, as in `example.com:8080`, and does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// The host has a dot, and no `@`: `https://bank.example@other.example` opens other.example.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/\\?#@.]+\.[^\s/\\?#@]+(?:[/?#]\S*)?$/;

/** Adds a missing scheme. Lower-cases a present one, because Android matches schemes by case. */
function normalizeScheme(link: string): string {
  return SCHEME_PATTERN.test(link) ? link.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase()) : `https://${link}`;
}

/** An `http` or `https` URL that a user typed. */
export const linkSchema = createTextSchema(MAX_LINK_LENGTH)
  .overwrite(normalizeScheme)
  .regex(WEB_URL_PATTERN, { error: LINK_ERROR, abort: true })
  .check(z.url(LINK_ERROR));
