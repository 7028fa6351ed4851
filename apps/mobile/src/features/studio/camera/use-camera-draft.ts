import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies';
import { useMe } from '../../../session/MeProvider';
import { showToast } from '../../../ui/Toast';
import type { DraftRemix } from '../../post/draft';
import { useDraftServices } from '../../post/DraftsProvider';
import { toDraftSound } from '../edit-state';

/** Returns the route's `draftId`, or the id of a new draft with `remix` and the route's `mode`, `hashtag` and `soundId`. */
export function useCameraDraftId(remix: DraftRemix | undefined): string {
  const params = useLocalSearchParams<{ draftId?: string; mode?: string; soundId?: string; hashtag?: string }>();
  const { api } = useDependencies();
  const { store } = useDraftServices();
  const { privacy } = useMe();
  const [draftId] = useState(
    () =>
      params.draftId ??
      store.createDraft({
        mode: params.mode === 'story' ? 'story' : 'post',
        audience: privacy.postDefault,
        caption: params.hashtag ? `#${params.hashtag} ` : '',
        remix,
      }),
  );

  const { soundId } = params;
  useEffect(() => {
    if (!soundId) return;
    api
      .getSound(soundId)
      .then((sound) => store.updateEditState(draftId, { sound: toDraftSound(sound, { isSynced: true }) }))
      .catch(() => showToast('That sound couldn’t be loaded.'));
  }, [api, store, draftId, soundId]);

  return draftId;
}
