import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies';
import type { CameraPermissions } from '../../../dependencies/camera';

/** Asks once, and checks again when the user returns from the system settings. Undefined until the user has answered. */
export function useCameraPermissions(): CameraPermissions | undefined {
  const { camera } = useDependencies();
  const { mutate: requestPermissions, isIdle, isPending } = useMutation({ mutationFn: camera.requestPermissions });
  // A reopened draft has its camera screen hidden under the editor.
  const shouldRequest = useIsFocused() && isIdle;
  useEffect(() => {
    if (shouldRequest) requestPermissions();
  }, [shouldRequest, requestPermissions]);

  return useQuery({
    queryKey: ['camera-permissions'],
    queryFn: camera.getPermissions,
    enabled: !isIdle && !isPending,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  }).data;
}
