import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

/** Builds the server, and creates a certificate for nginx that the test processes trust. */
export async function setup() {
  await execa({ cwd: path.join(import.meta.dirname, '../..') })`npm run build`;

  const directory = await mkdtemp(path.join(tmpdir(), 'short-video-certificate-'));
  await execa({ cwd: directory })`openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1
    -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  process.env.CERTIFICATE_DIRECTORY = directory;
  process.env.NODE_EXTRA_CA_CERTS = path.join(directory, 'fullchain.pem');
  return () => rm(directory, { recursive: true });
}
