import { randomUUID } from 'node:crypto';
import { createComment } from '../../src/modules/comments/comment-creation.service';
import { server } from '../current-server';

export function postComment(
  author: { id: string },
  video: { id: string },
  fields: { text?: string; parentId?: string } = {},
) {
  // Keeps the order of consecutive comments defined.
  server.clock.advanceByMs(1);
  return createComment(server.context, {
    viewerId: author.id,
    videoId: video.id,
    body: { id: randomUUID(), text: 'Nice one', ...fields },
  });
}
