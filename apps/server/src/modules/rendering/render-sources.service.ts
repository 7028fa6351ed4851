import { type EditSpec, MAX_OVERLAY_EDGE_PX, type Segment, type Size } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import pMap from 'p-map';
import type { Sharp } from 'sharp';
import type { Context } from '../../context';
import { probeMedia } from '../../infra/ffmpeg/probe-media';
import { requireUsableSound } from '../sounds/sounds.repository';
import { convertImageUpload } from '../uploads/uploaded-images.service';
import { openVideoUpload, type VideoFile } from '../uploads/uploaded-media.service';
import type { UploadParams } from '../uploads/uploads.service';
import { requireRemixSourceKey } from './remix-sources.repository';
import { getOutputSize, type RenderSources, type SourceSegment } from './render-plan';

const PROBE_CONCURRENCY = 4;
const PHOTO_STREAM = {
  index: 0,
  codec: 'png',
  pixelFormat: 'rgb24',
  isHdr: false,
  hasSquarePixels: true,
  frameRate: 0,
};

export interface EditParams {
  ownerId: string;
  editSpec: EditSpec;
}

/** Describes a photo as a silent clip of one frame. */
async function openPhoto(
  context: Context,
  { durationSec, ...upload }: UploadParams & { durationSec: number },
  workDirectory: string,
): Promise<VideoFile> {
  const convertPhoto = (image: Sharp, size: Size): Sharp =>
    image.resize(getOutputSize(size)).flatten().png({ compressionLevel: 1 });
  const { localPath, ...size } = await convertImageUpload(context, { ...upload, convert: convertPhoto }, workDirectory);
  return { localPath, durationSec, bitsPerSec: 0, video: { ...PHOTO_STREAM, ...size } };
}

async function openSegment(
  context: Context,
  { speedFactor, photoDurationSec, ...upload }: Segment & UploadParams,
  workDirectory: string,
): Promise<SourceSegment> {
  const isPhoto = photoDurationSec !== undefined;
  const file = isPhoto
    ? await openPhoto(context, { ...upload, durationSec: photoDurationSec }, workDirectory)
    : await openVideoUpload(context, upload, workDirectory);
  return { ...file, speedFactor, isPhoto };
}

async function openOverlay(
  context: Context,
  { ownerId, editSpec: { overlayUploadId: uploadId } }: EditParams,
  workDirectory: string,
): Promise<string | undefined> {
  if (!uploadId) return undefined;
  function convertOverlay(image: Sharp, { width, height }: Size): Sharp {
    if (Math.max(width, height) > MAX_OVERLAY_EDGE_PX) {
      throw new ApiError(
        'overlay_too_large',
        `overlayUploadId=${uploadId} has ${width}x${height} pixels, above ${MAX_OVERLAY_EDGE_PX} on one edge`,
      );
    }
    return image.ensureAlpha().png({ compressionLevel: 1 });
  }
  return (await convertImageUpload(context, { ownerId, uploadId, convert: convertOverlay }, workDirectory)).localPath;
}

async function openSound(
  context: Context,
  { ownerId, editSpec: { soundId, soundStartSec = 0 } }: EditParams,
  workDirectory: string,
): Promise<RenderSources['sound']> {
  if (!soundId) return undefined;
  const { mediaKey, durationSec } = await requireUsableSound(context, { viewerId: ownerId, soundId });
  const localPath = await context.storage.getLocalPath(mediaKey, workDirectory);
  return { localPath, startSec: soundStartSec % durationSec };
}

async function openRemixSource(
  context: Context,
  { ownerId, editSpec: { remix } }: EditParams,
  workDirectory: string,
): Promise<RenderSources['remix']> {
  if (!remix) return undefined;
  const mediaKey = await requireRemixSourceKey(context, { viewerId: ownerId, remix });
  const localPath = await context.storage.getLocalPath(mediaKey, workDirectory);
  const { video, ...mediaInfo } = await probeMedia(localPath, `sourceVideoId=${remix.sourceVideoId}`);
  if (!video) throw new Error(`mediaKey=${mediaKey} of a published video has no video stream`);
  return { ...remix, source: { ...mediaInfo, video, localPath, speedFactor: 1, isPhoto: false } };
}

/** Throws an ApiError that names the upload, the Sound or the source video that cannot be used. */
export async function openRenderSources(
  context: Context,
  params: EditParams,
  workDirectory: string,
): Promise<RenderSources> {
  const sound = await openSound(context, params, workDirectory);
  const remix = await openRemixSource(context, params, workDirectory);
  const overlayPath = await openOverlay(context, params, workDirectory);
  const segments = await pMap(
    params.editSpec.segments,
    (segment) => openSegment(context, { ...segment, ownerId: params.ownerId }, workDirectory),
    { concurrency: PROBE_CONCURRENCY },
  );
  return { segments, overlayPath, sound, remix };
}
