import { createRandom } from '../seeded-random';
import type { DemoData } from './demo-data';

export async function seedEngagement({ users, videos }: DemoData): Promise<void> {
  const authorIds = [...new Set(videos.map((video) => video.authorId))];
  await Promise.all(
    Object.values(users).map(async ({ id, api }, seed) => {
      const random = createRandom(seed);
      for (const authorId of authorIds) {
        if (authorId !== id && random() < 0.5) await api.followUser(authorId);
      }
      for (const video of videos.filter(() => random() < 0.5)) {
        await api.recordView(video.id, Math.round(2000 + random() * 4000));
        if (random() < 0.7) await api.likeVideo(video.id);
        if (random() < 0.3) await api.saveVideo(video.id);
      }
    }),
  );
}
