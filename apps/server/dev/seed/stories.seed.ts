import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import { uploadBytes } from '../signed-in-user';
import type { DemoHandle } from './accounts.seed';
import { createDemoClip } from './clips/demo-media';
import type { Scene } from './clips/scenes';
import type { DemoData } from './demo-data';

const POLL_INTERVAL_MS = 200;

/** The scenes are those of demo posts, whose clips are in the cache. */
const DEMO_STORIES: [DemoHandle, Scene, viewerHandles: DemoHandle[]][] = [
  ['maya', { foreground: 'mountains', palette: 'dawn', seed: 9 }, ['leo', 'yuki', 'alexandria.montgomery_24', 'tomas']],
  ['maya', { foreground: 'forest', palette: 'lagoon', seed: 22 }, ['noor']],
  ['leo', { foreground: 'waves', palette: 'sunset', seed: 10 }, ['tomas']],
  ['leo', { foreground: 'waves', palette: 'dawn', seed: 18 }, []],
  ['leo', { foreground: 'forest', palette: 'amber', seed: 27 }, []],
  ['yuki', { foreground: 'city', palette: 'night', seed: 2 }, ['maya']],
  ['noor', { foreground: 'balloons', palette: 'amber', seed: 12 }, []],
  ['ingrid', { foreground: 'forest', palette: 'dawn', seed: 13 }, ['leo']],
  ['alexandria.montgomery_24', { foreground: 'city', palette: 'sunset', seed: 6 }, []],
];

export async function seedStories({ users }: DemoData): Promise<void> {
  await pMap(
    DEMO_STORIES,
    async ([handle, scene, viewerHandles]) => {
      const { api } = users[handle];
      const uploadId = await uploadBytes(api, 'video', await createDemoClip(scene));
      const { id } = await api.createStory({
        id: randomUUID(),
        editSpec: { segments: [{ uploadId, speedFactor: 1 }] },
      });
      while ((await api.getStory(id)).status === 'processing') await sleep(POLL_INTERVAL_MS);
      for (const viewerHandle of viewerHandles) await users[viewerHandle].api.recordStoryView(id);
    },
    { concurrency: 3 },
  );
}
