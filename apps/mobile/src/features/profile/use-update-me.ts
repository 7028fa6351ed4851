import type { User, UserUpdate } from '@short-video/contract/users';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useUploadFile } from '../../hooks/use-upload-file';
import { updateCachedUser } from '../../queries/cache-updates';
import { ME_QUERY_KEY } from '../../session/MeProvider';

/** `photoUri` is a local file, which is uploaded first. */
type ProfileChanges = UserUpdate & { photoUri?: string };

export function useUpdateMe(): UseMutationResult<User, Error, ProfileChanges> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  const uploadFile = useUploadFile();
  return useMutation({
    mutationFn: async ({ photoUri, ...changes }: ProfileChanges) =>
      api.updateMe(photoUri ? { ...changes, photoUploadId: await uploadFile(photoUri, 'image') } : changes),
    onSuccess: (me) => {
      const { handle, name, photoUrl } = me;
      updateCachedUser(queryClient, me.id, (user) => ({ ...user, handle, name, photoUrl }));
      queryClient.setQueryData(ME_QUERY_KEY, me);
    },
  });
}
