import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig, SETTING_NAMES } from './config';

const environment = {
  DATABASE_URL: 'postgres://localhost/short_video',
  PUBLIC_URL: 'https://videos.example.com',
  SIGNING_SECRET: 'MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3ODlhYmNkZWY=',
  MEDIA_DIRECTORY: '/var/lib/short video',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Vidéos <login@example.com>',
};
const envFile = Object.entries(environment)
  .map(([name, value]) => `${name}=${value}\n`)
  .join('');

it.each([
  ['CRLF line ends', envFile.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${envFile}`],
  ['double quotes', envFile.replace(/=(.*)/g, '="$1"')],
  ['single quotes and CRLF line ends', envFile.replace(/=(.*)/g, "='$1'\r")],
  ['trailing spaces', envFile.replaceAll('\n', '  \n')],
  ['export prefixes', envFile.replace(/^\w/gm, 'export $&')],
  ['an empty optional setting', `${envFile}REDIS_URL=\n`],
])('reads a .env file with %s', (_title, text) => {
  expect(parseConfig(parseEnv(text))).toEqual(parseConfig(environment));
});

it('lists every missing and malformed setting in one error', () => {
  const settings = { ...environment, PORT: 'http', SMTP_URL: undefined, MEDIA_DIRECTORY: '' };

  expect(() => parseConfig(settings)).toThrow(/PORT: .*\n {2}SMTP_URL: is not set\n {2}MEDIA_DIRECTORY: is not set$/);
});

it('keeps the value of a malformed setting out of the error', () => {
  const settings = { ...environment, DATABASE_URL: 'mysql://user:hunter2@localhost', SIGNING_SECRET: 'hunter2' };

  expect(() => parseConfig(settings)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

it.each([
  [{ S3_BUCKET: 'media' }, 'S3_ACCESS_KEY_ID: is not set'],
  [{ S3_ENDPOINT: 'https://s3.example.com' }, 'S3_BUCKET: is not set'],
  [{ PROCESS_ROLES: 'api,scheduler' }, 'scheduler requires worker'],
  [{ REDIS_URL: 'localhost:6379' }, 'REDIS_URL'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
])('refuses %j', (settings, expectedMessage) => {
  expect(() => parseConfig({ ...environment, ...settings })).toThrow(expectedMessage);
});

it('needs no MEDIA_DIRECTORY with S3', () => {
  const settings = { MEDIA_DIRECTORY: '', S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

  expect(parseConfig({ ...environment, ...settings }).S3_BUCKET).toBe('media');
});

it('has every setting, and no other, in .env.example', async () => {
  const example = await readFile(new URL('../../../.env.example', import.meta.url), 'utf8');

  expect(example.match(/(?<=^|^# )[A-Z0-9_]+(?==)/gm).sort()).toEqual([...SETTING_NAMES].sort());
});
