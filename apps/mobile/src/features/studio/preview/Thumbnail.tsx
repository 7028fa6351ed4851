import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies';
import { colors } from '../../../ui/theme';
import type { DraftSegment } from '../../post/draft';
import { createSerialQueue } from '../../post/serial-queue';
import { findClipAt } from '../timeline';

// Each thumbnail takes a hardware decoder, of which a phone has only a few.
const runInThumbnailQueue = createSerialQueue();

/** Fills its parent with one frame of a local video file. */
export function VideoThumbnail({ uri, timeSec }: { uri: string; timeSec: number }): ReactNode {
  const { camera } = useDependencies();
  const { data: frame } = useQuery({
    queryKey: ['thumbnail', uri, timeSec],
    queryFn: () => runInThumbnailQueue(() => camera.createThumbnail(uri, timeSec)),
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
  });
  return <Image testID="thumbnail" source={frame} style={styles.image} />;
}

/** Fills its parent with the frame at `timeSec` of the joined timeline. */
export function Thumbnail({ segments, timeSec }: { segments: DraftSegment[]; timeSec: number }): ReactNode {
  const { fileSystem } = useDependencies();
  const clip = findClipAt(segments, timeSec);
  if (!clip) return null;
  const uri = fileSystem.getUri(clip.segment.path);
  if (clip.segment.type === 'video') return <VideoThumbnail uri={uri} timeSec={clip.sourceStartSec} />;
  return <Image testID="thumbnail" source={{ uri }} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { flex: 1, backgroundColor: colors.surface } });
