import { Image } from 'expo-image';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies';
import type { Clip } from '../timeline';
import { type PlaybackProps, VideoRangeView } from './VideoRangeView';

interface PhotoViewProps extends Required<PlaybackProps> {
  uri: string;
  durationSec: number;
}

function PhotoView({ uri, durationSec, isPlaying, restartKey, onEnd }: PhotoViewProps): ReactNode {
  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => reportEnd(), 1000 * durationSec);
    return () => clearTimeout(timer);
  }, [isPlaying, durationSec, restartKey]);
  return <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />;
}

export function ClipView({ clip, ...playback }: Required<PlaybackProps> & { clip: Clip }): ReactNode {
  const { segment, sourceStartSec, sourceEndSec } = clip;
  const uri = useDependencies().fileSystem.getUri(segment.path);
  if (segment.type === 'image')
    return <PhotoView uri={uri} durationSec={sourceEndSec - sourceStartSec} {...playback} />;
  return (
    <VideoRangeView
      uri={uri}
      startSec={sourceStartSec}
      endSec={sourceEndSec}
      playbackRate={segment.speedFactor}
      {...playback}
    />
  );
}
