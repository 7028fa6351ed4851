import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';

/** Android reads the same prefixes from the intent filter in the app's configuration. */
const APP_LINK_PATHS = ['/videos/*', '/users/*', '/login/*'];

/** Each file lets one platform open this server's links in the app. It is served when its setting is present. */
export function registerAssociationFiles(app: FastifyInstance, { config }: Context): void {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = config;
  if (APPLE_TEAM_ID) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
    }));
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
}
