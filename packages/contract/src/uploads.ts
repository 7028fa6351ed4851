import { z } from 'zod';
import { defineRoute, idSchema } from './route';

const MEBIBYTE = 1024 * 1024;

const mediaTypeSchema = z.enum(['video', 'image', 'audio']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const MAX_UPLOAD_BYTE_COUNTS: Record<MediaType, number> = {
  video: 1024 * MEBIBYTE,
  image: 30 * MEBIBYTE,
  audio: 50 * MEBIBYTE,
};
export const MAX_UPLOAD_BYTE_COUNT_PER_DAY = 20 * 1024 * MEBIBYTE;
/** 8K UHD. */
export const MAX_VIDEO_PIXEL_COUNT = 7680 * 4320;
export const MAX_IMAGE_PIXEL_COUNT = 120_000_000;
/** Of an uploaded file, before its trim and speed factor. */
export const MAX_SOURCE_DURATION_SEC = 600;

export const uploadErrorStatuses = {
  upload_incomplete: 409,
  file_too_large: 413,
  upload_not_found: 422,
  file_empty: 422,
  file_truncated: 422,
  format_unsupported: 422,
  heic_unsupported: 422,
  video_stream_missing: 422,
  audio_stream_missing: 422,
  duration_too_long: 422,
  resolution_too_large: 422,
  upload_quota_exceeded: 429,
} as const;

const newUploadSchema = z.object({ id: idSchema, mediaType: mediaTypeSchema, byteCount: z.int().min(0) });
export type NewUpload = z.infer<typeof newUploadSchema>;

const uploadSchema = z.object({ id: z.string(), uploadUrl: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

export const uploadRoutes = {
  createUpload: defineRoute({ method: 'POST', path: '/v1/uploads', body: newUploadSchema, response: uploadSchema }),
};
