import { z } from 'zod';

/** Accepts an address as people type or paste it, and returns its origin. */
export const serverUrlSchema = z
  .string()
  .trim()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address like videos.example.com' }))
  .transform((url) => new URL(url).origin);
