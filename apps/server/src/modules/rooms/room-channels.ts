/** The Socket.IO room that the socket of every participant joins. */
export function getRoomChannel(roomId: string): string {
  return `room:${roomId}`;
}

/** The Socket.IO room of the one socket with which a user has joined a room. */
export function getParticipantChannel({ roomId, userId }: { roomId: string; userId: string }): string {
  return `room:${roomId}:${userId}`;
}
