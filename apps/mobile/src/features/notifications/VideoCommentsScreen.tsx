import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useVideoQuery } from '../videos/video-queries';
import { SingleVideoScreen } from '../videos/WatchScreens';

/** The target of a notification about a comment: the video, with its comments opened once it has loaded. */
export function VideoCommentsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isSuccess } = useVideoQuery(id);
  const isFocused = useIsFocused();
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (!isSuccess || !isFocused || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    router.push({ pathname: '/sheets/comments', params: { videoId: id } });
  }, [id, isSuccess, isFocused]);
  return <SingleVideoScreen />;
}
