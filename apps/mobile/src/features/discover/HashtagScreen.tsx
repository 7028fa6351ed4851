import { normalizeHashtag } from '@short-video/contract/hashtags';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies';
import { formatQuantity } from '../../ui/format';
import { Screen } from '../../ui/Screen';
import { VideoGrid } from '../videos/VideoGrid';
import { CoverThumbnail } from './CoverThumbnail';
import { TOPIC_COVER_SIZE, TopicAction, TopicHeader } from './TopicHeader';

export function HashtagScreen(): ReactNode {
  const name = normalizeHashtag(useLocalSearchParams<{ name: string }>().name);
  const { api } = useDependencies();
  const { data: hashtag, refetch } = useQuery({ queryKey: ['hashtag', name], queryFn: () => api.getHashtag(name) });
  return (
    <Screen title="Hashtag">
      <VideoGrid
        source={{ queryKey: ['hashtag-videos', name], fetchPage: (page) => api.listHashtagVideos(name, page) }}
        header={
          <TopicHeader
            title={`#${name}`}
            subtitle={hashtag ? formatQuantity(hashtag.videoCount, 'video') : ''}
            cover={<CoverThumbnail url={hashtag?.coverUrl ?? null} symbol="#" size={TOPIC_COVER_SIZE} />}
          />
        }
        onRefresh={refetch}
        emptyState={{ icon: 'pricetag-outline', title: 'No videos yet', message: 'Be the first to use this hashtag.' }}
      />
      <TopicAction label="Use this hashtag" studioParams={{ hashtag: name }} />
    </Screen>
  );
}
