import { z } from 'zod';

/** Values separated by commas or whitespace. */
export const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

export const httpUrlSchema = z.url({ protocol: /^https?$/ });
