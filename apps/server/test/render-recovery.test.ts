import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { startServerWithFakes } from '../dev/fake-server';
import { signUpUser, uploadBytes, waitForRender } from '../dev/signed-in-user';
import { createTemporaryEnvironment } from '../dev/temporary-server';
import { parseConfig } from '../src/config';
import { MINUTE_MS } from '../src/infra/clock';
import { resumeStaleRenders } from '../src/modules/videos/publishing.service';
import { createClip } from './factories/clips';

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url));

async function startServerInRole(environment, role: string) {
  const server = await startServerWithFakes(parseConfig({ ...environment, PROCESS_ROLES: role }));
  onTestFinished(server.stopServer);
  return server;
}

async function killRendererDuringJob(environment, db) {
  const env = { ...environment, PROCESS_ROLES: 'renderer', TMPDIR: environment.MEDIA_DIRECTORY };
  const renderer = execa('node', ['--import', 'tsx', MAIN_PATH], { env, reject: false, detached: true });
  const listLockedJobs = async () =>
    (await sql`select from graphile_worker.jobs where locked_at is not null`.execute(db)).rows;
  try {
    await expect.poll(listLockedJobs, { interval: 5, timeout: 50_000 }).toHaveLength(1);
  } finally {
    process.kill(-renderer.pid, 'SIGKILL');
  }
}

it('finishes a render after its process was killed', async () => {
  const { environment, deleteData } = await createTemporaryEnvironment(process.env.TEMPLATE_DATABASE_NAME);
  onTestFinished(deleteData);
  const { context, clock } = await startServerInRole(environment, 'api');
  const { api } = await signUpUser(context, { handle: 'author' });
  const segments = [
    {
      uploadId: await uploadBytes(api, 'video', await createClip({ durationSec: 10, size: '360x640' })),
      speedFactor: 0.3,
    },
  ];
  const video = await api.createVideo({ id: randomUUID(), caption: '', editSpec: { segments } });
  await killRendererDuringJob(environment, context.db);
  expect((await api.getVideo(video.id)).status).toBe('processing');

  await startServerInRole(environment, 'renderer');
  clock.advanceByMs(MINUTE_MS);
  await resumeStaleRenders(context);

  expect((await waitForRender(api, video.id)).status).toBe('published');
});
