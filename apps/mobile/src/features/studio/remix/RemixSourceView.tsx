import type { ReactNode } from 'react';
import type { DraftRemix } from '../../post/draft';
import { type PlaybackProps, VideoRangeView } from '../preview/VideoRangeView';
import { useRemixSource } from './use-remix-source';

interface RemixSourceViewProps extends PlaybackProps {
  remix: DraftRemix;
  startSec?: number;
  playbackRate?: number;
}

export function RemixSourceView({
  remix,
  startSec = remix.sourceTrim.startSec,
  ...playback
}: RemixSourceViewProps): ReactNode {
  const { data: source } = useRemixSource(remix.sourceVideoId);
  return (
    source && <VideoRangeView uri={source.uri} startSec={startSec} endSec={remix.sourceTrim.endSec} {...playback} />
  );
}
