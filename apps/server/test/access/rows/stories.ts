import { randomUUID } from 'node:crypto';
import { storyRoutes } from '@short-video/contract/stories';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip } from '../../factories/clips';
import { createPublishedStory } from '../../factories/stories';
import type { AccessRow } from '../access-row';

async function requestOwnerStory({ owner }) {
  return { params: { id: (await createPublishedStory({ author: owner })).id } };
}

async function requestFollowedOwner({ owner, caller }) {
  await Promise.all([createPublishedStory({ author: owner }), caller.api.followUser(owner.id)]);
  return { params: { id: owner.id } };
}

async function requestStoryOfOwnerUpload({ owner }) {
  const uploadId = await uploadBytes(owner.api, 'video', await createClip());
  return { body: { id: randomUUID(), editSpec: { segments: [{ uploadId, speedFactor: 1 }] } } };
}

export const rows: AccessRow[] = [
  { route: storyRoutes.createStory, createRequest: requestStoryOfOwnerUpload, unrelated: 422, blocked: 422 },
  { route: storyRoutes.getStory, createRequest: requestOwnerStory, unrelated: 200, blocked: 404 },
  { route: storyRoutes.deleteStory, createRequest: requestOwnerStory, unrelated: 404, blocked: 404 },
  { route: storyRoutes.recordStoryView, createRequest: requestOwnerStory, unrelated: 204, blocked: 404 },
  { route: storyRoutes.listStoryViewers, createRequest: requestOwnerStory, unrelated: 404, blocked: 404 },
  { route: storyRoutes.listStoryAuthors, createRequest: requestFollowedOwner, unrelated: 200, blocked: 200 },
  { route: storyRoutes.listUserStories, createRequest: requestFollowedOwner, unrelated: 200, blocked: 404 },
  { route: storyRoutes.listMyStories, createRequest: requestFollowedOwner, unrelated: 200, blocked: 200 },
];
