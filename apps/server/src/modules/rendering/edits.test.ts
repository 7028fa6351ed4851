import { randomUUID } from 'node:crypto';
import { MAX_SEGMENT_COUNT, SPEED_FACTORS } from '@short-video/contract/edit-spec';
import { EFFECT_NAMES, FLASH } from '@short-video/contract/effects';
import { beforeAll, describe, expect, it } from 'vitest';
import { uploadBytes } from '../../../dev/signed-in-user';
import { createClip, createColorBars, createImage, generateMedia } from '../../../test/factories/clips';
import { publishEdit } from '../../../test/factories/edits';
import { createUser } from '../../../test/factories/users';
import {
  decodeAudio,
  decodeBrightness,
  DECODED_SAMPLE_RATE,
  decodeFrame,
  inspectMedia,
  measureTone,
} from '../../../test/media/inspect-media';
import { setUpTestServer } from '../../../test/test-server';

setUpTestServer();

let author;
let api;
beforeAll(async () => {
  author = await createUser();
  api = author.api;
});

async function uploadSegment(bytes, speedFactor = 1) {
  return { uploadId: await uploadBytes(api, 'video', await bytes), speedFactor };
}

async function publishSegments(segments, edit = {}) {
  return publishEdit(author, { segments: await Promise.all(segments), ...edit });
}

/** `expression` gives the sample at the time `t`. */
async function createTrack(expression: string, durationSec: number) {
  const bytes = await generateMedia(`-f lavfi -i aevalsrc='${expression}':c=stereo:d=${durationSec}`, 'track.m4a');
  return api.createTrack({ id: randomUUID(), title: 'Tone', uploadId: await uploadBytes(api, 'audio', bytes) });
}

describe('timing', () => {
  /** 1.2 s. It turns from black and silent to white and loud at 0.6 s. */
  const createSyncClip = () =>
    generateMedia(`-f lavfi -i color=black:size=72x128:rate=30,negate=enable='gte(n,18)'
      -f lavfi -i aevalsrc='0.8*sin(2*PI*440*t)*gte(t,0.6)':s=48000 -t 1.2 -preset ultrafast`);

  async function findOnsets(mediaUrl: string) {
    return {
      videoSec: (await decodeBrightness(mediaUrl)).findIndex((brightness) => brightness > 128) / 30,
      audioSec: (await decodeAudio(mediaUrl)).findIndex((sample) => sample > 0.25) / DECODED_SAMPLE_RATE,
    };
  }

  describe.each(SPEED_FACTORS)('at speedFactor=%d', (speedFactor) => {
    let mediaUrl;
    beforeAll(async () => {
      ({ mediaUrl } = await publishSegments([uploadSegment(createSyncClip(), speedFactor)], { filter: 'mono' }));
    });

    it('gives the duration within 0.1 s', async () => {
      const { durationSec } = await inspectMedia(mediaUrl);

      expect(Math.abs(durationSec - 1.2 / speedFactor)).toBeLessThan(0.1);
    });

    it('keeps audio and video within 45 ms', async () => {
      const { videoSec, audioSec } = await findOnsets(mediaUrl);

      expect(videoSec).toBeCloseTo(0.6 / speedFactor, 1);
      expect(Math.abs(audioSec - videoSec)).toBeLessThan(0.045);
    });
  });

  it('keeps the audio in sync after a silent clip', async () => {
    const silentClip = createColorBars({ colors: ['black'], durationSec: 1 });

    const { mediaUrl } = await publishSegments([uploadSegment(silentClip), uploadSegment(createSyncClip())]);

    expect(await findOnsets(mediaUrl)).toEqual({ videoSec: 1.6, audioSec: expect.closeTo(1.6, 2) });
  });

  it('trims the joined timeline after the speed factors', async () => {
    const segments = [uploadSegment(createSyncClip(), 2), uploadSegment(createSyncClip(), 0.5)];

    const { mediaUrl } = await publishSegments(segments, { trim: { startSec: 1, endSec: 2.5 } });

    expect((await inspectMedia(mediaUrl)).durationSec).toBeCloseTo(1.5);
    expect((await findOnsets(mediaUrl)).videoSec).toBeCloseTo(0.8, 1);
  });
});

describe('the picture', () => {
  function getMeanDifference(first, second) {
    return (
      first.pixels.reduce((sum, value, index) => sum + Math.abs(value - second.pixels[index]), 0) / first.pixels.length
    );
  }

  it.each(EFFECT_NAMES)('shows effect=%s, at the same size and duration', async (effect) => {
    const segment = uploadSegment(createClip({ hasAudio: false }));
    const plainFrame = await decodeFrame((await publishSegments([segment])).mediaUrl, 0.33);

    const { mediaUrl } = await publishSegments([segment], { effect });

    expect(getMeanDifference(await decodeFrame(mediaUrl, 0.33), plainFrame)).toBeGreaterThan(15);
    expect(await inspectMedia(mediaUrl)).toMatchObject({ durationSec: 1, video: { width: 72, height: 128 } });
  });

  it('flashes with the opacity that the editor shows', async () => {
    const segment = uploadSegment(createColorBars({ colors: ['black'], durationSec: 1 }));

    const { mediaUrl } = await publishSegments([segment], { effect: 'flash' });

    expect(Math.max(...(await decodeBrightness(mediaUrl)))).toBeCloseTo(255 * FLASH.maxOpacity, -1);
  });

  it('leaves the padding of a landscape segment black under a filter', async () => {
    const segments = [uploadSegment(createClip()), uploadSegment(createClip({ size: '128x72' }))];

    const { mediaUrl } = await publishSegments(segments, { filter: 'faded', trim: { startSec: 1, endSec: 2 } });

    expect(Math.max(...(await decodeFrame(mediaUrl)).getPixel(36, 120))).toBeLessThan(4);
  });

  it('blends an overlay of 50% opacity at 50%, above the filter', async () => {
    const overlay = await generateMedia(
      '-f lavfi -i color=red@0.5:size=720x1280,format=rgba -frames:v 1',
      'overlay.png',
    );
    const overlayUploadId = await uploadBytes(api, 'image', overlay);

    const { mediaUrl } = await publishSegments([uploadSegment(createColorBars({ colors: ['0x646464'] }))], {
      overlayUploadId,
      filter: 'mono',
    });

    expect((await decodeFrame(mediaUrl, 0.15)).getPixel(36, 64)).toEqual(
      [178, 50, 50].map((value) => expect.closeTo(value, -1)),
    );
  });

  it('shows a photo for photoDurationSec, at 720p', async () => {
    const uploadId = await uploadBytes(api, 'image', await createImage({ size: '900x1200' }));

    const { mediaUrl } = await publishSegments([{ uploadId, speedFactor: 1, photoDurationSec: 0.5 }]);

    expect(await inspectMedia(mediaUrl)).toMatchObject({ durationSec: 0.5, video: { width: 720, height: 960 } });
  });
});

describe('the audio', () => {
  const createToneClip = () =>
    generateMedia("-f lavfi -i color=size=72x128:rate=30 -f lavfi -i aevalsrc='0.5*sin(2*PI*440*t)':c=stereo -t 1");

  it.each([
    { original: 0.8, music: 0.3 },
    { original: 0, music: 1 },
  ])('is mixed with the volumes %j', async (volumes) => {
    const track = await createTrack('0.5*sin(2*PI*1000*t)', 2);

    const { mediaUrl } = await publishSegments([uploadSegment(createToneClip())], { soundId: track.id, volumes });

    const samples = await decodeAudio(mediaUrl);
    expect(measureTone(samples, 440, [0.2, 0.8]) / 0.5).toBeCloseTo(volumes.original, 1);
    expect(measureTone(samples, 1000, [0.2, 0.8]) / 0.5).toBeCloseTo(volumes.music, 1);
  });

  it('has the original volume as set when that is the only edit', async () => {
    const { mediaUrl } = await publishSegments([uploadSegment(createToneClip())], {
      volumes: { original: 0.5, music: 1 },
    });

    expect(measureTone(await decodeAudio(mediaUrl), 440, [0.2, 0.8]) / 0.5).toBeCloseTo(0.5, 1);
  });

  it('starts the Sound at soundStartSec, and repeats it', async () => {
    const track = await createTrack('0.5*sin(2*PI*1000*t)*lt(t,0.5)', 1);

    const { mediaUrl } = await publishSegments([uploadSegment(createClip({ hasAudio: false }))], {
      soundId: track.id,
      soundStartSec: 0.6,
    });

    const samples = await decodeAudio(mediaUrl);
    expect(measureTone(samples, 1000, [0.1, 0.3])).toBeCloseTo(0, 1);
    expect(measureTone(samples, 1000, [0.55, 0.85])).toBeCloseTo(0.5, 1);
  });
});

describe('bad input', () => {
  async function createForeignUpload(mediaType, bytes) {
    return uploadBytes((await createUser()).api, mediaType, await bytes);
  }

  async function createWithdrawnSoundId() {
    const { id } = await createTrack('0', 1);
    await api.deleteTrack(id);
    return id;
  }

  it.each([
    ['a trim past the end', 'trim_out_of_range', 'trim.endSec=9', () => ({ trim: { startSec: 0, endSec: 9 } })],
    ['a reversed trim', 'trim_out_of_range', 'trim.startSec=0.8', () => ({ trim: { startSec: 0.8, endSec: 0.2 } })],
    ['an unknown filter', 'validation_failed', 'filter="neon"', () => ({ filter: 'neon' })],
    ['a volume above 1', 'validation_failed', 'volumes.music=2', () => ({ volumes: { original: 1, music: 2 } })],
    [
      'too many segments',
      'validation_failed',
      'segments',
      (segment) => ({ segments: Array(MAX_SEGMENT_COUNT + 1).fill(segment) }),
    ],
    [
      '13 segments of 4K',
      'edit_too_large',
      'segments',
      async () => ({
        segments: Array(13).fill(
          await uploadSegment(generateMedia('-f lavfi -i color=size=3840x2160 -frames:v 1 -c:v mjpeg', 'clip.mov')),
        ),
      }),
    ],
    [
      "another user's clip",
      'upload_not_found',
      'uploadId=',
      async () => ({ segments: [{ uploadId: await createForeignUpload('video', createClip()), speedFactor: 1 }] }),
    ],
    [
      "another user's overlay",
      'upload_not_found',
      'uploadId=',
      async () => ({ overlayUploadId: await createForeignUpload('image', createImage()) }),
    ],
    [
      'an oversized overlay',
      'overlay_too_large',
      'overlayUploadId=',
      async () => ({ overlayUploadId: await uploadBytes(api, 'image', await createImage({ size: '2562x16' })) }),
    ],
    ['a withdrawn Sound', 'sound_unavailable', 'soundId=', async () => ({ soundId: await createWithdrawnSoundId() })],
  ])('refuses %s with %s, and names the parameter', async (_title, code, parameter, createEdit) => {
    const segment = await uploadSegment(createClip());

    const request = publishSegments([segment], await createEdit(segment));

    await expect(request).rejects.toMatchObject({ code, message: expect.stringContaining(parameter) });
  });
});
