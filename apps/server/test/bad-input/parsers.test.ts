import { editSpecSchema, MAX_VIDEO_DURATION_SEC } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import { findHashtags, hashtagNameSchema, parseHashtags } from '@short-video/contract/hashtags';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../src/infra/database/cursor';
import { createRenderArguments } from '../../src/modules/rendering/ffmpeg-arguments';
import { createRenderPlan } from '../../src/modules/rendering/render-plan';
import { badCursor, badString, createBadInputArbitrary, SEED } from './arbitraries';

fc.configureGlobal({ seed: SEED, numRuns: 2000 });

/** Returns undefined when `callback` refuses its input with an ApiError. */
function catchApiError(callback) {
  try {
    return callback();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

describe('the hashtag parser', () => {
  const captions = fc
    .array(fc.oneof(fc.constantFrom('#', '＃', 'tag', 'a.com/'), badString))
    .map((parts) => parts.join(''));

  it('returns ranges that start with a number sign and do not overlap', () => {
    fc.assert(
      fc.property(captions, (caption) =>
        findHashtags(caption).every(
          ({ startIndex }, index, matches) =>
            '#＃'.includes(caption[startIndex]) && startIndex >= (matches[index - 1]?.endIndex ?? 0),
        ),
      ),
    );
  });

  it('returns names that the hashtag routes accept unchanged', () => {
    fc.assert(
      fc.property(captions, (caption) =>
        parseHashtags(caption).every((name) => hashtagNameSchema.parse(name) === name),
      ),
    );
  });
});

describe('a cursor', () => {
  const positionSchema = z.tuple([z.union([z.number(), z.string()]), z.guid()]);

  it('decodes to the position that was encoded', () => {
    fc.assert(
      fc.property(fc.tuple(fc.oneof(fc.maxSafeInteger(), badString), fc.uuid()), (position) => {
        expect(decodeCursor(encodeCursor(position), positionSchema)).toEqual(position);
      }),
    );
  });

  it('of any text is a valid position or is refused', () => {
    fc.assert(
      fc.property(fc.oneof(badString, badCursor), (cursor) => {
        const position = catchApiError(() => decodeCursor(cursor, positionSchema));
        return positionSchema.optional().safeParse(position).success;
      }),
    );
  });
});

it('refuses an EditSpec, or turns it into numbers that ffmpeg can parse', () => {
  const video = {
    index: 0,
    codec: 'hevc',
    pixelFormat: 'yuv420p',
    hasSquarePixels: true,
    width: 720,
    height: 1280,
    frameRate: 30,
  };
  const sourceFile = {
    localPath: 'source.mp4',
    bitsPerSec: 1e6,
    video,
    audio: { index: 1, codec: 'aac', channelCount: 2 },
  };

  fc.assert(
    fc.property(createBadInputArbitrary(editSpecSchema), fc.constantFrom(0.01, 10, 600), (input, durationSec) => {
      const editSpec = editSpecSchema.safeParse(input).data;
      const segments = editSpec?.segments.map(({ speedFactor }) => ({ ...sourceFile, durationSec, speedFactor }));
      const plan = editSpec && catchApiError(() => createRenderPlan({ segments }, editSpec));
      if (!plan) return;

      expect(plan.durationSec).toBeLessThan(MAX_VIDEO_DURATION_SEC + 1);
      const commandLine = createRenderArguments(plan, 'initial', 'output.mp4').join(' ');
      expect(commandLine).not.toMatch(/NaN|Infinity|undefined/);
      // The time syntax of ffmpeg has no exponent.
      expect(commandLine).not.toMatch(/(-ss |-t |duration=|start=|end=)[\d.]+e/);
    }),
  );
});
