import { NEARBY_RADIUS_KM, type NearbyVideo } from '@short-video/contract/discovery';
import type { Geo } from '@short-video/contract/videos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../queries/use-paged-query';
import { Carousel } from '../../ui/Carousel';
import { EmptyState, type EmptyStateProps } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Placeholders';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { radii } from '../../ui/theme';
import { openVideoList } from '../videos/open-video-list';
import { VideoGrid } from '../videos/VideoGrid';
import { VideoTile } from '../videos/VideoTile';
import { useNearbyLocation, useNearbySource } from './use-nearby';

const CAROUSEL_VIDEO_COUNT = 10;

const NO_VIDEOS_STATE: EmptyStateProps = {
  icon: 'location-outline',
  title: `No videos within ${NEARBY_RADIUS_KM} km`,
  message: 'Videos that are posted with a location show up here.',
};

function formatDistance({ distanceRange: { minKm, maxKm } }: NearbyVideo): string {
  return minKm === 0 ? `Under ${maxKm} km` : `${minKm}–${maxKm} km`;
}

/** Renders `children` with the phone's location, or the prompt that asks for it. */
function LocationView({ children }: { children: (geo: Geo) => ReactNode }): ReactNode {
  const { geo, isLoading, enableLocation } = useNearbyLocation();
  if (geo) return children(geo);
  if (isLoading) return <Spinner />;
  return (
    <EmptyState
      icon="location-outline"
      title="See what’s happening around you"
      message={`Find videos posted within ${NEARBY_RADIUS_KM} km. Your location isn’t stored or shown to anyone.`}
      action={{ label: 'Enable location', onPress: enableLocation }}
    />
  );
}

function NearbyCarousel({ geo }: { geo: Geo }): ReactNode {
  const source = useNearbySource(geo);
  const videosQuery = usePagedQuery(source);
  if (videosQuery.data?.length === 0) return <EmptyState {...NO_VIDEOS_STATE} />;
  return (
    <QueryView query={videosQuery}>
      {(videos) => (
        <Carousel>
          {videos.slice(0, CAROUSEL_VIDEO_COUNT).map((video, index) => (
            <VideoTile
              key={video.id}
              video={video}
              caption={formatDistance(video)}
              onPress={() => openVideoList(source, index)}
              style={styles.tile}
            />
          ))}
        </Carousel>
      )}
    </QueryView>
  );
}

function NearbyGrid({ geo }: { geo: Geo }): ReactNode {
  return <VideoGrid source={useNearbySource(geo)} getCaption={formatDistance} emptyState={NO_VIDEOS_STATE} />;
}

export function NearbySection(): ReactNode {
  return (
    <Section title="Nearby" onSeeAll={() => router.push('/nearby')}>
      <LocationView>{(geo) => <NearbyCarousel geo={geo} />}</LocationView>
    </Section>
  );
}

export function NearbyScreen(): ReactNode {
  return (
    <Screen title="Nearby">
      <LocationView>{(geo) => <NearbyGrid geo={geo} />}</LocationView>
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { width: 132, borderRadius: radii.md } });
