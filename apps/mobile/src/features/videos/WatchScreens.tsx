import { Redirect, useLocalSearchParams } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadNextPage, usePagedQuery } from '../../queries/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { colors, spacing } from '../../ui/theme';
import { VideoPager } from '../player/VideoPager';
import { getVideoListRequest, type VideoListRequest } from './open-video-list';
import { useVideoQuery } from './video-queries';

const unavailableState = <EmptyState icon="videocam-off-outline" title="There’s nothing to watch here" />;

function WatchFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingBottom: insets.bottom }]}>
      {children}
      <IconButton
        icon="chevron-back"
        label="Back"
        size={28}
        isOverVideo
        onPress={goBack}
        style={[styles.backButton, { top: insets.top }]}
      />
    </View>
  );
}

function VideoList({ source, initialIndex }: VideoListRequest): ReactNode {
  // A refetch could move another video to initialIndex.
  const query = usePagedQuery({ ...source, staleTime: Infinity });
  return (
    <QueryView query={query}>
      {(videos) =>
        videos.length > 0 ? (
          <VideoPager videos={videos} initialIndex={initialIndex} onEndApproached={() => loadNextPage(query)} />
        ) : (
          unavailableState
        )
      }
    </QueryView>
  );
}

/** The feed that a grid opens. */
export function VideoListScreen(): ReactNode {
  const [request] = useState(getVideoListRequest);
  if (!request) return <Redirect href="/" />;
  return (
    <WatchFrame>
      <VideoList {...request} />
    </WatchFrame>
  );
}

/** The target of a link or a notification. */
export function SingleVideoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVideoQuery(id);
  return (
    <WatchFrame>
      <QueryView query={query}>
        {(video) => (video.status === 'published' ? <VideoPager videos={[video]} /> : unavailableState)}
      </QueryView>
    </WatchFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  backButton: { position: 'absolute', left: spacing.xs },
});
