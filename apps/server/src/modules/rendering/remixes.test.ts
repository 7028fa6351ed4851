import { randomUUID } from 'node:crypto';
import { DUET_FRAME_SIZE } from '@short-video/contract/edit-spec';
import { EFFECT_NAMES } from '@short-video/contract/effects';
import { beforeAll, describe, expect, it } from 'vitest';
import { postClip, uploadBytes } from '../../../dev/signed-in-user';
import { createImage, generateMedia } from '../../../test/factories/clips';
import { publishEdit } from '../../../test/factories/edits';
import { createUser } from '../../../test/factories/users';
import { decodeAudio, decodeFrame, inspectMedia, measureTone } from '../../../test/media/inspect-media';
import { setUpTestServer } from '../../../test/test-server';

const SOURCE_TONE_HZ = 440;
const OWN_TONE_HZ = 1000;
const [RED, GREEN, BLUE] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

setUpTestServer();

function createToneClip(videoSource: string, toneHz: number, durationSec: number) {
  return generateMedia(`-f lavfi -i ${videoSource} -f lavfi -i aevalsrc='0.3*sin(2*PI*${toneHz}*t)':c=stereo:s=48000
    -t ${durationSec} -preset ultrafast`);
}

let author;
/** 2 s. It turns from red to green at 1 s. */
let source;
/** 1.5 s of blue. */
let segment;
beforeAll(async () => {
  author = await createUser();
  const sourcePicture = "color=red:size=72x128:rate=30,drawbox=c=lime:t=fill:enable='gte(n,30)'";
  source = await postClip((await createUser()).api, await createToneClip(sourcePicture, SOURCE_TONE_HZ, 2));
  const ownClip = await createToneClip('color=blue:size=72x128:rate=30', OWN_TONE_HZ, 1.5);
  segment = { uploadId: await uploadBytes(author.api, 'video', ownClip), speedFactor: 1 };
});

function publishDuet(edit = {}) {
  return publishEdit(author, { segments: [segment], remix: { type: 'duet', sourceVideoId: source.id }, ...edit });
}

function publishStitch(sourceTrim, edit = {}) {
  const remix = { type: 'stitch', sourceVideoId: source.id, sourceTrim } as const;
  return publishEdit(author, { segments: [segment], remix, ...edit });
}

/** The colours at the centres of the two halves of a frame, with each channel rounded to 0 or 1. */
async function readHalves(url: string, timeSec = 0) {
  const { width, height, getPixel } = await decodeFrame(url, timeSec);
  return [0.25, 0.75].map((x) => getPixel(x * width, height / 2).map((channel) => Math.round(channel / 255)));
}

async function readTones(url: string, rangeSec: number[]) {
  const samples = await decodeAudio(url);
  return { source: measureTone(samples, SOURCE_TONE_HZ, rangeSec), own: measureTone(samples, OWN_TONE_HZ, rangeSec) };
}

describe('a duet', () => {
  let duet;
  beforeAll(async () => {
    duet = await publishDuet({ trim: { startSec: 0.7, endSec: 1.3 }, volumes: { original: 1, music: 0.5 } });
  });

  it('has the duet frame', async () => {
    expect(duet).toMatchObject(DUET_FRAME_SIZE);
    expect((await inspectMedia(duet.mediaUrl)).video).toMatchObject(DUET_FRAME_SIZE);
  });

  it('shows the source on the left and the segments on the right', async () => {
    expect(await readHalves(duet.mediaUrl)).toEqual([RED, BLUE]);
  });

  it('trims the source together with the segments, to the frame', async () => {
    expect(await readHalves(duet.mediaUrl, 0.26)).toEqual([RED, BLUE]);
    expect(await readHalves(duet.mediaUrl, 0.3)).toEqual([GREEN, BLUE]);
  });

  it('mixes both audio streams at their volumes', async () => {
    expect(await readTones(duet.mediaUrl, [0.1, 0.5])).toEqual({
      source: expect.closeTo(0.15, 1),
      own: expect.closeTo(0.3, 1),
    });
  });

  it('ends with its source', async () => {
    const { mediaUrl } = await publishDuet({
      segments: [segment, segment],
      trim: { startSec: 1.8, endSec: 3 },
    });

    expect((await inspectMedia(mediaUrl)).durationSec).toBeCloseTo(0.2);
  });

  it('applies neither the filter nor the effect to the source', async () => {
    const { mediaUrl } = await publishDuet({ filter: 'mono', effect: 'mirror', trim: { startSec: 0, endSec: 0.1 } });

    expect(await readHalves(mediaUrl)).toEqual([RED, [0, 0, 0]]);
  });

  it('stretches the overlay over both halves', async () => {
    const overlay = await generateMedia('-f lavfi -i color=lime:size=8x8 -frames:v 1', 'overlay.png');
    const overlayUploadId = await uploadBytes(author.api, 'image', overlay);

    const { mediaUrl } = await publishDuet({ overlayUploadId, trim: { startSec: 0, endSec: 0.1 } });

    expect(await readHalves(mediaUrl)).toEqual([GREEN, GREEN]);
  });
});

describe('a stitch', () => {
  const sourceTrim = { startSec: 1, endSec: 1.5 };
  let stitch;
  beforeAll(async () => {
    stitch = await publishStitch(sourceTrim);
  });

  it('lasts as long as sourceTrim and the segments together', async () => {
    expect(stitch.durationSec).toBe(2);
    expect((await inspectMedia(stitch.mediaUrl)).durationSec).toBeCloseTo(2);
  });

  it('shows sourceTrim and then the segments', async () => {
    expect(await readHalves(stitch.mediaUrl, 0)).toEqual([GREEN, GREEN]);
    expect(await readHalves(stitch.mediaUrl, 0.5)).toEqual([BLUE, BLUE]);
  });

  it('switches the audio with the picture', async () => {
    const [audible, silent] = [expect.closeTo(0.3, 1), expect.closeTo(0, 1)];

    expect(await readTones(stitch.mediaUrl, [0.3, 0.5])).toEqual({ source: audible, own: silent });
    expect(await readTones(stitch.mediaUrl, [0.5, 0.7])).toEqual({ source: silent, own: audible });
  });

  it('takes its cover from the segments', async () => {
    expect(await readHalves(stitch.coverUrl)).toEqual([BLUE, BLUE]);
  });

  it.each(EFFECT_NAMES)('keeps its duration with effect=%s', async (effect) => {
    const { mediaUrl } = await publishStitch(sourceTrim, { effect });

    expect((await inspectMedia(mediaUrl)).durationSec).toBeCloseTo(2, 1);
  });

  it.each([
    { startSec: 0, endSec: 5.1, code: 'validation_failed' },
    { startSec: 3.3, endSec: 8.3, code: 'trim_out_of_range' },
    { startSec: 1, endSec: 0.5, code: 'trim_out_of_range' },
  ])('refuses a sourceTrim from $startSec to $endSec s with $code', async ({ code, ...invalidTrim }) => {
    await expect(publishStitch(invalidTrim)).rejects.toMatchObject({ code });
  });

  it('counts sourceTrim towards the duration limit', async () => {
    const uploadId = await uploadBytes(author.api, 'image', await createImage());
    const segments = [{ uploadId, speedFactor: 1, photoDurationSec: 180 }];

    await expect(publishStitch({ startSec: 0, endSec: 1 }, { segments })).rejects.toMatchObject({
      code: 'duration_too_long',
    });
  });
});

it('refuses a Sound in a remix', async () => {
  await expect(publishDuet({ soundId: randomUUID() })).rejects.toMatchObject({ code: 'validation_failed' });
});
