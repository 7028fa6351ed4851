import { randomUUID } from 'node:crypto';
import type { User } from '@short-video/contract/users';
import type { Video } from '@short-video/contract/videos';

/** Also serves as a Profile and a UserSummary. */
export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    handle: 'ada',
    name: 'Ada',
    photoUrl: null,
    verified: false,
    followState: 'none',
    bio: '',
    links: [],
    isBusiness: false,
    isFollower: false,
    isFollowingListVisible: true,
    counts: { followers: 0, following: 0, likes: 0 },
    email: 'ada@example.com',
    emailVerified: true,
    birthDate: '2000-01-01',
    ageBand: 'adult',
    countryCode: 'US',
    role: 'user',
    privacy: {
      postDefault: 'everyone',
      followingVisibility: 'everyone',
      messagePermission: 'everyone',
      followerApproval: false,
    },
    status: 'active',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildVideo(fields: Partial<Video> = {}): Video {
  const id = randomUUID();
  const author = fields.author ?? buildUser({ handle: 'maya', name: 'Maya' });
  return {
    id,
    authorId: author.id,
    author,
    status: 'published',
    mediaUrl: `http://127.0.0.1:3999/${id}.mp4`,
    coverUrl: `http://127.0.0.1:3999/${id}.jpg`,
    durationSec: 10,
    width: 720,
    height: 1280,
    caption: '',
    hashtags: [],
    soundId: null,
    sound: null,
    audience: 'everyone',
    commentsOn: true,
    duetOn: true,
    stitchOn: true,
    remix: null,
    geo: null,
    counts: { views: 0, likes: 0, comments: 0, saves: 0, shares: 0 },
    isLiked: false,
    isSaved: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
