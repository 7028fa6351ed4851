import { type Query, useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { ScrollView } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Carousel } from '../../ui/Carousel';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { GridPlaceholders } from '../../ui/Placeholders';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SearchButton } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { liveQueryKeys } from '../live/live-queries';
import { LiveStreamRow } from '../live/LiveStreamRow';
import { SoundRow } from '../sounds/SoundRow';
import { combineQueries, hasItems } from './combine-queries';
import { DISCOVER_QUERY_KEY, useSearchSources } from './discover-queries';
import { ConceptCard, CreatorCard, HashtagCard } from './DiscoverCards';
import { NearbySection } from './Nearby';

const CARD_COUNT = 12;
const SOUND_ROW_COUNT = 4;

function isDiscoverQuery({ queryKey: [name] }: Query): boolean {
  return name === DISCOVER_QUERY_KEY || name === liveQueryKeys.list[0];
}

function DiscoverSections(): ReactNode {
  const { api } = useDependencies();
  const sources = useSearchSources('');
  const hashtags = usePagedQuery(sources.hashtags);
  const creators = usePagedQuery(sources.users);
  const sounds = usePagedQuery(sources.sounds);
  const concepts = usePagedQuery({ queryKey: [DISCOVER_QUERY_KEY, 'concepts'], fetchPage: api.listConcepts });

  return (
    <QueryView
      query={combineQueries([hashtags, creators, sounds, concepts])}
      placeholder={<GridPlaceholders columnCount={3} />}
    >
      {(items) => (
        <>
          {items.length === 0 && (
            <EmptyState
              icon="compass-outline"
              title="Nothing is trending yet"
              message="Post a video with a hashtag to get things started."
              action={{ label: 'Create a video', onPress: () => router.push('/create') }}
            />
          )}
          {hasItems(hashtags) && (
            <Section title="Trending hashtags" onSeeAll={() => router.push('/search?tab=hashtags')}>
              <Carousel>
                {hashtags.data?.slice(0, CARD_COUNT).map((hashtag) => (
                  <HashtagCard key={hashtag.name} hashtag={hashtag} />
                ))}
              </Carousel>
            </Section>
          )}
          {hasItems(creators) && (
            <Section title="Popular creators" onSeeAll={() => router.push('/search?tab=users')}>
              <Carousel>
                {creators.data?.slice(0, CARD_COUNT).map((creator) => (
                  <CreatorCard key={creator.id} creator={creator} />
                ))}
              </Carousel>
            </Section>
          )}
          <LiveStreamRow />
          {hasItems(concepts) && (
            <Section title="Concepts to try">
              <Carousel>
                {concepts.data?.map((concept) => (
                  <ConceptCard key={concept.id} concept={concept} />
                ))}
              </Carousel>
            </Section>
          )}
          {hasItems(sounds) && (
            <Section title="Trending sounds" onSeeAll={() => router.push('/search?tab=sounds')}>
              {sounds.data?.slice(0, SOUND_ROW_COUNT).map((sound) => (
                <SoundRow key={sound.id} sound={sound} />
              ))}
            </Section>
          )}
          <ListRow
            label="Your tracks"
            description="Upload music for everyone to use"
            icon="cloud-upload-outline"
            onPress={() => router.push('/sounds/mine')}
          />
          <NearbySection />
        </>
      )}
    </QueryView>
  );
}

export function DiscoverScreen(): ReactNode {
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ predicate: isDiscoverQuery }));
  // A tab stays mounted, so its queries would otherwise not refetch when the user returns to it.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ predicate: isDiscoverQuery, type: 'active', stale: true });
    }, [queryClient]),
  );

  return (
    <Screen
      title="Discover"
      isTabRoot
      headerLeft={<IconButton icon="scan-outline" label="Scan a QR code" onPress={() => router.push('/scan')} />}
      headerRight={<IconButton icon="bag-handle-outline" label="Shop" onPress={() => router.push('/shop')} />}
    >
      <SearchButton label="Search people, tags and sounds" onPress={() => router.push('/search')} />
      <ScrollView refreshControl={refreshControl}>
        <DiscoverSections />
      </ScrollView>
    </Screen>
  );
}
