import { useState } from 'react';
import { showToast } from '../../../ui/Toast';
import type { Draft } from '../../post/draft';
import type { DraftStore } from '../../post/draft-store';
import { useDraftServices } from '../../post/DraftsProvider';
import { openEditor } from '../open-editor';
import { getMaxDurationSec } from '../timeline';
import { Recorder } from './recorder';

function createRecorder(store: DraftStore, draft: Draft): Recorder {
  const recorder = new Recorder({
    getSegments: () => store.state.drafts[draft.id]?.segments ?? [],
    addSegment: (media, speedFactor) => store.addSegment(draft.id, media, speedFactor),
    onComplete: () => openEditor(draft.id),
    onError: () =>
      showToast('That clip couldn’t be saved. Check your free space and try again. Earlier clips are safe.'),
  });
  if (draft.remix?.type === 'duet') recorder.updateSettings({ limitSec: getMaxDurationSec(draft) });
  return recorder;
}

export function useRecorder(draft: Draft): Recorder {
  const { store } = useDraftServices();
  const [recorder] = useState(() => createRecorder(store, draft));
  return recorder;
}
