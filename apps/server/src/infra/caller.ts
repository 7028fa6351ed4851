import type { Role } from '@short-video/contract/users';

/** The signed-in user behind a request or a socket. */
export interface Caller {
  viewerId: string;
  sessionId: string;
  role: Role;
}
