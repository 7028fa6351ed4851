import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postClip, uploadBytes, waitForRender } from '../../../dev/signed-in-user';
import { createClip, generateMedia } from '../../../test/factories/clips';
import { createUser } from '../../../test/factories/users';
import { decodeFrame, inspectMedia, isFaststart } from '../../../test/media/inspect-media';
import { setUpTestServer } from '../../../test/test-server';

setUpTestServer();

async function publishClip(bytes, fields = {}) {
  return postClip((await createUser()).api, await bytes, fields);
}

/** Writes a 90-degree display matrix into the first track header, as a phone held upright does. */
function addRotationTag(clip: Buffer) {
  const rotatedClip = Buffer.from(clip);
  const matrixOffset = rotatedClip.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => rotatedClip.writeInt32BE(value, matrixOffset + 4 * index));
  return rotatedClip;
}

describe.each([
  ['a stream copy', ''],
  ['an encode', '-c:v mpeg4'],
])('through %s', (_title, outputOptions) => {
  it('publishes faststart H.264 and AAC', async () => {
    const { mediaUrl } = await publishClip(createClip({ outputOptions: `${outputOptions} -movflags -faststart` }));

    expect(await inspectMedia(mediaUrl)).toMatchObject({ video: { codec_name: 'h264' }, audio: { codec_name: 'aac' } });
    expect(await isFaststart(mediaUrl)).toBe(true);
  });

  it('removes the GPS tag', async () => {
    const { mediaUrl } = await publishClip(
      createClip({ outputOptions: `${outputOptions} -metadata location=+48.8584+002.2945/` }),
    );

    expect((await inspectMedia(mediaUrl)).hasLocation).toBe(false);
  });

  it('gives a portrait video, cover and size for a landscape clip with a rotation tag', async () => {
    const video = await publishClip(addRotationTag(await createClip({ size: '128x72', outputOptions })));

    const sizes = [video, await decodeFrame(video.mediaUrl), await decodeFrame(video.coverUrl)];
    expect(sizes.map(({ width, height }) => `${width}x${height}`)).toEqual(['72x128', '72x128', '72x128']);
  });
});

it('tone-maps 10-bit HDR to 8-bit BT.709 and keeps the saturation', async () => {
  const hdrClip = generateMedia(`-f lavfi -i color=0xC02020:size=72x128:duration=0.2
    -vf format=gbrp,zscale=tin=bt709:pin=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le
    -c:v libx264 -color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc`);

  const { mediaUrl, coverUrl } = await publishClip(hdrClip);

  expect((await inspectMedia(mediaUrl)).video).toMatchObject({ pix_fmt: 'yuv420p', color_transfer: 'bt709' });
  const [red, green] = (await decodeFrame(coverUrl)).getPixel(36, 64);
  expect(red - green).toBeGreaterThan(130);
});

it('gives a clip without audio a silent track', async () => {
  const { mediaUrl } = await publishClip(createClip({ hasAudio: false }));

  expect((await inspectMedia(mediaUrl)).audio.codec_name).toBe('aac');
});

it.each([
  [0, 0],
  [1.5, 255],
  [2, 255],
])('takes the cover at coverTimeSec=%d', async (coverTimeSec, expectedRed) => {
  const { api } = await createUser();
  const blackThenWhite = await generateMedia(
    "-f lavfi -i color=black:size=72x128:duration=2 -vf negate=enable='gte(t,1)'",
  );
  const segments = [{ uploadId: await uploadBytes(api, 'video', blackThenWhite), speedFactor: 1 }];

  const { id } = await api.createVideo({ id: randomUUID(), caption: '', editSpec: { segments, coverTimeSec } });

  const cover = await decodeFrame((await waitForRender(api, id)).coverUrl);
  expect(cover.getPixel(36, 64)[0]).toBeCloseTo(expectedRed, -1);
});

it.each([
  ['a truncated file', 'file_truncated', async () => (await createClip()).subarray(0, -2001)],
  [
    'a truncated file without its header',
    'file_truncated',
    async () => (await createClip({ outputOptions: '-movflags -faststart' })).subarray(0, 3000),
  ],
  ['an audio-only file', 'video_stream_missing', () => generateMedia('-f lavfi -i sine=duration=1')],
  ['a text file', 'format_unsupported', () => Buffer.from('not a video')],
  [
    'a playlist',
    'format_unsupported',
    () => Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST\n'),
  ],
  [
    'a clip of 181 seconds',
    'duration_too_long',
    () => generateMedia('-f lavfi -i color=size=16x16:rate=1:duration=181'),
  ],
  [
    'a clip past the pixel limit',
    'resolution_too_large',
    () => generateMedia('-f lavfi -i color=size=8000x4400 -frames:v 1 -c:v mjpeg', 'clip.mov'),
  ],
])('refuses %s with %s', async (_title, code, createBytes) => {
  await expect(publishClip(createBytes())).rejects.toMatchObject({ code });
});
