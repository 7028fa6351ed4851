import type { RoomEvent } from './room-events';
import { type RoomDependencies, RoomSession } from './room-session';

export interface RoomClient {
  /** The session starts in the state `connecting`, and receives every feed that the user may see. */
  joinRoom: (roomId: string, listener: (event: RoomEvent) => void) => RoomSession;
}

export function createRoomClient(dependencies: RoomDependencies): RoomClient {
  return { joinRoom: (roomId, listener) => new RoomSession({ ...dependencies, roomId }, listener) };
}
