import { execa } from 'execa';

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
  const options = '-frames:v 1 -vf scale=iw*sar:ih -pix_fmt rgb24 -c:v ppm -f image2pipe -'.split(' ');
  const { stdout } = await execa(
    'ffmpeg',
    ['-v', 'error', ...(timeSec > 0 ? ['-ss', String(timeSec)] : []), '-i', url, ...options],
    { encoding: 'buffer' },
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
