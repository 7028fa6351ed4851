import { hasErrorCode } from '@short-video/contract/errors';
import { idParamsSchema } from '@short-video/contract/route';
import { getProfilePath, getVideoPath, sharingRoutes } from '@short-video/contract/sharing';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { sendHtmlPage } from '../../infra/http/html-page';
import { handleRoute } from '../../infra/http/route-handler';
import { createProfilePage, createUnavailablePage, createVideoPage } from './share-pages';
import { recordShare } from './sharing.service';

const SHARE_PAGES = [
  { getPath: getVideoPath, createPage: createVideoPage },
  { getPath: getProfilePath, createPage: createProfilePage },
];

export const sharingHandlers = [
  handleRoute(sharingRoutes.recordShare, (context, { viewerId, params }) =>
    recordShare(context, { viewerId, videoId: params.id }),
  ),
];

export function registerSharePages(app: FastifyInstance, context: Context): void {
  for (const { getPath, createPage } of SHARE_PAGES) {
    app.get(getPath(':id'), async (request, reply) => {
      // The pages are for those who get the link. Search engines would also list the profiles of teens.
      reply.header('X-Robots-Tag', 'noindex');
      const id = idParamsSchema.safeParse(request.params).data?.id;
      if (!id) return sendHtmlPage(reply.code(404), createUnavailablePage('/'));

      try {
        return sendHtmlPage(reply, await createPage(context, id));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        return sendHtmlPage(reply.code(404), createUnavailablePage(getPath(id)));
      }
    });
  }
}
