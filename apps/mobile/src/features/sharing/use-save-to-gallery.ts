import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showPermissionAlert } from '../../ui/confirm-action';
import { showToast } from '../../ui/Toast';

/** Resolves with the URI of a local file. */
type CreateFile = () => Promise<string>;

export function useSaveToGallery(): (createFile: CreateFile) => void {
  const { mediaLibrary } = useDependencies();
  return useMutation({
    mutationFn: async (createFile: CreateFile) => mediaLibrary.saveToGallery(await createFile()),
    onSuccess: (isSaved) => {
      if (isSaved) showToast('Saved to your gallery');
      else showPermissionAlert('Allow access to your gallery', 'The app needs it to save this to your phone.');
    },
  }).mutate;
}
