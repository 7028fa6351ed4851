import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useLiveStreamsQuery } from './live-queries';
import { LiveStreamCard } from './LiveStreamCard';

export function LiveListScreen(): ReactNode {
  const query = useLiveStreamsQuery({ staleTime: 0 });
  return (
    <Screen
      title="LIVE"
      headerRight={
        <IconButton icon="videocam-outline" label="Start your own LIVE" onPress={() => router.push('/go-live')} />
      }
    >
      <PagedList
        label="Live streams"
        query={query}
        getKey={(stream) => stream.id}
        renderItem={(stream) => <LiveStreamCard stream={stream} style={styles.card} />}
        columnCount={2}
        estimatedItemSize={250}
        emptyState={{
          icon: 'radio-outline',
          title: 'No one is LIVE right now',
          message: 'You’ll get a notification when someone you follow goes LIVE.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { margin: spacing.xs } });
