import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../queries/use-paged-query';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useMyTracksSource } from './sound-queries';
import { SoundRow } from './SoundRow';

export const NO_TRACKS_STATE: EmptyStateProps = {
  icon: 'musical-notes-outline',
  title: 'No tracks yet',
  message: 'Upload music that you made, and anyone can use it in their videos.',
};

export function UploadTrackRow(): ReactNode {
  return <ListRow label="Upload a track" icon="cloud-upload-outline" onPress={() => router.push('/sounds/upload')} />;
}

export function MyTracksScreen(): ReactNode {
  const tracksQuery = usePagedQuery(useMyTracksSource());
  return (
    <Screen title="Your tracks">
      <PagedList
        label="Your tracks"
        query={tracksQuery}
        getKey={(sound) => sound.id}
        renderItem={(sound) => <SoundRow sound={sound} />}
        header={<UploadTrackRow />}
        emptyState={NO_TRACKS_STATE}
      />
    </Screen>
  );
}
