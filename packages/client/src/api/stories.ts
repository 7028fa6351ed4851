import type { PageQueryInput } from '@short-video/contract/pagination';
import { type NewStory, storyRoutes } from '@short-video/contract/stories';
import type { SendRequest } from '../send-request';

export function createStoriesApi(sendRequest: SendRequest) {
  return {
    createStory: (body: NewStory) => sendRequest(storyRoutes.createStory, { body }),
    getStory: (id: string) => sendRequest(storyRoutes.getStory, { params: { id } }),
    deleteStory: (id: string) => sendRequest(storyRoutes.deleteStory, { params: { id } }),
    recordStoryView: (id: string) => sendRequest(storyRoutes.recordStoryView, { params: { id } }),
    listStoryViewers: (id: string, query: PageQueryInput = {}) =>
      sendRequest(storyRoutes.listStoryViewers, { params: { id }, query }),
    listStoryAuthors: (query: PageQueryInput = {}) => sendRequest(storyRoutes.listStoryAuthors, { query }),
    listUserStories: (id: string, query: PageQueryInput = {}) =>
      sendRequest(storyRoutes.listUserStories, { params: { id }, query }),
    listMyStories: (query: PageQueryInput = {}) => sendRequest(storyRoutes.listMyStories, { query }),
  };
}
