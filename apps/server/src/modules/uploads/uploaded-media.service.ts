import { ApiError } from '@short-video/contract/errors';
import { MAX_SOURCE_DURATION_SEC, MAX_VIDEO_PIXEL_COUNT } from '@short-video/contract/uploads';
import type { Context } from '../../context';
import type { AudioStreamInfo, MediaInfo, VideoStreamInfo } from '../../infra/ffmpeg/media-info';
import { probeMedia } from '../../infra/ffmpeg/probe-media';
import { updateMediaInfo } from './uploads.repository';
import { openUpload, type UploadParams } from './uploads.service';

type MediaFile = MediaInfo & { localPath: string };
export type VideoFile = MediaFile & { video: VideoStreamInfo };
export type AudioFile = MediaFile & { audio: AudioStreamInfo };

async function openMediaUpload(
  context: Context,
  params: UploadParams & { mediaType: 'video' | 'audio' },
  workDirectory: string,
): Promise<MediaFile> {
  const upload = await openUpload(context, params, workDirectory);
  let mediaInfo = upload.mediaInfo as MediaInfo | null;
  if (!mediaInfo) {
    mediaInfo = await probeMedia(upload.localPath, `uploadId=${upload.id}`);
    await updateMediaInfo(context, upload.id, mediaInfo);
  }
  if (mediaInfo.durationSec > MAX_SOURCE_DURATION_SEC) {
    throw new ApiError(
      'duration_too_long',
      `uploadId=${upload.id} has durationSec=${mediaInfo.durationSec}, above ${MAX_SOURCE_DURATION_SEC}`,
    );
  }
  return { ...mediaInfo, localPath: upload.localPath };
}

export async function openVideoUpload(
  context: Context,
  params: UploadParams,
  workDirectory: string,
): Promise<VideoFile> {
  const { video, ...file } = await openMediaUpload(context, { ...params, mediaType: 'video' }, workDirectory);
  if (!video) throw new ApiError('video_stream_missing', `uploadId=${params.uploadId} has no video stream`);
  if (video.width * video.height > MAX_VIDEO_PIXEL_COUNT) {
    throw new ApiError(
      'resolution_too_large',
      `uploadId=${params.uploadId} has ${video.width}x${video.height} pixels, above ${MAX_VIDEO_PIXEL_COUNT}`,
    );
  }
  return { ...file, video };
}

export async function openAudioUpload(
  context: Context,
  params: UploadParams,
  workDirectory: string,
): Promise<AudioFile> {
  const { audio, ...file } = await openMediaUpload(context, { ...params, mediaType: 'audio' }, workDirectory);
  if (!audio) throw new ApiError('audio_stream_missing', `uploadId=${params.uploadId} has no audio stream`);
  return { ...file, audio };
}
