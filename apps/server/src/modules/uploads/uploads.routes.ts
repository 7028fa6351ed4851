import path from 'node:path';
import { ApiError } from '@short-video/contract/errors';
import { uploadRoutes } from '@short-video/contract/uploads';
import { Server as TusServer } from '@tus/server';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { verifyUrlToken } from '../../infra/crypto';
import { handleRoute } from '../../infra/http/route-handler';
import { createUploadLocker } from './upload-locker';
import { createUpload, getUploadKey, getUploadPath } from './uploads.service';

export const uploadHandlers = [
  handleRoute(uploadRoutes.createUpload, (context, { viewerId, body }) => createUpload(context, { viewerId, body })),
];

export function registerTusRoutes(app: FastifyInstance, context: Context): void {
  const tusServer = new TusServer({
    path: uploadRoutes.createUpload.path,
    datastore: context.storage.uploadStore,
    // The default takes the query string as part of the id.
    getFileIdFromRequest: (request) => getUploadKey(path.posix.basename(new URL(request.url).pathname)),
    locker: createUploadLocker(context),
    // By default tus logs no failure, and sends its message to the client.
    onResponseError: (_request, error) => {
      if ('status_code' in error && error.status_code < 500) return undefined;
      context.logger.error({ err: error instanceof Error ? error : new Error(error.body) }, 'upload failed');
      return { status_code: 503, body: 'storage is unavailable; repeat the request\n' };
    },
  });

  // Leaves the body unread, so that tus streams it to storage.
  app.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
  app.route<{ Params: { id: string }; Querystring: { token?: unknown } }>({
    // tus also implements GET, which would serve the original file with its GPS tags.
    method: ['HEAD', 'PATCH'],
    url: getUploadPath(':id'),
    config: { skipsDefaultRateLimit: true },
    handler: async (request, reply) => {
      if (!verifyUrlToken(context, getUploadPath(request.params.id), request.query.token)) {
        throw new ApiError('not_found', 'token is invalid or expired; repeat POST /v1/uploads to renew uploadUrl');
      }
      reply.hijack();
      await tusServer.handle(request.raw, reply.raw);
    },
  });
}
