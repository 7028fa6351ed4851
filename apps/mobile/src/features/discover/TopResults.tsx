import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../queries/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { RowPlaceholders } from '../../ui/Placeholders';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { SoundRow } from '../sounds/SoundRow';
import { openVideoList } from '../videos/open-video-list';
import { VideoTile } from '../videos/VideoTile';
import { combineQueries, hasItems } from './combine-queries';
import { type SearchSources, useSearchSources } from './discover-queries';
import { getNoResultsState } from './no-results-state';
import { CreatorRow, HashtagRow } from './SearchRows';

const ROW_COUNT = 3;
const TILE_COUNT = 9;

/** The best results of each type. */
export function TopResults({
  text,
  onSeeAll,
}: {
  text: string;
  onSeeAll: (type: keyof SearchSources) => void;
}): ReactNode {
  const sources = useSearchSources(text);
  const users = usePagedQuery(sources.users);
  const hashtags = usePagedQuery(sources.hashtags);
  const sounds = usePagedQuery(sources.sounds);
  const videos = usePagedQuery(sources.videos);

  return (
    <QueryView query={combineQueries([users, hashtags, sounds, videos])} placeholder={<RowPlaceholders />}>
      {(items) => (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {items.length === 0 && <EmptyState {...getNoResultsState(text)} />}
          {hasItems(users) && (
            <Section title={text ? 'Users' : 'Popular creators'} onSeeAll={() => onSeeAll('users')}>
              {users.data?.slice(0, ROW_COUNT).map((creator) => (
                <CreatorRow key={creator.id} creator={creator} />
              ))}
            </Section>
          )}
          {hasItems(hashtags) && (
            <Section title={text ? 'Hashtags' : 'Trending hashtags'} onSeeAll={() => onSeeAll('hashtags')}>
              {hashtags.data?.slice(0, ROW_COUNT).map((hashtag) => (
                <HashtagRow key={hashtag.name} hashtag={hashtag} />
              ))}
            </Section>
          )}
          {hasItems(sounds) && (
            <Section title={text ? 'Sounds' : 'Trending sounds'} onSeeAll={() => onSeeAll('sounds')}>
              {sounds.data?.slice(0, ROW_COUNT).map((sound) => (
                <SoundRow key={sound.id} sound={sound} />
              ))}
            </Section>
          )}
          {hasItems(videos) && (
            <Section title="Videos" onSeeAll={() => onSeeAll('videos')}>
              <View style={styles.grid}>
                {videos.data?.slice(0, TILE_COUNT).map((video, index) => (
                  <View key={video.id} style={styles.cell}>
                    <VideoTile video={video} onPress={() => openVideoList(sources.videos, index)} />
                  </View>
                ))}
              </View>
            </Section>
          )}
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' }, cell: { width: '33.3%' } });
