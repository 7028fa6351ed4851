import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { postClip, uploadBytes, waitForRender } from '../../../dev/signed-in-user';
import { createClip, generateMedia } from '../../../test/factories/clips';
import { countRows, waitForJobs } from '../../../test/factories/server-state';
import { createStoredTrack } from '../../../test/factories/sounds';
import { createUser, markSuspended } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { updateStoredVideo } from '../videos/videos.repository';

setUpTestServer();

async function postWithSound({ api }, soundId) {
  const segments = [{ uploadId: await uploadBytes(api, 'video', await createClip()), speedFactor: 1 }];
  const video = await api.createVideo({ id: randomUUID(), caption: '', editSpec: { segments, soundId } });
  return waitForRender(api, video.id);
}

async function setUpVideoSound(columns = {}) {
  const [author, viewer] = await Promise.all([createUser(), createUser()]);
  return { author, viewer, video: await createPublishedVideo({ author, hasOriginalAudio: true, ...columns }) };
}

describe('the audio of a video', () => {
  it('becomes a Sound when the video is public', async () => {
    const { api } = await createUser({ name: 'Maya' });

    const video = await postClip(api, await createClip());

    expect(await api.getSound(video.soundId)).toMatchObject({
      title: 'Original sound - Maya',
      sourceVideoId: video.id,
      useCount: 1,
    });
  });

  it('is no Sound when the clip has no audio stream', async () => {
    const { api } = await createUser();

    const video = await postClip(api, await createClip({ hasAudio: false }));

    expect(await countRows('sounds', { sourceVideoId: video.id })).toBe(0);
  });

  it.each([
    ['is digital silence', 'volume=0', 0],
    ['is too quiet to hear', 'volume=-55dB', 0],
    ['is quiet', 'volume=-30dB', 1],
    ['starts with silence', 'adelay=700', 1],
    ['has one silent channel', 'pan=stereo|c1=c0', 1],
  ])('that %s (%s) leaves %i Sounds', async (_title, audioFilter, expectedCount) => {
    const { api } = await createUser();

    const video = await postClip(api, await createClip({ outputOptions: `-af ${audioFilter}` }));
    await waitForJobs();

    expect(await countRows('sounds', { sourceVideoId: video.id })).toBe(expectedCount);
  });

  it('is no Sound when a silent private video is made public', async () => {
    const { api } = await createUser();
    const video = await postClip(api, await createClip({ outputOptions: '-af volume=0' }), { audience: 'only_me' });
    await waitForJobs();

    const updatedVideo = await api.updateVideo(video.id, { audience: 'everyone' });

    expect(updatedVideo.sound).toBeNull();
  });

  it('can be used in another user’s video', async () => {
    const { viewer, video } = await setUpVideoSound();

    const newVideo = await postWithSound(viewer, video.soundId);

    const { items } = await viewer.api.listSoundVideos(video.soundId);
    expect(items.map(({ id }) => id)).toEqual([newVideo.id, video.id]);
  });

  it('is no Sound when it holds a track that was deleted', async () => {
    const owner = await createUser();
    const track = await createStoredTrack({ owner });
    const video = await postWithSound(owner, track.id);
    await owner.api.deleteTrack(track.id);

    const updatedVideo = await owner.api.updateVideo(video.id, { audience: 'everyone' });

    expect(updatedVideo.sound).toBeNull();
  });

  it('becomes a Sound when a private video is made public', async () => {
    const { author, video } = await setUpVideoSound({ audience: 'followers' });

    const updatedVideo = await author.api.updateVideo(video.id, { audience: 'everyone' });

    expect([video.soundId, updatedVideo.soundId]).toEqual([null, expect.any(String)]);
  });

  it.each([
    ['is made private', ({ author, video }) => author.api.updateVideo(video.id, { audience: 'followers' })],
    ['is deleted', ({ author, video }) => author.api.deleteVideo(video.id)],
    ['is hidden', ({ video }) => updateStoredVideo(server.context, video.id, { hiddenAt: server.clock.now() })],
    ['has a suspended author', ({ author }) => markSuspended(author)],
  ])('is withdrawn when the video %s', async (_title, withdrawVideo) => {
    const { author, viewer, video } = await setUpVideoSound();

    await withdrawVideo({ author, video });

    await expect(postWithSound(viewer, video.soundId)).rejects.toMatchObject({
      code: 'sound_unavailable',
      message: expect.stringContaining(`soundId=${video.soundId}`),
    });
  });

  it('counts only public videos as uses', async () => {
    const { viewer, video } = await setUpVideoSound();

    await createPublishedVideo({ soundId: video.soundId });
    await createPublishedVideo({ soundId: video.soundId, audience: 'followers' });

    expect((await viewer.api.getSound(video.soundId)).useCount).toBe(2);
  });
});

describe('an uploaded track', () => {
  async function createTrackRequest({ api }, bytes?: Uint8Array) {
    bytes ??= await generateMedia('-f lavfi -i sine -t 2 -metadata artist=PrivateName', 'track.flac');
    return { id: randomUUID(), title: 'Night drive', uploadId: await uploadBytes(api, 'audio', bytes) };
  }

  it('is listed for its owner with its title and duration', async () => {
    const owner = await createUser();

    await owner.api.createTrack(await createTrackRequest(owner));

    expect((await owner.api.listMyTracks()).items).toMatchObject([{ title: 'Night drive', durationSec: 2 }]);
  });

  it('is served as AAC without the metadata of the file', async () => {
    const owner = await createUser();

    const { audioUrl } = await owner.api.createTrack(await createTrackRequest(owner));

    const content = await (await fetch(audioUrl)).text();
    expect(content).toContain('mp4a');
    expect(content).not.toContain('PrivateName');
  });

  it('has one file after a repeated request', async () => {
    const owner = await createUser();
    const request = await createTrackRequest(owner);

    await Promise.all([owner.api.createTrack(request), owner.api.createTrack(request)]);
    await waitForJobs();

    expect(await server.context.storage.listKeys(`sounds/${owner.id}`)).toHaveLength(1);
  });

  it.each([
    ['format_unsupported', async () => Buffer.from('This is not an audio file.')],
    ['file_truncated', async () => (await generateMedia('-f lavfi -i sine -t 3', 'track.flac')).subarray(0, 8400)],
    ['audio_stream_missing', () => createClip({ hasAudio: false })],
  ])('is refused with %s', async (code, createBytes) => {
    const owner = await createUser();
    const request = await createTrackRequest(owner, await createBytes());

    await expect(owner.api.createTrack(request)).rejects.toMatchObject({ code });
  });
});

describe('a Sound that staff remove', () => {
  async function removeTrack() {
    const [moderator, track] = await Promise.all([createUser({ role: 'moderator' }), createStoredTrack()]);
    const video = await createPublishedVideo({ soundId: track.id });
    await moderator.api.removeSound(track.id);
    return { moderator, track, video };
  }

  it('responds with 404 at its audio URL', async () => {
    const { track } = await removeTrack();

    expect((await fetch(track.audioUrl)).status).toBe(404);
  });

  it('is absent from the videos that use it', async () => {
    const { moderator, video } = await removeTrack();

    expect((await moderator.api.getVideo(video.id)).sound).toBeNull();
  });

  it('is announced to its owner', async () => {
    const { track } = await removeTrack();

    expect(await countRows('notifications', { type: 'moderation', recipientId: track.ownerId })).toBe(1);
  });

  it('has an audit entry', async () => {
    const { track } = await removeTrack();

    expect(await countRows('auditEntries', { action: 'sound_removed', targetId: track.id })).toBe(1);
  });
});
