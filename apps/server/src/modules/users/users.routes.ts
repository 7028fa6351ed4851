import { userRoutes } from '@short-video/contract/users';
import { handleRoute } from '../../infra/http/route-handler';
import { requireVisibleUser } from '../access/access.repository';
import { createMediaRoute } from '../media/media.routes';
import { suggestMentions } from './mentions.service';
import { getMe, getProfile, getProfileByHandle, updateMe } from './users.service';

export const userHandlers = [
  handleRoute(userRoutes.getMe, (context, { viewerId }) => getMe(context, viewerId)),
  handleRoute(userRoutes.updateMe, (context, { viewerId, body }) => updateMe(context, { viewerId, body })),
  handleRoute(userRoutes.getProfile, (context, { viewerId, params }) =>
    getProfile(context, { viewerId, userId: params.id }),
  ),
  handleRoute(userRoutes.getProfileByHandle, (context, { viewerId, params }) =>
    getProfileByHandle(context, { viewerId, handle: params.handle }),
  ),
  handleRoute(userRoutes.suggestMentions, (context, { viewerId, query }) =>
    suggestMentions(context, { viewerId, prefix: query.prefix }),
  ),
];

export const registerAvatarRoute = createMediaRoute('avatars', (context, { viewerId, ownerId }) =>
  requireVisibleUser(context, { viewerId, userId: ownerId }),
);
