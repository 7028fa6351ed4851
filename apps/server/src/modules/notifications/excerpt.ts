/** In UTF-16 code units. It keeps a push within the 4 KB that the providers accept. */
const MAX_EXCERPT_LENGTH = 160;

const segmenter = new Intl.Segmenter();

/** Shortens user text to one line, without splitting a grapheme cluster. */
export function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_EXCERPT_LENGTH) return line;
  return `${line.slice(0, segmenter.segment(line).containing(MAX_EXCERPT_LENGTH)?.index)}…`;
}
