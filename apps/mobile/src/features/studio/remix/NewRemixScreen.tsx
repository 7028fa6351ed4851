import type { RemixType, Trim } from '@short-video/contract/edit-spec';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { QueryStatusScreen } from '../../../ui/QueryStatusScreen';
import { Screen } from '../../../ui/Screen';
import { CameraScreen } from '../camera/CameraScreen';
import { canRemixVideo, REMIX_OPTIONS } from './remix-options';
import { StitchPicker } from './StitchPicker';
import { useRemixSource } from './use-remix-source';

/** Loads the source, lets the user pick the range of a stitch, and then shows the camera. */
export function NewRemixScreen({ type, sourceVideoId }: { type: RemixType; sourceVideoId: string }): ReactNode {
  const sourceQuery = useRemixSource(sourceVideoId);
  const [pickedTrim, setPickedTrim] = useState<Trim>();
  const { label, icon } = REMIX_OPTIONS[type];
  if (!sourceQuery.data) return <QueryStatusScreen title={label} query={sourceQuery} />;

  const { video } = sourceQuery.data;
  if (!canRemixVideo(video, type)) {
    return (
      <Screen title={label}>
        <EmptyState icon={icon} title={`${label} is off for this video`} message="Try another one." />
      </Screen>
    );
  }
  const sourceTrim = type === 'duet' ? { startSec: 0, endSec: video.durationSec } : pickedTrim;
  if (!sourceTrim) return <StitchPicker source={sourceQuery.data} onPick={setPickedTrim} />;
  return <CameraScreen remix={{ type, sourceVideoId, authorHandle: video.author.handle, sourceTrim }} />;
}
