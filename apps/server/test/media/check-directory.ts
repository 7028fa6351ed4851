/** Posts every file of a directory through the API, and compares the output with the input. */
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Video } from '@short-video/contract/videos';
import { postClip, signUpUser } from '../../dev/signed-in-user';
import { startTemporaryServer } from '../../dev/temporary-server';
import { runMain, StartupError } from '../../src/infra/startup-error';
import { decodeFrame, inspectMedia, isFaststart } from './inspect-media';

const DURATION_TOLERANCE_SEC = 0.1;
const ASPECT_RATIO_TOLERANCE = 0.01;

async function listFailedChecks(inputPath: string, video: Video) {
  if (!video.mediaUrl || !video.coverUrl) return [`status=${video.status}`];
  const [input, output, inputFrame, outputFrame, cover] = await Promise.all([
    inspectMedia(inputPath),
    inspectMedia(video.mediaUrl),
    decodeFrame(inputPath),
    decodeFrame(video.mediaUrl),
    decodeFrame(video.coverUrl),
  ]);
  const checks = {
    codecs:
      output.video.codec_name === 'h264' && output.video.pix_fmt === 'yuv420p' && output.audio.codec_name === 'aac',
    faststart: await isFaststart(video.mediaUrl),
    location: !output.hasLocation,
    duration: [output, video].every(
      ({ durationSec }) => Math.abs(durationSec - input.durationSec) < DURATION_TOLERANCE_SEC,
    ),
    aspectRatio: Math.abs(video.width / video.height - inputFrame.width / inputFrame.height) < ASPECT_RATIO_TOLERANCE,
    size: [outputFrame, cover].every(({ width, height }) => width === video.width && height === video.height),
  };
  return Object.entries(checks).flatMap(([name, hasPassed]) => (hasPassed ? [] : name));
}

async function saveCover(coverUrl: string, outputPath: string) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, Buffer.from(await (await fetch(coverUrl)).arrayBuffer()));
}

await runMain(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { covers: { type: 'string' } } });
  const [directory] = positionals;
  if (!directory) throw new StartupError('Usage: npm run test:media -- DIRECTORY [--covers OUTPUT_DIRECTORY]');
  const fileNames = (await readdir(directory)).filter((name) => !name.startsWith('.'));

  const server = await startTemporaryServer();
  const { api } = await signUpUser(server.context, { handle: 'author' });
  let failedCount = 0;
  for (const fileName of fileNames) {
    const inputPath = path.resolve(directory, fileName);
    try {
      const video = await postClip(api, await readFile(inputPath));
      const failedChecks = await listFailedChecks(inputPath, video);
      if (failedChecks.length > 0) throw new Error(failedChecks.join(', '));
      if (values.covers && video.coverUrl) await saveCover(video.coverUrl, path.join(values.covers, `${fileName}.jpg`));
      console.log(`ok      ${fileName}: ${video.width}x${video.height}, ${video.durationSec.toFixed(3)} s`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAILED  ${fileName}: ${String(error)}`);
    }
  }
  await server.stopServer();
  console.log(`${fileNames.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
});
