import type { Context } from '../../context';
import { getUserChannel } from '../../infra/realtime/realtime-server';
import { deleteUserSessions } from '../auth/sessions.repository';
import { endUserCalls } from '../calls/calls.service';
import { endUserStreams } from '../live/live-streams.service';

/**
 * Signs the user out on every device, and ends their stream and their call. Idempotent. It emits events, so call it
 * after the transaction that suspends the user or requests the deletion.
 */
export async function revokeUserAccess(context: Context, userId: string): Promise<void> {
  await deleteUserSessions(context, userId);
  context.io.in(getUserChannel(userId)).disconnectSockets();
  await endUserStreams(context, userId);
  await endUserCalls(context, userId);
}
