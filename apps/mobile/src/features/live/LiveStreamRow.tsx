import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel } from '../../ui/Carousel';
import { Section } from '../../ui/Section';
import { useLiveStreamsQuery } from './live-queries';
import { LiveStreamCard } from './LiveStreamCard';

const MAX_CARD_COUNT = 10;

/** The most watched streams. It renders nothing while no one is live. */
export function LiveStreamRow(): ReactNode {
  const streams = useLiveStreamsQuery().data ?? [];
  if (streams.length === 0) return null;

  const topStreams = [...streams].sort((first, second) => second.viewerCount - first.viewerCount);
  return (
    <Section title="LIVE now" onSeeAll={() => router.push('/live')}>
      <Carousel>
        {topStreams.slice(0, MAX_CARD_COUNT).map((stream) => (
          <LiveStreamCard key={stream.id} stream={stream} style={styles.card} />
        ))}
      </Carousel>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { width: 132 } });
