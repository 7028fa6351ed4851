import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../ui/theme';
import { useLiveStreamsQuery } from './live-queries';
import { LiveStreamCard } from './LiveStreamCard';

const MAX_CARD_COUNT = 10;

/** The most watched streams, in a horizontal row under `heading`. It renders nothing while no one is live. */
export function LiveStreamRow({ heading }: { heading?: ReactNode }): ReactNode {
  const streams = useLiveStreamsQuery().data ?? [];
  if (streams.length === 0) return null;

  const topStreams = [...streams].sort((first, second) => second.viewerCount - first.viewerCount);
  return (
    <>
      {heading}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {topStreams.slice(0, MAX_CARD_COUNT).map((stream) => (
          <LiveStreamCard key={stream.id} stream={stream} style={styles.card} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingHorizontal: spacing.lg }, card: { width: 132 } });
