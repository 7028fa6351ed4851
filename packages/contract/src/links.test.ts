import { expect, it } from 'vitest';
import { linkSchema } from './links';

it.each([
  [' example.com/me ', 'https://example.com/me'],
  ['example.com:8080/@me', 'https://example.com:8080/@me'],
  ['Http://example.com/Me', 'http://example.com/Me'],
  ['bücher.example/ü', 'https://bücher.example/ü'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(linkSchema.parse(text)).toBe(expectedUrl);
});

it.each([
  '',
  'my site',
  'javascript:alert(1)',
  ' JavaScript:alert(1)',
  'java\nscript:alert(1)',
  'javascript:1.5',
  'ftp://example.com',
  'me@example.com',
  'https://bank.example@other.example',
])('refuses %j', (text) => {
  expect(linkSchema.safeParse(text).success).toBe(false);
});
