import { execa } from 'execa';

const BINARY_OUTPUT = { encoding: 'buffer', stripFinalNewline: false } as const;

/** Reads a served file with ffprobe, independently of the server's own probing code. */
export async function inspectMedia(url: string) {
  const { stdout } = await execa('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', url]);
  const { streams, format } = JSON.parse(stdout);
  const video = streams.find((stream) => stream.codec_type === 'video');
  const audio = streams.find((stream) => stream.codec_type === 'audio');
  return {
    video,
    audio,
    durationSec: Number(video?.duration ?? format.duration),
    hasLocation: /"location|iso6709/i.test(stdout),
  };
}

/** Decodes the frame at `timeSec` as a player shows it: rotated, with square pixels, in RGB. */
export async function decodeFrame(url: string, timeSec = 0) {
  const options =
    '-frames:v 1 -vf scale=iw*sar:ih:flags=accurate_rnd+full_chroma_int -pix_fmt rgb24 -c:v ppm -f image2pipe -'.split(
      ' ',
    );
  const { stdout } = await execa(
    'ffmpeg',
    ['-v', 'error', ...(timeSec > 0 ? ['-ss', String(timeSec)] : []), '-i', url, ...options],
    BINARY_OUTPUT,
  );
  const [width, height] = Buffer.from(stdout.subarray(3, 20)).toString('ascii').split(/\s/).map(Number);
  const pixels = stdout.subarray(-width * height * 3);
  const getPixel = (x: number, y: number) => [...pixels.subarray((y * width + x) * 3, (y * width + x + 1) * 3)];
  return { width, height, pixels, getPixel };
}

export async function isFaststart(url: string) {
  const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  return bytes.indexOf('moov') < bytes.indexOf('mdat');
}

export const DECODED_SAMPLE_RATE = 8000;

/** The left channel, from -1 to 1. */
export async function decodeAudio(url: string) {
  const options = `-vn -af pan=mono|c0=c0 -ar ${DECODED_SAMPLE_RATE} -f f32le -`.split(' ');
  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', url, ...options], BINARY_OUTPUT);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** The amplitude of one frequency between two times of `samples`. */
export function measureTone(samples: Float32Array, frequencyHz: number, [startSec, endSec]: number[]) {
  const window = samples.subarray(startSec * DECODED_SAMPLE_RATE, endSec * DECODED_SAMPLE_RATE);
  const correlate = (wave) =>
    window.reduce(
      (sum, sample, index) => sum + sample * wave((2 * Math.PI * frequencyHz * index) / DECODED_SAMPLE_RATE),
      0,
    );
  return (2 * Math.hypot(correlate(Math.sin), correlate(Math.cos))) / window.length;
}

/** The mean brightness of each frame, from 0 to 255. */
export async function decodeBrightness(url: string) {
  const options = '-an -vf scale=1:1:flags=area -pix_fmt gray -f rawvideo -'.split(' ');
  const { stdout } = await execa('ffmpeg', ['-v', 'error', '-i', url, ...options], BINARY_OUTPUT);
  return [...stdout];
}
