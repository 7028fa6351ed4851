import { MAX_VIDEO_DURATION_SEC } from '@short-video/contract/edit-spec';
import { randomUUID } from 'expo-crypto';
import { useDependencies } from '../../dependencies/app-dependencies';
import { showErrorToast, showToast } from '../../ui/Toast';
import type { SendMessage } from '../messaging/use-send-message';

/** Returns the function that opens the system picker and sends the chosen photo or video. */
export function useSendMedia(sendMessage: SendMessage): () => Promise<void> {
  const { mediaLibrary } = useDependencies();
  return async () => {
    const media = await mediaLibrary.pickMedia(['image', 'video']).catch(showErrorToast);
    if (!media) return;

    const { type, ...attachment } = media;
    if (media.durationSec > MAX_VIDEO_DURATION_SEC)
      showToast(`Choose a video of up to ${MAX_VIDEO_DURATION_SEC / 60} minutes`);
    else await sendMessage({ type, uploadId: randomUUID() }, attachment);
  };
}
