import { useLiveStreamsQuery } from './live-queries';

/** The stream that the user is hosting, if the signed-in user may watch it. */
export function useLiveStreamId(userId: string): string | undefined {
  return useLiveStreamsQuery().data?.find((stream) => stream.hostId === userId)?.id;
}
