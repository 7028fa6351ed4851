import { randomUUID } from 'node:crypto';
import { insertSound } from '../../src/modules/sounds/sounds.repository';
import { getSound } from '../../src/modules/sounds/sounds.service';
import { server } from '../current-server';
import { generateMedia } from './clips';
import { createUser } from './users';
import { writeMediaFile } from './videos';

/** Inserts an uploaded track that holds a tone of 1 s. */
export async function createStoredTrack({ owner, title = 'Track' }: { owner?: { id: string }; title?: string } = {}) {
  const [id, ownerId] = [randomUUID(), (owner ?? (await createUser())).id];
  const bytes = await generateMedia('-f lavfi -i sine=frequency=880 -t 1', 'track.m4a');
  const mediaKey = await writeMediaFile({ collection: 'sounds', ownerId, resourceId: id }, 'm4a', bytes);
  await insertSound(server.context, { id, ownerId, title, mediaKey, durationSec: 1, createdAt: server.clock.now() });
  return getSound(server.context, { viewerId: ownerId, soundId: id });
}
