import { expect, it } from 'vitest';
import { findMentions } from './mentions';

it.each([
  ['Thanks @Maya.', ['maya']],
  ['(@dev_patel, @a.b.c)', ['dev_patel', 'a.b.c']],
  ['見て＠yukiさん', ['yuki']],
  ['ada@example.com', []],
  ['https://example.com/@maya', []],
  ['@ab', []],
  ['@jr. @...', ['jr.']],
  [`@${'a'.repeat(25)}`, []],
])('finds in %j the handles %j', (text, expectedHandles) => {
  expect(findMentions(text).map(({ handle }) => handle)).toEqual(expectedHandles);
});
