import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, idParamsSchema, idSchema, timestampSchema } from './route';
import { createTextSchema } from './text';

const MAX_TERM_LENGTH = 60;

// These scripts put no space between words, so each of their characters counts as a word.
const UNSPACED_CHARACTER_PATTERN = /[\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF]/g;

/** Ignores case, accents, character width and invisible characters. Letters and digits form separate words. */
export function getNormalizedWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFC')
    // Upper-casing first expands ß to ss.
    .toUpperCase()
    .toLowerCase()
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
  return normalizedText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

export const termSchema = createTextSchema(MAX_TERM_LENGTH).refine(
  (term) => getNormalizedWords(term).length > 0,
  'Enter a word or a phrase',
);

const newBlockedTermSchema = z.object({ id: idSchema, term: termSchema });
export type NewBlockedTerm = z.infer<typeof newBlockedTermSchema>;

const blockedTermSchema = z.object({ id: z.string(), term: z.string(), createdAt: timestampSchema });
export type BlockedTerm = z.infer<typeof blockedTermSchema>;

export const blockedTermRoutes = {
  listBlockedTerms: defineRoute({
    method: 'GET',
    path: '/v1/staff/blocked-terms',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(blockedTermSchema),
  }),
  createBlockedTerm: defineRoute({
    method: 'POST',
    path: '/v1/staff/blocked-terms',
    access: 'moderator',
    body: newBlockedTermSchema,
    response: blockedTermSchema,
  }),
  deleteBlockedTerm: defineRoute({
    method: 'DELETE',
    path: '/v1/staff/blocked-terms/:id',
    access: 'moderator',
    params: idParamsSchema,
  }),
};
