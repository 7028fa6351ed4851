import { skipToken, useQuery } from '@tanstack/react-query';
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

/** Fills its parent with the frame at `timeSec` of the joined timeline. */
export function Thumbnail({ segments, timeSec }: { segments: DraftSegment[]; timeSec: number }): ReactNode {
  const { camera, fileSystem } = useDependencies();
  const { segment, sourceStartSec = 0 } = findClipAt(segments, timeSec) ?? {};
  const { data: videoFrame } = useQuery({
    queryKey: ['thumbnail', segment?.path, sourceStartSec],
    queryFn:
      segment?.type === 'video'
        ? () => runInThumbnailQueue(() => camera.createThumbnail(fileSystem.getUri(segment.path), sourceStartSec))
        : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    structuralSharing: false,
  });
  const source = segment?.type === 'image' ? { uri: fileSystem.getUri(segment.path) } : videoFrame;
  return <Image testID="thumbnail" source={source} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { flex: 1, backgroundColor: colors.surface } });
