import { ApiError } from '@short-video/contract/errors';
import { serverConfigRoutes } from '@short-video/contract/server-config';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { sendHtmlPage } from '../../infra/http/html-page';
import { handleRoute } from '../../infra/http/route-handler';
import { defaultTermsPage } from './default-terms-page';

export const serverConfigHandlers = [
  handleRoute(serverConfigRoutes.getServerConfig, (context) => ({
    publicUrl: context.config.PUBLIC_URL,
    termsUrl: context.config.TERMS_URL ?? `${context.config.PUBLIC_URL}/terms`,
    features: {
      push: context.pushSender !== null,
      rooms: context.sfuClient !== null,
      payments: context.paymentGateway !== null,
    },
  })),
];

export function registerServerPages(app: FastifyInstance, context: Context): void {
  app.get('/health', { config: { skipsDefaultRateLimit: true } }, async () => {
    await sql`select`.execute(context.db).catch(() => {
      throw new ApiError('service_unavailable', 'the database does not respond');
    });
    return { status: 'ok' };
  });
  app.get('/terms', (_request, reply) => sendHtmlPage(reply, defaultTermsPage));
}
