import { REMIX_TYPES } from '@short-video/contract/edit-spec';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CameraScreen } from './camera/CameraScreen';
import { NewRemixScreen } from './remix/NewRemixScreen';

export function CreateScreen(): ReactNode {
  const { remixType, sourceVideoId } = useLocalSearchParams<{ remixType?: string; sourceVideoId?: string }>();
  const type = REMIX_TYPES.find((candidate) => candidate === remixType);
  return type && sourceVideoId ? <NewRemixScreen type={type} sourceVideoId={sourceVideoId} /> : <CameraScreen />;
}
