import { roomClientEvents } from '@short-video/contract/rooms';
import { type EventHandler, handleEvent } from '../../infra/realtime/event-handler';
import type { RealtimeSocket } from '../../infra/realtime/realtime-server';
import { joinRoom, leaveRoom } from './participants.service';
import {
  answerSubscription,
  publishFeed,
  selectLayer,
  setMediaState,
  subscribeToFeed,
  unpublishFeed,
} from './signalling.service';

const lastEventBySocket = new WeakMap<RealtimeSocket, Promise<unknown>>();

/** Handles the events of one socket one at a time, so that a `room:leave` cannot overtake its `room:join`. */
function serializeBySocket({ event, run }: EventHandler): EventHandler {
  return {
    event,
    run: (context, request) => {
      const result = Promise.allSettled([lastEventBySocket.get(request.socket)]).then(() => run(context, request));
      lastEventBySocket.set(request.socket, result);
      return result;
    },
  };
}

function toParams<Payload>({ socket, payload }: { socket: RealtimeSocket; payload: Payload }) {
  return { ...payload, userId: socket.data.viewerId, socketId: socket.id };
}

export const roomEventHandlers = [
  handleEvent(roomClientEvents.join, (context, { socket, payload }) => joinRoom(context, { socket, ...payload })),
  handleEvent(roomClientEvents.leave, (context, { socket, payload }) => leaveRoom(context, socket, payload.roomId)),
  handleEvent(roomClientEvents.publish, (context, request) => publishFeed(context, toParams(request))),
  handleEvent(roomClientEvents.unpublish, (context, request) => unpublishFeed(context, toParams(request))),
  handleEvent(roomClientEvents.setMediaState, (context, request) => setMediaState(context, toParams(request))),
  handleEvent(roomClientEvents.subscribe, (context, request) => subscribeToFeed(context, toParams(request))),
  handleEvent(roomClientEvents.answer, (context, request) => answerSubscription(context, toParams(request))),
  handleEvent(roomClientEvents.selectLayer, (context, request) => selectLayer(context, toParams(request))),
].map(serializeBySocket);
