import type { RemoteStream, RoomEvent, RoomState } from '@short-video/client/rooms/room-events';
import type { RoomSession } from '@short-video/client/rooms/room-session';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { LocalMedia } from './use-local-media';

export interface Room {
  state: RoomState;
  remoteStreams: RemoteStream[];
}

const INITIAL_ROOM: Room = { state: 'connecting', remoteStreams: [] };

function applyRoomEvent({ state, remoteStreams }: Room, event: RoomEvent): Room {
  switch (event.type) {
    case 'state-changed':
      return { state: event.state, remoteStreams };
    case 'stream-added': {
      // The new feed of a user who reconnects can arrive before the removal of their previous one.
      const otherStreams = remoteStreams.filter(({ user }) => user.id !== event.remoteStream.user.id);
      return { state, remoteStreams: [...otherStreams, event.remoteStream] };
    }
    case 'stream-changed':
      return {
        state,
        remoteStreams: remoteStreams.map((remote) =>
          remote.id === event.feed.id ? { ...remote, ...event.feed } : remote,
        ),
      };
    case 'stream-removed':
      return { state, remoteStreams: remoteStreams.filter(({ id }) => id !== event.feedId) };
  }
}

/** Stays in the room while `roomId` is not null, and publishes the stream of `localMedia` while it has one. */
export function useRoom(roomId: string | null, { stream, isMicrophoneOn, isCameraOn }: LocalMedia): Room {
  const { rooms } = useDependencies();
  const [room, setRoom] = useState(INITIAL_ROOM);
  const sessionRef = useRef<RoomSession>(null);

  useEffect(() => {
    if (roomId === null) return;
    const session = rooms.client.joinRoom(roomId, (event) => setRoom((current) => applyRoomEvent(current, event)));
    sessionRef.current = session;
    return () => {
      session.leave();
      setRoom(INITIAL_ROOM);
    };
  }, [rooms, roomId]);

  // `roomId` is a dependency of both, so that a new session gets the current values.
  useEffect(
    () => sessionRef.current?.setMediaState({ isMicrophoneOn, isCameraOn }),
    [roomId, isMicrophoneOn, isCameraOn],
  );
  useEffect(() => sessionRef.current?.setLocalStream(stream), [roomId, stream]);

  return room;
}
