import { randomUUID } from 'node:crypto';
import { uploadBytes, waitForRender } from '../signed-in-user';
import { createDemoClip } from './clips/demo-media';
import type { DemoData } from './demo-data';

/** Posts one duet. It is short, because its render is a full encode. */
export async function seedRemixes({ users, videos: [source] }: DemoData): Promise<void> {
  if (!source) throw new Error('videos must be seeded before remixes');
  const { api } = users.leo;
  const clip = await createDemoClip({ foreground: 'waves', palette: 'lagoon', seed: 1 });
  const { id } = await api.createVideo({
    id: randomUUID(),
    caption: 'Same sun, no climb #duet',
    editSpec: {
      segments: [{ uploadId: await uploadBytes(api, 'video', clip), speedFactor: 1 }],
      trim: { startSec: 0, endSec: 3 },
      remix: { type: 'duet', sourceVideoId: source.id },
    },
  });
  await waitForRender(api, id);
}
