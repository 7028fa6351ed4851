import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { checkPort, type LocalService, startLocalService } from './local-service';
import { findFreePort } from './free-port';

const SITE_CONFIG_URL = new URL('../../../deploy/nginx/short-video.conf', import.meta.url);
const TEMPORARY_PATH_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** The settings of a server behind the deployment's nginx. */
export const PROXY_SETTINGS = { TRUST_PROXY: '127.0.0.1', MEDIA_REDIRECT_PATH: '/internal-media' };

interface NginxOptions {
  workDirectory: string;
  port: number;
  upstreamPorts: number[];
  mediaDirectory: string;
  /** Holds fullchain.pem and privkey.pem. Without it, nginx serves plain HTTP. */
  certificateDirectory?: string;
}

async function createSiteConfig({
  port,
  upstreamPorts,
  mediaDirectory,
  certificateDirectory,
}: NginxOptions): Promise<string> {
  const siteConfig = (await readFile(SITE_CONFIG_URL, 'utf8'))
    .replace(/server 127.0.0.1:3000.*/, (line) =>
      upstreamPorts.map((upstreamPort) => line.replace('3000', String(upstreamPort))).join('\n'),
    )
    .replace(/listen \[::].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${await findFreePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('/var/log/nginx/error.log', 'stderr')
    .replace('/var/lib/short-video/media', mediaDirectory);
  return certificateDirectory
    ? siteConfig.replaceAll('/etc/letsencrypt/live/videos.example.com', certificateDirectory)
    : siteConfig.replace(/ ssl http2|ssl_.*/g, '');
}

/** Runs the configuration in deploy/nginx on loopback, with other ports and paths. */
export async function startLocalNginx(options: NginxOptions): Promise<LocalService> {
  const { workDirectory, port } = options;
  const configPath = path.join(workDirectory, 'nginx.conf');
  await writeFile(
    configPath,
    `daemon off;
    user ${userInfo().username};
    worker_processes auto;
    pid nginx.pid;
    events {}
    http {
      include /etc/nginx/mime.types;
      access_log off;
      ${TEMPORARY_PATH_KINDS.map((kind) => `${kind}_temp_path nginx-${kind};`).join('\n')}
      ${await createSiteConfig(options)}
    }`,
  );
  return startLocalService('nginx', ['-p', workDirectory, '-c', configPath, '-e', 'stderr'], {
    checkReady: () => checkPort(port),
  });
}
