import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServerConfig } from '../../../session/use-server-config';
import type { Draft, DraftMode } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';
import { showSaveError } from '../../post/show-save-error';
import { MAX_DURATIONS_SEC } from '../timeline';
import { OptionRow } from './OptionRow';
import type { Recorder } from './recorder';

export function ModeSwitch({ recorder, draft }: { recorder: Recorder; draft: Draft }): ReactNode {
  const { store } = useDraftServices();
  const hasLiveStreams = useServerConfig()?.features.rooms;

  function selectMode(mode: DraftMode): void {
    recorder.setMediaType('video');
    recorder.updateSettings({ limitSec: Math.min(recorder.state.limitSec, MAX_DURATIONS_SEC[mode]) });
    store.updateDraft(draft.id, { mode }).catch(showSaveError);
  }

  const options = [
    { label: 'Story', isSelected: draft.mode === 'story', onSelect: () => selectMode('story') },
    { label: 'Post', isSelected: draft.mode === 'post', onSelect: () => selectMode('post') },
  ];
  const liveOption = { label: 'LIVE', isSelected: false, onSelect: () => router.replace('/go-live') };
  return <OptionRow label="Mode" options={hasLiveStreams ? [...options, liveOption] : options} />;
}
