import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runFfmpeg } from '../../src/infra/ffmpeg/ffmpeg';
import { runInTemporaryDirectory } from '../../src/infra/temporary-directory';
import { decodeFrame, inspectMedia } from '../media/inspect-media';

const cachedFiles = new Map<string, Promise<Buffer>>();

/** Returns the output of ffmpeg for `options`, which are separated by whitespace. */
export function generateMedia(options: string, fileName = 'clip.mp4') {
  const cacheKey = `${options} ${fileName}`;
  const bytes =
    cachedFiles.get(cacheKey) ??
    runInTemporaryDirectory(async (directory) => {
      await runFfmpeg([...options.trim().split(/\s+/), path.join(directory, fileName)], { niceness: 0 });
      return readFile(path.join(directory, fileName));
    });
  cachedFiles.set(cacheKey, bytes);
  return bytes;
}

/** A small H.264 and AAC clip with a 440 Hz tone. `outputOptions` override the codecs. */
export function createClip({ durationSec = 1, size = '72x128', hasAudio = true, outputOptions = '' } = {}) {
  const audioInput = hasAudio ? '-f lavfi -i sine=frequency=440:sample_rate=48000' : '';
  return generateMedia(`-f lavfi -i testsrc2=size=${size}:rate=30 ${audioInput} -t ${durationSec}
    -c:v libx264 -preset ultrafast -pix_fmt yuv420p -movflags +faststart ${outputOptions}`);
}

export function createImage({ size = '640x480' } = {}) {
  return generateMedia(`-f lavfi -i testsrc2=size=${size} -frames:v 1`, 'image.jpg');
}

/** A silent BT.709 clip of vertical bars, one for each hexadecimal colour. */
export function createColorBars({ colors, barSize = '72x128', durationSec = 0.2 }) {
  const bars = colors.map((color, index) => `color=${color}:size=${barSize}:rate=30,format=rgb24[bar${index}];`);
  const labels = colors.map((_color, index) => `[bar${index}]`);
  const stack = colors.length > 1 ? `hstack=${colors.length}` : 'null';
  return generateMedia(`-filter_complex ${[...bars, ...labels].join('')}${stack},scale=out_color_matrix=bt709,format=yuv420p
    -t ${durationSec} -c:v libx264 -preset ultrafast -qp 1 -colorspace bt709`);
}

/** The RGB values at `points`, which are `[x, y]` in pixels of the first frame. */
export async function readPixels(url: string, points: number[][]) {
  const frame = await decodeFrame(url);
  return points.map(([x, y]) => frame.getPixel(x, y));
}

export async function readDurationSec(url: string) {
  return (await inspectMedia(url)).durationSec;
}
