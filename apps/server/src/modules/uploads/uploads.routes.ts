import { ApiError } from '@short-video/contract/errors';
import { uploadRoutes } from '@short-video/contract/uploads';
import { Server as TusServer } from '@tus/server';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { verifyUrlToken } from '../../infra/crypto';
import { handleRoute } from '../../infra/http/route-handler';
import { createUpload, getUploadPath } from './uploads.service';

export const uploadHandlers = [
  handleRoute(uploadRoutes.createUpload, (context, { viewerId, body }) => createUpload(context, { viewerId, body })),
];

export function registerTusRoutes(app: FastifyInstance, context: Context): void {
  const tusServer = new TusServer({
    path: uploadRoutes.createUpload.path,
    datastore: context.storage.uploadStore,
    // The default takes the query string as part of the id.
    getFileIdFromRequest: (request) => new URL(request.url).pathname.split('/').at(-1),
  });

  // Leaves the body unread, so that tus streams it to storage.
  app.addContentTypeParser('application/offset+octet-stream', (_request, _payload, done) => done(null));
  app.route<{ Params: { id: string }; Querystring: { token?: unknown } }>({
    // tus also implements GET, which would serve the original file with its GPS tags.
    method: ['HEAD', 'PATCH'],
    url: getUploadPath(':id'),
    handler: async (request, reply) => {
      if (!verifyUrlToken(context, getUploadPath(request.params.id), request.query.token)) {
        throw new ApiError('not_found', 'token is invalid or expired; repeat POST /v1/uploads to renew uploadUrl');
      }
      reply.hijack();
      await tusServer.handle(request.raw, reply.raw);
    },
  });
}
