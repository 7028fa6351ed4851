/** Later mentions in the same text notify no one. */
export const MAX_NOTIFIED_MENTIONS = 10;

// The lookbehind skips email addresses and URL paths. A final dot is punctuation, unless the handle needs it
// to have 3 characters.
const MENTION_PATTERN = /(?<![\w/@])[@＠]([\w.]{2,23}\w|(?!\.{3})[\w.]{3})(?!\.*\w)/g;
const MENTION_PREFIX_PATTERN = /(?<![\w/@])[@＠]([\w.]{0,24})$/;

export interface MentionMatch {
  /** Lower-cased, without the at sign. */
  handle: string;
  startIndex: number;
  endIndex: number;
}

export function findMentions(text: string): MentionMatch[] {
  return [...text.matchAll(MENTION_PATTERN)].map((match) => ({
    handle: match[0].slice(1).toLowerCase(),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Returns the incomplete handle at the end of `text`, which may be empty, or undefined when there is none. */
export function findMentionPrefix(text: string): string | undefined {
  return MENTION_PREFIX_PATTERN.exec(text)?.[1];
}
