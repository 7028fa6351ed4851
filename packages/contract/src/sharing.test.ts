import { expect, it } from 'vitest';
import { parseProfileUrl } from './sharing';

const ID = '0b0e6f0c-58a1-4c5e-9d3c-0f5f2a7d1e11';

it.each([
  [`https://videos.example/users/${ID}`, ID],
  [` HTTPS://Videos.example/users/${ID}/?ref=qr`, ID],
  [`https://videos.example.org/users/${ID}`, undefined],
  [`https://videos.example/videos/${ID}`, undefined],
  [`https://videos.example/users/${ID}/followers`, undefined],
  ['WIFI:S:home;;', undefined],
])('reads %j as userId=%s', (url, expectedUserId) => {
  expect(parseProfileUrl(url, 'https://videos.example')).toBe(expectedUserId);
});
