import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { useDependencies } from '../../dependencies/app-dependencies';
import { createRequiredContext } from '../../hooks/create-required-context';
import { useMe } from '../../session/MeProvider';
import { useLocalDatabase } from '../../storage/local-database';
import { showErrorToast, showToast } from '../../ui/Toast';
import { storyQueryKeys } from '../stories/story-queries';
import { videoQueryKeys } from '../videos/video-queries';
import type { Draft } from './draft';
import { DraftStore } from './draft-store';
import { PostQueue } from './post-queue';

const [DraftsContext, useDraftServices] = createRequiredContext<{ store: DraftStore; queue: PostQueue }>(
  'DraftsContext',
);
export { useDraftServices };

/** Loads the account's drafts, and posts the queued ones while the user browses. */
export function DraftsProvider({ children }: PropsWithChildren): ReactNode {
  const { api, fileSystem } = useDependencies();
  const database = useLocalDatabase();
  const queryClient = useQueryClient();
  const accountId = useMe().id;

  const [services] = useState(() => {
    const store = new DraftStore(database, fileSystem, accountId);
    const queue = new PostQueue({
      api,
      fileSystem,
      store,
      onPublished: ({ mode }) => {
        showToast(mode === 'story' ? 'Your story is posted' : 'Your video is posted');
        const queryKey = mode === 'story' ? storyQueryKeys.all : videoQueryKeys.byUser(accountId);
        void queryClient.invalidateQueries({ queryKey });
      },
      onError: () => showToast('Your post didn’t go through. It’s saved in Drafts.'),
    });
    return { store, queue };
  });
  useEffect(() => {
    services.store.loadDrafts().catch(showErrorToast);
    return services.queue.startQueue();
  }, [services]);

  return <DraftsContext value={services}>{children}</DraftsContext>;
}

export function useDraft(draftId: string): Draft | undefined {
  // A batched update would reach a controlled input after the next keystroke.
  return useSnapshot(useDraftServices().store.state, { sync: true }).drafts[draftId];
}

/** The drafts that have a segment, most recently changed first. */
export function useDrafts(): Draft[] {
  const { drafts } = useSnapshot(useDraftServices().store.state);
  return Object.values(drafts)
    .filter((draft) => draft.segments.length > 0)
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}
