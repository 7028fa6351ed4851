import { createRequiredTextSchema } from './text';

/** In UTF-16 code units. A longer run of letters after `#` is plain text. */
export const MAX_HASHTAG_LENGTH = 100;
export const MAX_HASHTAGS_PER_CAPTION = 100;

// The first alternative consumes a URL, so that its fragment is not matched as a hashtag.
// U+200C occurs inside Persian words, and U+200D inside Sinhala words.
const URL_OR_HASHTAG_PATTERN =
  /(?:https?:\/\/|www\.|\.[a-z]{2,24}\/)\S*|[#＃]([\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_]|\u200C|\u200D)*)/giu;

export interface HashtagMatch {
  /** Normalized, without the number sign. */
  name: string;
  startIndex: number;
  endIndex: number;
}

export function normalizeHashtag(text: string): string {
  return text.normalize('NFKC').replace(/^#/, '').toLowerCase();
}

export function findHashtags(text: string): HashtagMatch[] {
  return [...text.matchAll(URL_OR_HASHTAG_PATTERN)].flatMap((match) => {
    const [matchedText, typedName = ''] = match;
    const name = normalizeHashtag(typedName);
    // Checked after normalization, which expands some ligatures into several words.
    if (name === '' || name.length > MAX_HASHTAG_LENGTH || /\s/.test(name)) return [];
    return { name, startIndex: match.index, endIndex: match.index + matchedText.length };
  });
}

/** The distinct normalized hashtags of `caption`, in order of first occurrence. */
export function parseHashtags(caption: string): string[] {
  const names = findHashtags(caption).map((match) => match.name);
  return [...new Set(names)].slice(0, MAX_HASHTAGS_PER_CAPTION);
}

export const hashtagNameSchema = createRequiredTextSchema(MAX_HASHTAG_LENGTH).overwrite(normalizeHashtag);
