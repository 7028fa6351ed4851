import type { Sound } from '@short-video/contract/sounds';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { Avatar } from '../../ui/Avatar';
import { formatDuration, formatQuantity } from '../../ui/format';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { UserName } from '../../ui/UserName';
import { TOPIC_COVER_SIZE, TopicAction, TopicHeader } from '../discover/TopicHeader';
import { VideoGrid } from '../videos/VideoGrid';
import { soundQueryKeys } from './sound-queries';
import { SoundCover } from './SoundCover';
import { SoundMenuButton } from './SoundMenuButton';
import { useSoundPreview } from './use-sound-preview';

function SoundHeader({ sound }: { sound: Sound }): ReactNode {
  const { playingSoundId, togglePreview } = useSoundPreview();
  const isPlaying = playingSoundId === sound.id;
  return (
    <TopicHeader
      title={sound.title}
      subtitle={`${formatQuantity(sound.useCount, 'video')} · ${formatDuration(sound.durationSec)}`}
      cover={
        <Touchable aria-label={isPlaying ? 'Stop sound' : 'Play sound'} onPress={() => togglePreview(sound)}>
          <SoundCover sound={sound} size={TOPIC_COVER_SIZE} isPlaying={isPlaying} />
        </Touchable>
      }
    >
      <Touchable
        aria-label={`Profile of ${sound.owner.name}`}
        onPress={() => router.push(`/users/${sound.ownerId}`)}
        style={styles.owner}
      >
        <Avatar user={sound.owner} size={24} />
        <UserName user={sound.owner} />
      </Touchable>
    </TopicHeader>
  );
}

export function SoundScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useDependencies();
  const soundQuery = useQuery({ queryKey: soundQueryKeys.byId(id), queryFn: () => api.getSound(id) });
  return (
    <Screen title="Sound" headerRight={soundQuery.data && <SoundMenuButton sound={soundQuery.data} />}>
      <QueryView query={soundQuery}>
        {(sound) => (
          <>
            <VideoGrid
              source={{ queryKey: soundQueryKeys.videos(id), fetchPage: (page) => api.listSoundVideos(id, page) }}
              header={<SoundHeader sound={sound} />}
              onRefresh={soundQuery.refetch}
              emptyState={{
                icon: 'musical-notes-outline',
                title: 'No videos yet',
                message: 'Be the first to use this sound.',
              }}
            />
            <TopicAction label="Use this sound" studioParams={{ soundId: id }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
