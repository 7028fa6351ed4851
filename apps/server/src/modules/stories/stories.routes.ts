import { storyRoutes } from '@short-video/contract/stories';
import { handleRoute } from '../../infra/http/route-handler';
import { createMediaRoute } from '../media/media.routes';
import {
  assertStoryMediaAccess,
  deleteStory,
  getStory,
  listMyStories,
  listStoryAuthors,
  listStoryViewers,
  listUserStories,
  recordStoryView,
} from './stories.service';
import { createStory } from './story-publishing.service';

export const storyHandlers = [
  handleRoute(storyRoutes.createStory, createStory),
  handleRoute(storyRoutes.getStory, (context, { viewerId, params }) =>
    getStory(context, { viewerId, storyId: params.id }),
  ),
  handleRoute(storyRoutes.deleteStory, (context, { viewerId, params }) =>
    deleteStory(context, { viewerId, storyId: params.id }),
  ),
  handleRoute(storyRoutes.recordStoryView, (context, { viewerId, params }) =>
    recordStoryView(context, { viewerId, storyId: params.id }),
  ),
  handleRoute(storyRoutes.listStoryViewers, (context, { viewerId, params, query }) =>
    listStoryViewers(context, { viewerId, storyId: params.id, query }),
  ),
  handleRoute(storyRoutes.listStoryAuthors, listStoryAuthors),
  handleRoute(storyRoutes.listUserStories, (context, { viewerId, params, query }) =>
    listUserStories(context, { viewerId, userId: params.id, query }),
  ),
  handleRoute(storyRoutes.listMyStories, listMyStories),
];

export const registerStoryMediaRoute = createMediaRoute('stories', assertStoryMediaAccess);
