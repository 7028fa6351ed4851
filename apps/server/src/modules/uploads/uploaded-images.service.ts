import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Size } from '@short-video/contract/edit-spec';
import { ApiError } from '@short-video/contract/errors';
import { MAX_IMAGE_PIXEL_COUNT } from '@short-video/contract/uploads';
import type { ResizeOptions, Sharp } from 'sharp';
import type { Context } from '../../context';
import { runInTemporaryDirectory } from '../../infra/temporary-directory';
import { createMediaKey, type MediaLocation } from '../media/media-keys';
import { openUpload, type UploadParams } from './uploads.service';

const SIGNATURE_BYTE_COUNT = 12;
/** The first bytes of each supported format, in hexadecimal. */
const SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
  gif: /^47494638/,
  heif: /^0000.{4}66747970/,
};

export interface StoredImage {
  key: string;
  width: number;
  height: number;
}

/** Keeps uploads away from the other parsers of libvips, such as those for SVG and TIFF. */
async function hasSupportedSignature(localPath: string): Promise<boolean> {
  const signature = (await buffer(createReadStream(localPath, { end: SIGNATURE_BYTE_COUNT - 1 }))).toString('hex');
  return Object.values(SIGNATURE_PATTERNS).some((pattern) => pattern.test(signature));
}

async function openImage(localPath: string, label: string): Promise<{ image: Sharp; size: Size }> {
  // Loaded on first use: libvips adds about 25 MiB to the resident set.
  const { default: sharp } = await import('sharp');
  const image = sharp(localPath, { limitInputPixels: false, failOn: 'truncated' });
  const metadata = (await hasSupportedSignature(localPath)) && (await image.metadata().catch(() => undefined));
  if (!metadata) {
    throw new ApiError('format_unsupported', `${label} is not a JPEG, PNG, WebP, GIF or AVIF image`);
  }
  if (metadata.compression === 'hevc') throw new ApiError('heic_unsupported', `${label} is HEIC; convert it to JPEG`);
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      'resolution_too_large',
      `${label} has ${metadata.width}x${metadata.height} pixels, above ${MAX_IMAGE_PIXEL_COUNT}`,
    );
  }
  return { image, size: metadata.autoOrient };
}

interface ConversionParams extends UploadParams {
  /** Sets the size and the format. `size` is that of the upright image. */
  convert: (image: Sharp, size: Size) => Sharp;
}

/** Writes an uploaded image into `workDirectory`, upright and without metadata. */
export async function convertImageUpload(
  context: Context,
  { convert, ...params }: ConversionParams,
  workDirectory: string,
): Promise<Size & { localPath: string }> {
  const upload = await openUpload(context, { ...params, mediaType: 'image' }, workDirectory);
  const { image, size } = await openImage(upload.localPath, `uploadId=${upload.id}`);
  const { data, info } = await convert(image.autoOrient(), size)
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new ApiError('file_truncated', `uploadId=${upload.id} is truncated or corrupt`);
    });

  const localPath = path.join(workDirectory, `${randomUUID()}.${info.format}`);
  await writeFile(localPath, data);
  return { localPath, width: info.width, height: info.height };
}

/** Stores an uploaded image as an upright JPEG without metadata. */
export async function storeImage(
  context: Context,
  { location, resize, ...params }: UploadParams & { location: MediaLocation; resize: ResizeOptions },
): Promise<StoredImage> {
  const convert = (image: Sharp): Sharp => image.resize(resize).jpeg({ quality: 85 });
  return runInTemporaryDirectory(async (directory) => {
    const { localPath, ...size } = await convertImageUpload(context, { ...params, convert }, directory);
    const key = createMediaKey(location, 'jpg');
    await context.storage.putFile(key, localPath);
    return { key, ...size };
  });
}
