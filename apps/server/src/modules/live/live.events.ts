import { liveClientEvents } from '@short-video/contract/live-activity';
import { handleEvent } from '../../infra/realtime/event-handler';
import { cheerStream, likeStream, postLiveComment } from './live-activity.service';

export const liveEventHandlers = [
  handleEvent(liveClientEvents.comment, (context, { viewerId, payload }) =>
    postLiveComment(context, { viewerId, ...payload }),
  ),
  handleEvent(liveClientEvents.cheer, (context, { viewerId, payload }) =>
    cheerStream(context, { viewerId, ...payload }),
  ),
  handleEvent(liveClientEvents.like, (context, { socket, payload }) => likeStream(context, { socket, ...payload })),
];
