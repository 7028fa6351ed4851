import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, relaunchApp, setConnected } from '../app-driver';
import { importClip } from '../post-driver';
import { callFactory, createUser, openAppAs } from '../real-server';

const FIRST_CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** A valid MP4 of two upload chunks, padded with a `free` box. */
async function createTwoChunkClip() {
  const freeBox = Buffer.alloc(FIRST_CHUNK_BYTE_COUNT);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  return Buffer.concat([await callFactory('createClip'), freeBox]);
}

/** Posts a clip, and cuts the network before its second chunk without a NetInfo event. */
async function postAndCutNetwork() {
  const author = await createUser();
  const phone = await openAppAs(author);
  const sentOffsets = [];
  phone.network.beforeRequest = (_url, { headers }) => {
    if (!headers?.['Upload-Offset']) return;
    sentOffsets.push(Number(headers['Upload-Offset']));
    if (sentOffsets.length === 2) phone.network.isConnected = false;
  };
  await importClip(phone, await createTwoChunkClip(), 'On the train #travel');
  await pressControl('Post');
  await screen.findByText(/Uploading 9\d%/);
  return { author, phone, sentOffsets };
}

async function listPostedVideos(author) {
  await screen.findByText('Your video is posted');
  return (await author.api.listUserVideos(author.id)).items;
}

describe('check 5: the network is cut during an upload', () => {
  it('keeps the post as a draft', async () => {
    await postAndCutNetwork();

    await pressControl('Open drafts');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('On the train #travel')).toBeOnTheScreen();
  });

  it('publishes it on Retry after a reconnect', async () => {
    const { author, phone } = await postAndCutNetwork();
    await pressControl('Open drafts');
    await screen.findByRole('button', { name: 'Retry' });
    await setConnected(phone, true);

    await pressControl('Retry');

    expect(await listPostedVideos(author)).toMatchObject([{ status: 'published', hashtags: ['travel'] }]);
  });

  it('continues from the stored offset after a relaunch', async () => {
    const { author, phone, sentOffsets } = await postAndCutNetwork();
    await setConnected(phone, false);

    await relaunchApp(phone);
    await setConnected(phone, true);

    expect(await listPostedVideos(author)).toHaveLength(1);
    expect(sentOffsets).toEqual([0, FIRST_CHUNK_BYTE_COUNT, FIRST_CHUNK_BYTE_COUNT]);
  });
});

describe('posting', () => {
  async function prepareDraft(bytes?: Buffer) {
    const author = await createUser();
    const phone = await openAppAs(author);
    await importClip(phone, bytes ?? (await callFactory('createClip')), 'Hello');
    return { author, phone };
  }

  it('publishes a video with duets turned off', async () => {
    const { author } = await prepareDraft();

    await fireEvent(screen.getByLabelText('Allow Duet'), 'valueChange', false);
    await pressControl('Post');

    expect(await listPostedVideos(author)).toMatchObject([{ duetOn: false, stitchOn: true }]);
  });

  it('queues a post while offline', async () => {
    const { author, phone } = await prepareDraft();
    await setConnected(phone, false);
    await pressControl('Post');
    await screen.findByText('Waiting for connection');

    await setConnected(phone, true);

    expect(await listPostedVideos(author)).toHaveLength(1);
  });

  it('creates one video when the response to the post request is lost', async () => {
    const { author, phone } = await prepareDraft();
    phone.network.beforeRequest = async (url, init) => {
      if (!url.endsWith('/v1/videos')) return;
      phone.network.beforeRequest = () => undefined;
      await fetch(url, init);
      throw new TypeError('Network request failed');
    };

    await pressControl('Post');

    expect(await listPostedVideos(author)).toHaveLength(1);
  });

  it("deletes the draft's files after publishing", async () => {
    const { phone } = await prepareDraft();

    await pressControl('Post');
    await screen.findByText('Your video is posted');

    expect(phone.fileSystem.listPaths()).toEqual([]);
  });

  it('keeps the draft of a file that is not a video, and names the cause', async () => {
    await prepareDraft(Buffer.from('not a video'));

    await pressControl('Post');
    await pressControl('Open drafts');

    expect(await screen.findByText('That file isn’t in a format we can open.')).toBeOnTheScreen();
  });
});
