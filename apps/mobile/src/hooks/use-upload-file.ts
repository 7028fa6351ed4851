import type { MediaType } from '@short-video/contract/uploads';
import { randomUUID } from 'expo-crypto';
import { useDependencies } from '../dependencies/app-dependencies';

/** Returns a function that uploads a small local file in one attempt, and resolves with its uploadId. */
export function useUploadFile(): (uri: string, mediaType: MediaType) => Promise<string> {
  const { api, fileSystem } = useDependencies();
  return async (uri, mediaType) => {
    const id = randomUUID();
    await api.uploadFile({ id, mediaType, source: fileSystem.openUploadSource(uri) });
    return id;
  };
}
