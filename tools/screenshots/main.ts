/** Usage: npm run screenshots -- [TOUR_NAME...] */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { execa } from 'execa';
import Fastify from 'fastify';
import { sql } from 'kysely';
import sharp from 'sharp';
import { launchChromium } from '../../apps/server/dev/chromium';
import { createDemoImage } from '../../apps/server/dev/seed/clips/demo-media';
import { seedDemoData } from '../../apps/server/dev/seed/seed-demo-data';
import { startTemporaryServer } from '../../apps/server/dev/temporary-server';
import { runMain } from '../../apps/server/src/infra/startup-error';
import { runTour } from './run-tour';
import type { Tour } from './tour';

const DEV_ENTRY_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev', import.meta.url));
const TOURS_URL = new URL('tours/', import.meta.url);

/** Returns the URL of the dev entry's browser build. */
async function servePreview(): Promise<string> {
  await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_ENTRY_DIRECTORY,
    preferLocal: true,
    // With splitting, the chunk of SQLite's worker lacks the modules that it shares with the app.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_BUNDLE_SPLITTING: '1' },
  });
  const app = Fastify();
  await app.register(fastifyStatic, { root: path.join(DEV_ENTRY_DIRECTORY, 'dist') });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return app.listen({ host: '127.0.0.1', port: 0 });
}

/** Returns the path of a one-frame MJPEG file, which Chromium shows as its camera. */
async function createCameraFile(): Promise<string> {
  const filePath = path.join(DEV_ENTRY_DIRECTORY, 'dist', 'camera.mjpeg');
  const image = await createDemoImage({ foreground: 'balloons', palette: 'dawn', seed: 0 });
  await sharp(image).jpeg().toFile(filePath);
  return filePath;
}

await runMain(async () => {
  const requestedNames = process.argv.slice(2);
  const tourNames =
    requestedNames.length > 0 ? requestedNames : (await readdir(TOURS_URL)).map((name) => path.parse(name).name);

  const previewUrl = await servePreview();
  const browser = await launchChromium([
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${await createCameraFile()}`,
  ]);
  const server = await startTemporaryServer();
  try {
    const demoData = await seedDemoData(server);
    // Optimized renditions look the same, and their encoding would slow the tours.
    await sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs where task_identifier = 'optimizeVideo'`.execute(
      server.context.db,
    );
    for (const name of tourNames) {
      const { tour } = (await import(new URL(`${name}.ts`, TOURS_URL).href)) as { tour: Tour };
      await runTour({ name, tour, browser, previewUrl, demoData });
    }
  } finally {
    await browser.close();
    await server.stopServer();
  }
  process.exit();
});
