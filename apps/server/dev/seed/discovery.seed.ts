import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { ConceptFields } from '@short-video/contract/discovery';
import type { Sound } from '@short-video/contract/sounds';
import { runFfmpeg } from '../../src/infra/ffmpeg/ffmpeg';
import { runInTemporaryDirectory } from '../../src/infra/temporary-directory';
import { refreshTrends } from '../../src/modules/discovery/trends.service';
import { type SignedInUser, uploadBytes, waitForRender } from '../signed-in-user';
import type { DemoHandle } from './accounts.seed';
import { createDemoClip, createMelodySource } from './clips/demo-media';
import type { Scene } from './clips/scenes';
import type { DemoData } from './demo-data';

const TRACK_DURATION_SEC = 20;

const POSTS_WITH_TRACK: [DemoHandle, Scene, string][] = [
  ['noor', { foreground: 'balloons', palette: 'moss', seed: 40 }, 'This track was made for drifting #lofi #mywindow'],
  ['ingrid', { foreground: 'forest', palette: 'night', seed: 41 }, 'The view from my desk #mywindow #snow'],
];

const CONCEPTS: ConceptFields[] = [
  {
    title: 'Same spot, two skies',
    prompt: 'Film one place at noon and again at sunset. Cut on the beat.',
    hashtag: 'goldenhour',
  },
  { title: 'Ten quiet seconds', prompt: 'No talking and no cuts. Show the calmest thing near you.', hashtag: 'calm' },
];

async function uploadTrack({ api }: SignedInUser, title: string, seed: number): Promise<Sound> {
  const bytes = await runInTemporaryDirectory(async (directory) => {
    const trackPath = path.join(directory, 'track.wav');
    await runFfmpeg(['-filter_complex', createMelodySource(seed), '-t', String(TRACK_DURATION_SEC), trackPath]);
    return readFile(trackPath);
  });
  return api.createTrack({ id: randomUUID(), title, uploadId: await uploadBytes(api, 'audio', bytes) });
}

export async function seedDiscovery({ server, users }: DemoData): Promise<void> {
  const [{ id: soundId }] = await Promise.all([
    uploadTrack(users.dev_patel, 'Window Seat', 3),
    uploadTrack(users.maya, 'First Light', 4),
  ]);
  await Promise.all(
    POSTS_WITH_TRACK.map(async ([handle, scene, caption]) => {
      const { api } = users[handle];
      const uploadId = await uploadBytes(api, 'video', await createDemoClip(scene));
      const id = randomUUID();
      await api.createVideo({
        id,
        caption,
        editSpec: { segments: [{ uploadId, speedFactor: 1 }], soundId, volumes: { original: 0, music: 1 } },
      });
      await waitForRender(api, id);
    }),
  );

  const conceptWithTrack = {
    title: 'Out of my window',
    prompt: 'Start on the glass, then pull focus to the world outside.',
    hashtag: 'mywindow',
    soundId,
  };
  for (const concept of [...CONCEPTS, conceptWithTrack]) {
    await users.morgan.api.createConcept({ id: randomUUID(), ...concept });
  }
  await refreshTrends(server.context);
}
