import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { useMe } from '../../session/MeProvider';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Placeholders';
import { Screen } from '../../ui/Screen';
import { useDraftServices } from '../post/DraftsProvider';

export function CreateScreen(): ReactNode {
  const { mediaLibrary } = useDependencies();
  const { store } = useDraftServices();
  const { privacy } = useMe();
  const galleryImport = useMutation({
    mutationFn: async () => {
      const clip = await mediaLibrary.pickMedia(['video']);
      if (!clip) return;
      const draftId = store.createDraft(privacy.postDefault);
      await store.addSegment(draftId, { uri: clip.uri, durationSec: clip.durationSec, speedFactor: 1 });
      router.replace(`/post/${draftId}`);
    },
  });

  return (
    <Screen title="Create">
      {galleryImport.isPending ? (
        <Spinner />
      ) : (
        <EmptyState
          icon="images-outline"
          title="Post a video"
          message="Up to 3 minutes long."
          action={{ label: 'Choose from gallery', onPress: galleryImport.mutate }}
        />
      )}
    </Screen>
  );
}
