import { randomUUID } from 'node:crypto';
import type { Sound } from '@short-video/contract/sounds';
import type { Story } from '@short-video/contract/stories';
import dayjs from 'dayjs';
import { buildUser, buildVideo } from './builders';

export function buildSound(fields: Partial<Sound> = {}): Sound {
  const id = randomUUID();
  const owner = fields.owner ?? buildUser({ handle: 'dev', name: 'Dev' });
  return {
    id,
    title: 'Window Seat',
    ownerId: owner.id,
    owner,
    sourceVideoId: null,
    coverUrl: null,
    audioUrl: `http://127.0.0.1:3999/${id}.m4a`,
    durationSec: 20,
    useCount: 2,
    ...fields,
  };
}

export function buildStory(fields: Partial<Story> = {}): Story {
  return {
    ...buildVideo(fields),
    isSeen: false,
    viewCount: null,
    viewerIds: null,
    expiresAt: dayjs().add(24, 'hour').toISOString(),
    ...fields,
  };
}
