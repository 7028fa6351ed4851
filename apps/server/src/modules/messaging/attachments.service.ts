import type { EditSpec } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import { MAX_VOICE_DURATION_SEC, type NewMessage } from '@short-video/contract/messaging';
import type { Context } from '../../context';
import { runInTemporaryDirectory } from '../../infra/temporary-directory';
import type { MediaLocation } from '../media/media-keys';
import { enqueueFileDeletion, renderStoredEdit } from '../rendering/render-jobs.service';
import { validateEdit } from '../rendering/rendering.service';
import { storeAudio } from '../uploads/uploaded-audio.service';
import { storeImage } from '../uploads/uploaded-images.service';
import { openAudioUpload } from '../uploads/uploaded-media.service';
import type { UploadParams } from '../uploads/uploads.service';
import { emitMessageUpdate } from './message-events.service';
import { completePendingVideo, findStoredMessage, type NewMessageRow } from './messages.repository';

const IMAGE_RESIZE = { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true } as const;
/** A recorder stops a moment after it is told to. */
const VOICE_DURATION_TOLERANCE_SEC = 1;

export type ContentColumns = Partial<NewMessageRow>;

export function getMessageLocation(message: { id: string; senderId: string }): MediaLocation {
  return { collection: 'messages', ownerId: message.senderId, resourceId: message.id };
}

function createEditSpec(uploadId: string): EditSpec {
  return { segments: [{ uploadId, speedFactor: 1 }] };
}

function storeVoice(context: Context, upload: UploadParams, location: MediaLocation): Promise<ContentColumns> {
  return runInTemporaryDirectory(async (directory) => {
    const file = await openAudioUpload(context, upload, directory);
    if (file.durationSec > MAX_VOICE_DURATION_SEC + VOICE_DURATION_TOLERANCE_SEC) {
      throw new ApiError(
        'duration_too_long',
        `uploadId=${upload.uploadId} has durationSec=${file.durationSec}, above ${MAX_VOICE_DURATION_SEC}`,
      );
    }
    return { mediaKey: await storeAudio(context, file, location), durationSec: file.durationSec };
  });
}

/** Stores a photo or a voice recording. A video is only validated here, and `renderMessageVideo` stores it. */
export async function storeAttachment(
  context: Context,
  senderId: string,
  message: Extract<NewMessage, { uploadId: string }>,
): Promise<ContentColumns> {
  const { id, uploadId } = message;
  const upload = { ownerId: senderId, uploadId };
  const location = getMessageLocation({ id, senderId });
  if (message.type === 'voice') return { ...(await storeVoice(context, upload, location)), waveform: message.waveform };
  if (message.type === 'image') {
    const { key, width, height } = await storeImage(context, { ...upload, location, resize: IMAGE_RESIZE });
    return { mediaKey: key, width, height };
  }
  const edit = { ownerId: senderId, editSpec: createEditSpec(uploadId) };
  const { durationSec, width, height } = await validateEdit(context, edit);
  return { pendingUploadId: uploadId, durationSec, width, height };
}

/** A video that cannot be rendered ends without a `mediaKey`. */
export async function renderMessageVideo(
  context: Context,
  { messageId }: { messageId: string },
  signal?: AbortSignal,
): Promise<void> {
  const message = await findStoredMessage(context, messageId);
  if (!message?.pendingUploadId) return;

  const files = await renderStoredEdit(context, {
    ownerId: message.senderId,
    editSpec: createEditSpec(message.pendingUploadId),
    location: getMessageLocation(message),
    rendition: 'initial',
    signal,
  });

  if (await completePendingVideo(context, messageId, files)) return emitMessageUpdate(context, message);
  if (files) await enqueueFileDeletion(context, [files.mediaKey, files.coverKey]);
}
