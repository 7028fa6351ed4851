import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isOverlayEmpty } from '../studio/edit-state';
import { getFrameSize } from '../studio/frame-size';
import { exportOverlay } from '../studio/overlay/export-overlay';
import { overlayAssetsQuery } from '../studio/overlay/overlay-assets';
import type { Draft } from './draft';
import { useDraftServices } from './DraftsProvider';
import { showSaveError } from './show-save-error';

/** Exports a draft's overlay, and hands the draft to the post queue. */
export function useQueueDraft() {
  const { store } = useDraftServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (draft: Draft) => {
      if (!draft.overlayFile && !isOverlayEmpty(draft.editState)) {
        const assets = await queryClient.fetchQuery(overlayAssetsQuery);
        await store.saveOverlayFile(draft.id, exportOverlay(draft.editState, getFrameSize(draft), assets));
      }
      await store.updateDraft(draft.id, { status: 'queued', failureMessage: null });
    },
    meta: { hasInlineError: true },
    onError: showSaveError,
  });
}
