import { randomUUID } from 'node:crypto';
import type { Video } from '@short-video/contract/videos';
import type { DemoHandle, DemoUsers } from './accounts.seed';
import type { DemoData } from './demo-data';

/** The author of the video writes the `reply`. */
const DEMO_COMMENTS: { handle: DemoHandle; text: string; reply?: string }[] = [
  { handle: 'tomas', text: 'How early did you have to get up for this?', reply: 'Half past four. Worth it.' },
  { handle: 'ingrid', text: 'Those colours don’t look real', reply: 'I waited three days for that sky' },
  { handle: 'dev_patel', text: 'This needs a soundtrack. Give me a day.', reply: 'Deal!' },
  { handle: 'leo', text: '@noor we have to go here next #summer' },
  { handle: 'yuki', text: 'きれい… ずっと見ていられる' },
  { handle: 'noor', text: 'Watched it five times already 😍' },
  {
    handle: 'alexandria.montgomery_24',
    text: 'I came here to say something short, and then I remembered the summer I spent looking for a view exactly like this one.',
  },
  { handle: 'sam', text: 'Tutorial please 🙏' },
  { handle: 'maya', text: 'The loop is so clean' },
];

async function seedComments(users: DemoUsers, video: Video, videoIndex: number): Promise<void> {
  const creator = users[video.author.handle as DemoHandle];
  const comments = DEMO_COMMENTS.filter(
    ({ handle }, index) => index % 3 === videoIndex % 3 && handle !== creator.handle,
  );
  for (const { handle, text, reply } of comments) {
    const { id } = await users[handle].api.createComment(video.id, { id: randomUUID(), text });
    await creator.api.likeComment(id);
    if (!reply) continue;
    await creator.api.createComment(video.id, { id: randomUUID(), text: reply, parentId: id });
    await creator.api.pinComment(id);
    await users[handle].api.recordShare(video.id);
  }
}

export async function seedCommunity({ users, videos }: DemoData): Promise<void> {
  const { maya, leo, noor, sam, tomas, trailgoods, morgan } = users;
  const openVideos = videos.filter((video) => video.audience === 'everyone' && video.commentsOn);
  await Promise.all(openVideos.map((video, index) => seedComments(users, video, index)));

  await maya.api.updateMe({ links: ['maya.example', 'example.com/prints'] });
  await trailgoods.api.updateMe({ links: ['trailgoods.example'] });
  await Promise.all([leo, tomas].map((user) => user.api.followUser(sam.id)));

  const { id } = await maya.api.createBadgeRequest({ id: randomUUID(), reason: 'maya.example links to this account.' });
  await morgan.api.decideBadgeRequest(id, 'approved');
  await noor.api.createBadgeRequest({
    id: randomUUID(),
    reason: 'I fly for the national balloon team, and someone else is using my name. See noor.example.',
  });
}
