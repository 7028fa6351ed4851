import type { User, UserUpdate } from '@short-video/contract/users';
import { type MutationMeta, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useUploadFile } from '../../hooks/use-upload-file';
import { updateCachedUser } from '../../queries/cache-updates';
import { ME_QUERY_KEY } from '../../session/MeProvider';

/** `photoUri` is a local file, which is uploaded first. null removes the photo. */
type ProfileChanges = UserUpdate & { photoUri?: string | null };

export function useUpdateMe(meta?: MutationMeta): UseMutationResult<User, Error, ProfileChanges> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const uploadFile = useUploadFile();
  return useMutation({
    meta,
    scope: { id: 'me' },
    mutationFn: async ({ photoUri, ...changes }: ProfileChanges) =>
      api.updateMe({ ...changes, photoUploadId: photoUri && (await uploadFile(photoUri, 'image')) }),
    onSuccess: (me) => {
      const { handle, name, photoUrl } = me;
      updateCachedUser(queryClient, me.id, (user) => ({ ...user, handle, name, photoUrl }));
      queryClient.setQueryData(ME_QUERY_KEY, me);
    },
  });
}
