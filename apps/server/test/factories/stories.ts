import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { addMs, DAY_MS } from '../../src/infra/clock';
import type { Stories } from '../../src/infra/database/schema.generated';
import { insertStory } from '../../src/modules/stories/stories.repository';
import { getStory, getStoryLocation } from '../../src/modules/stories/stories.service';
import { server } from '../current-server';
import { createClip, createImage } from './clips';
import { createUser } from './users';
import { writeMediaFile } from './videos';

/** Inserts a published story with playable files, without the upload and render steps. */
export async function createPublishedStory({
  author,
  ...columns
}: Partial<Insertable<Stories>> & { author?: { id: string } } = {}) {
  const ids = { id: randomUUID(), authorId: (author ?? (await createUser())).id };
  const createdAt = server.clock.now();
  await insertStory(server.context, {
    ...ids,
    requestHash: '',
    status: 'published',
    audience: 'everyone',
    editSpec: JSON.stringify({ segments: [{ uploadId: randomUUID(), speedFactor: 1 }] }),
    durationSec: 1,
    width: 72,
    height: 128,
    mediaKey: await writeMediaFile(getStoryLocation(ids), 'mp4', await createClip()),
    coverKey: await writeMediaFile(getStoryLocation(ids), 'jpg', await createImage({ size: '72x128' })),
    createdAt,
    expiresAt: addMs(createdAt, DAY_MS),
    ...columns,
  });
  return getStory(server.context, { viewerId: ids.authorId, storyId: ids.id });
}
