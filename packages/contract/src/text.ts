import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest standard emoji sequence has 35 bytes in UTF-8. */
const MAX_BYTES_PER_GRAPHEME = 40;

// PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export { countGraphemes };

/** Trimmed user text of at most `maxLength` grapheme clusters. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  const maxByteCount = maxLength * MAX_BYTES_PER_GRAPHEME;
  const lengthError = `Use ${maxLength} characters or fewer`;
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), { error: 'Remove the invalid character', abort: true })
    .refine((text) => new TextEncoder().encode(text).length <= maxByteCount, { error: lengthError, abort: true })
    .refine((text) => countGraphemes(text) <= maxLength, lengthError);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((text) => VISIBLE_CHARACTER_PATTERN.test(text), 'This can’t be empty');
}
