import { useSnapshot } from 'valtio';
import { useIsOnline } from '../../hooks/use-is-online';
import type { Draft } from './draft';
import { useDraftServices } from './DraftsProvider';

/** Describes a draft that has the status `queued`. */
export function usePostStatus(draft: Draft): { text: string; progress: number } {
  const { draftId, progress } = useSnapshot(useDraftServices().queue.state);
  const isOnline = useIsOnline();
  if (!isOnline) return { text: 'Waiting for connection', progress: 0 };
  if (draftId !== draft.id) return { text: 'Waiting to post', progress: 0 };
  return { text: progress < 1 ? `Uploading ${Math.floor(100 * progress)}%` : 'Processing', progress };
}
