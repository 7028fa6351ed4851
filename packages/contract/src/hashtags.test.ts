import { describe, expect, it } from 'vitest';
import { findHashtags, parseHashtags } from './hashtags';

describe('parseHashtags', () => {
  it.each([
    ['several scripts', '#dance #東京 #नमस्ते #رقص', ['dance', '東京', 'नमस्ते', 'رقص']],
    ['three spellings of one name', '#Café #CAFÉ #Cafe\u0301', ['café']],
    ['a full-width number sign', '＃ＡＢＣ', ['abc']],
    ['adjacent hashtags', '#one#two', ['one', 'two']],
    ['trailing punctuation', 'so good (#food), #yum!', ['food', 'yum']],
    ['a URL fragment', 'https://example.com/page#section #real', ['real']],
    ['a fragment of a URL without a scheme', 'example.com/page#section', []],
    ['a number sign alone', '# #\uFE0F\u20E3', []],
    ['a name past the length limit', `#${'a'.repeat(101)}`, []],
  ])('handles %s', (_title, caption, expectedHashtags) => {
    expect(parseHashtags(caption)).toEqual(expectedHashtags);
  });
});

describe('findHashtags', () => {
  it('returns the indexes of the original spelling', () => {
    expect(findHashtags('go #Café now')).toEqual([{ name: 'café', startIndex: 3, endIndex: 8 }]);
  });
});
