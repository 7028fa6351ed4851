import { expect, it } from 'vitest';
import { advanceClock, countRows, runJob } from '../../../test/factories/server-state';
import { createUser } from '../../../test/factories/users';
import { createPublishedVideo } from '../../../test/factories/videos';
import { server, setUpTestServer } from '../../../test/test-server';
import { DAY_MS, formatUtcDate } from '../../infra/clock';
import { updateStoredVideo } from '../videos/videos.repository';

setUpTestServer();

/** Starts at midnight UTC, so that no test crosses a day by accident. */
async function createCreatorWithFan() {
  advanceClock(DAY_MS - (server.clock.now().getTime() % DAY_MS));
  const [creator, fan] = await Promise.all([createUser(), createUser()]);
  return { creator, fan, video: await createPublishedVideo({ author: creator, durationSec: 10 }) };
}

it.each([7, 28])('returns %i days to a user without activity', async (periodDays) => {
  const { dailyStats } = await (await createUser()).api.getAnalytics(periodDays);

  expect(dailyStats.map((day) => day.views)).toEqual(Array(periodDays).fill(0));
});

it('refuses another period', async () => {
  await expect((await createUser()).api.getAnalytics(365)).rejects.toMatchObject({ code: 'validation_failed' });
});

it("ends with today's views, likes and new followers", async () => {
  const { creator, fan, video } = await createCreatorWithFan();
  await fan.api.recordView(video.id, 3000);
  await fan.api.likeVideo(video.id);
  await fan.api.followUser(creator.id);

  const { dailyStats } = await creator.api.getAnalytics(7);

  expect(dailyStats.at(-1)).toEqual({
    userId: creator.id,
    date: formatUtcDate(server.clock.now()),
    views: 1,
    likes: 1,
    followersGained: 1,
  });
});

it.each([
  { ageDays: 6, views: 1, previousViews: 0 },
  { ageDays: 7, views: 0, previousViews: 1 },
  { ageDays: 13, views: 0, previousViews: 1 },
  { ageDays: 14, views: 0, previousViews: 0 },
])('assigns a view from $ageDays days ago to its period', async ({ ageDays, views, previousViews }) => {
  const { creator, fan, video } = await createCreatorWithFan();
  await fan.api.recordView(video.id, 3000);

  advanceClock(ageDays * DAY_MS);

  expect(await creator.api.getAnalytics(7)).toMatchObject({
    totals: { views },
    previousTotals: { views: previousViews },
  });
});

it('orders the top videos by views, each with its average completion', async () => {
  const { creator, fan, video } = await createCreatorWithFan();
  const otherVideo = await createPublishedVideo({ author: creator, durationSec: 10 });
  await fan.api.recordView(otherVideo.id, 2500);
  await fan.api.recordView(video.id, 5000);
  await (await createUser()).api.recordView(video.id, 10_000);

  expect((await creator.api.getAnalytics(7)).topVideos).toMatchObject([
    { video: { id: video.id }, views: 2, averageCompletion: 0.75 },
    { video: { id: otherVideo.id }, views: 1, averageCompletion: 0.25 },
  ]);
});

it.each([
  { periodDays: 7, ageDays: 6, views: 2, averageCompletion: 0.75 },
  { periodDays: 7, ageDays: 7, views: 1, averageCompletion: 0.5 },
  { periodDays: 28, ageDays: 27, views: 2, averageCompletion: 0.75 },
  { periodDays: 28, ageDays: 28, views: 1, averageCompletion: 0.5 },
])(
  'gives a video that was watched today and $ageDays days ago $views views in $periodDays days',
  async ({ periodDays, ageDays, ...expected }) => {
    const { creator, fan, video } = await createCreatorWithFan();
    await fan.api.recordView(video.id, 10_000);
    advanceClock(ageDays * DAY_MS);

    await fan.api.recordView(video.id, 5000);

    expect((await creator.api.getAnalytics(periodDays)).topVideos).toMatchObject([expected]);
  },
);

it('ranks the top videos by the views of the period only', async () => {
  const { creator, fan, video } = await createCreatorWithFan();
  const [otherFan, otherVideo] = await Promise.all([createUser(), createPublishedVideo({ author: creator })]);
  await Promise.all([fan, otherFan].map(({ api }) => api.recordView(video.id, 3000)));
  advanceClock(7 * DAY_MS);
  await fan.api.recordView(video.id, 3000);
  await Promise.all([fan, otherFan].map(({ api }) => api.recordView(otherVideo.id, 3000)));

  const { topVideos } = await creator.api.getAnalytics(7);

  expect(topVideos.map((topVideo) => topVideo.video.id)).toEqual([otherVideo.id, video.id]);
});

it.each([
  ['deleted', ({ creator, video }) => creator.api.deleteVideo(video.id)],
  ['removed', ({ video }) => updateStoredVideo(server.context, video.id, { removedAt: server.clock.now() })],
])('returns five other videos when the most viewed one is %s', async (_title, withdrawVideo) => {
  const { creator, fan, video } = await createCreatorWithFan();
  const otherVideos = await Promise.all(Array.from({ length: 6 }, () => createPublishedVideo({ author: creator })));
  for (const { id } of [video, ...otherVideos]) await fan.api.recordView(id, 3000);
  await (await createUser()).api.recordView(video.id, 3000);

  await withdrawVideo({ creator, video });

  expect((await creator.api.getAnalytics(7)).topVideos.map(({ views }) => views)).toEqual([1, 1, 1, 1, 1]);
});

it.each([
  { ageDays: 27, rowCount: 1 },
  { ageDays: 28, rowCount: 0 },
])("keeps $rowCount rows of a video's views from $ageDays days ago", async ({ ageDays, rowCount }) => {
  const { fan, video } = await createCreatorWithFan();
  await fan.api.recordView(video.id, 3000);
  advanceClock(ageDays * DAY_MS);

  await runJob('deleteOutdatedVideoStats');

  expect(await countRows('dailyVideoStats', { videoId: video.id })).toBe(rowCount);
});
