import { randomUUID } from 'node:crypto';
import { BlendMode, Skia } from '@shopify/react-native-skia';
import { FILTER_NAMES } from '@short-video/contract/color-filters';
import { screen } from '@testing-library/react-native';
import { soundErrorMessages } from '../../src/features/sounds/error-messages';
import { getSkiaColorMatrix, listFilterLayers } from '../../src/features/studio/preview/filter-layers';
import { enterText, pressControl } from '../app-driver';
import { performGesture } from '../player-driver';
import { callFactory, createUser, openAppAs } from '../real-server';
import { addText, recordSegment, selectSpeed, stepTrimHandle } from '../studio-driver';

async function uploadBytes(user, mediaType: string, bytes: Buffer) {
  const id = randomUUID();
  await user.api.uploadFile({ id, mediaType, source: { byteCount: bytes.length, readChunk: async () => bytes } });
  return id;
}

describe('check 4: two segments at 2x with a timer, a trim and text at 50% opacity', () => {
  let video;

  beforeAll(async () => {
    const author = await createUser();
    const phone = await openAppAs(author);
    const bytes = await callFactory('createColorBars', { colors: ['black'], barSize: '360x640', durationSec: 2 });
    phone.camera.nextCapture = { bytes, durationSec: 2 };

    await pressControl('Create');
    await selectSpeed('2x');
    await recordSegment();
    await pressControl('Timer');
    await recordSegment();
    await pressControl('Done recording');

    await pressControl('Trim');
    await stepTrimHandle('Trim start', 'increment');
    await pressControl('Done');
    await addText('I', 50);
    await performGesture(
      'pinch-item',
      [1, 1, 4].map((scale) => ({ focalX: 195, focalY: 346, scale })),
    );
    await pressControl('Next');

    await enterText('Caption', 'Twice as fast #Dance #fyp');
    await pressControl('Post');
    await screen.findByText('Your video is posted');
    [video] = (await author.api.listUserVideos(author.id)).items;
  });

  it('publishes the video with the hashtags of its caption', () => {
    expect(video).toMatchObject({ status: 'published', hashtags: ['dance', 'fyp'] });
  });

  it('gives it the duration of both segments after speed and trim', async () => {
    expect(video.durationSec).toBeCloseTo(1.5, 1);
    expect(await callFactory('readDurationSec', video.mediaUrl)).toBeCloseTo(1.5, 1);
  });

  it('blends the white text at 50% over the black picture', async () => {
    const [textPixel, backgroundPixel] = await callFactory('readPixels', video.mediaUrl, [
      [180, 320],
      [100, 320],
    ]);

    expect(textPixel).toEqual(Array(3).fill(expect.closeTo(128, -1)));
    expect(backgroundPixel).toEqual([0, 0, 0]);
  });
});

describe('the studio', () => {
  it('posts a photo as a story of five seconds', async () => {
    const author = await createUser();
    const phone = await openAppAs(author, '/create?mode=story');
    phone.camera.nextCapture = { bytes: await callFactory('createImage', { size: '72x128' }), durationSec: 0 };

    await pressControl('Photo', 'radio');
    await pressControl('Take photo');
    await pressControl('Post to story');
    await screen.findByText('Your story is posted');

    expect((await author.api.listUserStories(author.id)).items).toMatchObject([
      { status: 'published', durationSec: 5 },
    ]);
  });

  it('publishes a duet with its source on the left and the recording on the right', async () => {
    const [sourceAuthor, author] = [await createUser(), await createUser()];
    const createColorClip = (color) => callFactory('createColorBars', { colors: [color], durationSec: 1 });
    const uploadId = await uploadBytes(sourceAuthor, 'video', await createColorClip('red'));
    const source = await callFactory('publishEdit', sourceAuthor, { segments: [{ uploadId, speedFactor: 1 }] });
    const phone = await openAppAs(author, `/sheets/share?videoId=${source.id}`);
    phone.camera.nextCapture = { bytes: await createColorClip('blue'), durationSec: 1 };

    // The recording ends with the source, which opens the editor.
    for (const name of ['Duet', 'Record', 'Next', 'Post']) await pressControl(name);
    await screen.findByText('Your video is posted');

    const [duet] = (await author.api.listUserVideos(author.id)).items;
    const centers = [0.25, 0.75].map((x) => [x * duet.width, duet.height / 2]);
    const [high, low] = [expect.closeTo(255, -1), expect.closeTo(0, -1)];
    expect(await callFactory('readPixels', duet.mediaUrl, centers)).toEqual([
      [high, low, low],
      [low, low, high],
    ]);
  });

  it('keeps the draft when its Sound has been withdrawn', async () => {
    const musician = await createUser();
    const uploadId = await uploadBytes(musician, 'audio', await callFactory('createClip'));
    const sound = await musician.api.createTrack({ id: randomUUID(), title: 'Anthem', uploadId });
    const phone = await openAppAs(await createUser(), `/create?soundId=${sound.id}`);
    phone.camera.nextCapture = { bytes: await callFactory('createClip'), durationSec: 1 };
    await screen.findByText('Anthem');
    await recordSegment();
    await musician.api.deleteTrack(sound.id);

    for (const name of ['Done recording', 'Next', 'Post', 'Open drafts']) await pressControl(name);

    expect(await screen.findByText(soundErrorMessages.sound_unavailable)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describe.each(FILTER_NAMES)('the rendered filter=%s', (filter) => {
  const COLORS = ['#C83C32', '#3CAA50', '#2850C8', '#E0AC8C', '#101010', '#808080', '#F5F5F5'];
  const BLEND_MODES = {
    saturation: BlendMode.Saturation,
    multiply: BlendMode.Multiply,
    'color-dodge': BlendMode.ColorDodge,
    screen: BlendMode.Screen,
    'color-burn': BlendMode.ColorBurn,
  };
  let renderedPixels;

  beforeAll(async () => {
    const author = await createUser();
    const uploadId = await uploadBytes(
      author,
      'video',
      await callFactory('createColorBars', { colors: COLORS, barSize: '32x32' }),
    );
    const { mediaUrl } = await callFactory('publishEdit', author, { segments: [{ uploadId, speedFactor: 1 }], filter });
    renderedPixels = await callFactory(
      'readPixels',
      mediaUrl,
      COLORS.map((_color, index) => [32 * index + 16, 16]),
    );
  });

  /** The largest difference of a channel between the render and what `drawColor` draws with Skia. */
  function getMaxDifference(drawColor) {
    const differences = COLORS.flatMap((color, colorIndex) => {
      const surface = Skia.Surface.Make(1, 1);
      drawColor(surface.getCanvas(), Skia.Color(color));
      const pixel = surface.makeImageSnapshot().readPixels();
      return renderedPixels[colorIndex].map((value, channel) => Math.abs(value - pixel[channel]));
    });
    return Math.max(...differences);
  }

  it("is within 4/255 of Skia's colour matrix", () => {
    const maxDifference = getMaxDifference((canvas, color) => {
      const paint = Skia.Paint();
      paint.setColor(color);
      paint.setColorFilter(Skia.ColorFilter.MakeMatrix(getSkiaColorMatrix(filter)));
      canvas.drawPaint(paint);
    });

    expect(maxDifference).toBeLessThanOrEqual(4);
  });

  it("is within 4/255 of the editor's blend layers", () => {
    const maxDifference = getMaxDifference((canvas, color) => {
      canvas.drawColor(color);
      for (const layer of listFilterLayers(filter))
        canvas.drawColor(Skia.Color(layer.backgroundColor), BLEND_MODES[layer.mixBlendMode]);
    });

    expect(maxDifference).toBeLessThanOrEqual(4);
  });
});
