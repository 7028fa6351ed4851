import { ApiError } from '@short-video/contract/errors';
import { idSchema } from '@short-video/contract/route';
import { z } from 'zod';
import type { Context } from '../../context';
import { verifyUrlToken } from '../../infra/crypto';
import type { ServerModule } from '../../server-module';
import type { ViewerId } from '../access/access.predicates';
import { requireVisibleUser } from '../access/access.repository';
import { getMediaKeyPrefix, type MediaCollection } from './media-keys';
import { getMediaPath } from './media-urls';

/** Throws `not_found` unless the viewer may read the files of the resource. */
type RequireAccess = (
  context: Context,
  params: { viewerId: ViewerId; ownerId: string; resourceId: string },
) => Promise<unknown>;

/** A shared cache would keep serving a file after its deletion. */
const DEFAULT_RESPONSE_HEADERS = { 'Cache-Control': 'private, max-age=86400, immutable' };

const paramsSchema = z.object({
  ownerId: idSchema,
  resourceId: idSchema,
  fileName: z.string().regex(/^\w{1,64}\.\w{1,8}$/),
});

/** Returns the `registerRawRoutes` of a module that serves the files of `collection`. */
export function createMediaRoute(
  collection: MediaCollection,
  requireAccess: RequireAccess,
  responseHeaders: Record<string, string> = DEFAULT_RESPONSE_HEADERS,
): NonNullable<ServerModule['registerRawRoutes']> {
  return (app, context) => {
    const routePath = getMediaPath(`${collection}/:ownerId/:resourceId/:fileName`);
    app.get<{ Querystring: { token?: unknown } }>(
      routePath,
      { config: { skipsDefaultRateLimit: true } },
      async (request, reply) => {
        const params = paramsSchema.safeParse(request.params).data;
        if (!params) throw new ApiError('not_found', 'path is not a media key');
        const key = `${getMediaKeyPrefix({ collection, ...params })}/${params.fileName}`;

        const viewerId = verifyUrlToken(context, getMediaPath(key), request.query.token);
        // A signed URL outlives the session, so the viewer's own account status is checked too.
        if (viewerId) await requireVisibleUser(context, { viewerId: null, userId: viewerId });
        await requireAccess(context, { viewerId, ...params });

        reply.headers(responseHeaders);
        await context.storage.sendFile(key, request, reply);
      },
    );
  };
}
