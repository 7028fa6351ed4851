import type { Sound } from '@short-video/contract/sounds';
import { useDependencies } from '../../dependencies/app-dependencies';
import type { PagedSource } from '../../queries/use-paged-query';

export const soundQueryKeys = {
  byId: (soundId: string) => ['sound', soundId],
  videos: (soundId: string) => ['sound-videos', soundId],
  myTracks: ['my-tracks'],
};

export function useMyTracksSource(): PagedSource<Sound> {
  const { api } = useDependencies();
  return { queryKey: soundQueryKeys.myTracks, fetchPage: api.listMyTracks };
}
