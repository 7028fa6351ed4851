import { ApiError } from '@short-video/contract/errors';
import { MAX_SOURCE_DURATION_SEC } from '@short-video/contract/uploads';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../../dependencies/app-dependencies';
import type { PickedMedia } from '../../../dependencies/media-library';
import type { Draft } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';
import { openEditor } from '../open-editor';

/** Refuses what the server would refuse, before the user spends time on an edit. */
function assertEditable({ type, uri, width, height, durationSec }: PickedMedia): void {
  if (width <= 0 || height <= 0 || (type === 'video' && durationSec <= 0)) {
    throw new ApiError('format_unsupported', `uri=${uri} has ${width}x${height} pixels and durationSec=${durationSec}`);
  }
  if (durationSec > MAX_SOURCE_DURATION_SEC) {
    throw new ApiError('duration_too_long', `durationSec=${durationSec} exceeds ${MAX_SOURCE_DURATION_SEC}`);
  }
}

/** Adds a file from the gallery as a segment. A first segment goes straight to the editor. */
export function useGalleryImport(draft: Draft) {
  const { mediaLibrary } = useDependencies();
  const { store } = useDraftServices();
  return useMutation({
    mutationFn: async () => {
      const media = await mediaLibrary.pickMedia(draft.mode === 'story' ? ['video', 'image'] : ['video']);
      if (!media) return;
      assertEditable(media);
      await store.addSegment(draft.id, media, 1);
      if (draft.segments.length === 0) openEditor(draft.id);
    },
  });
}
