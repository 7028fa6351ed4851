import { hasErrorCode } from '@short-video/contract/errors';
import type { NewLiveStream } from '@short-video/contract/live';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies';
import { liveQueryKeys } from './live-queries';

export type StreamFields = Omit<NewLiveStream, 'id'>;

/** A host who is already live, as after a lost response or a restart of the app, returns to that stream. */
export function useStartStream(): UseMutationResult<string, Error, StreamFields> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (fields: StreamFields) => {
      try {
        return (await api.startLiveStream({ id: randomUUID(), ...fields })).id;
      } catch (error) {
        if (!hasErrorCode(error, 'already_live')) throw error;
        const stream = await api.getLiveStream(String(error.data?.streamId));
        if (stream.audience !== fields.audience) throw error;
        return stream.id;
      }
    },
    onSuccess: (streamId) => {
      void queryClient.invalidateQueries({ queryKey: liveQueryKeys.list });
      router.replace(`/live/${streamId}`);
    },
    meta: { hasInlineError: true },
  });
}
