import { describe, expect, it } from 'vitest';
import { createRequiredTextSchema } from './text';

describe('createRequiredTextSchema', () => {
  const schema = createRequiredTextSchema(3);

  it('counts an emoji sequence as one character', () => {
    expect(schema.safeParse('👨‍👩‍👧‍👦🇯🇵👍🏽').success).toBe(true);
  });

  it('trims before it counts', () => {
    expect(schema.parse('  abc\n')).toBe('abc');
  });

  it.each([
    ['one grapheme cluster too many', 'abcd'],
    ['only whitespace', ' \n\u00A0'],
    ['only invisible characters', '\u200B\u3164'],
    ['NUL', 'a\0'],
    ['a lone surrogate', 'a\uD83D'],
    ['one grapheme cluster past the byte limit', `a${'\u0301'.repeat(100)}`],
  ])('rejects %s', (_title, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
