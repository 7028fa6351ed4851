import { stat } from 'node:fs/promises';
import path from 'node:path';
import {
  type DataExport,
  EXPORT_LIFETIME_DAY_COUNT,
  MIN_EXPORT_INTERVAL_HOUR_COUNT,
} from '@short-video/contract/account';
import { ApiError } from '@short-video/contract/errors';
import type { Context } from '../../context';
import { addMs, DAY_MS, HOUR_MS, SECOND_MS } from '../../infra/clock';
import { createSignedUrl } from '../../infra/crypto';
import { acquireLock, runTransaction } from '../../infra/database/database';
import { enqueueJob } from '../../infra/jobs/job-queue';
import { runInTemporaryDirectory } from '../../infra/temporary-directory';
import type { ViewerId } from '../access/access.predicates';
import { createMediaKey, getMediaKeyPrefix, type MediaLocation } from '../media/media-keys';
import { getMediaPath } from '../media/media-urls';
import { writeExportArchive } from './export-archive';
import {
  attachArchive,
  deleteExpiredExportRows,
  deleteUserExportRows,
  type ExportRow,
  findUnexpiredExport,
  insertExport,
} from './exports.repository';

const EXPORT_LIFETIME_MS = EXPORT_LIFETIME_DAY_COUNT * DAY_MS;
/** Shorter than that of other media, because the URL stays in the history of a browser. */
const DOWNLOAD_URL_LIFETIME_MS = HOUR_MS;

function getExportLocation({ id, userId }: ExportRow): MediaLocation {
  return { collection: 'exports', ownerId: userId, resourceId: id };
}

function toDataExport({ config, clock }: Context, { mediaKey, userId, ...row }: ExportRow): DataExport {
  const urlExpiresAt = addMs(clock.now(), DOWNLOAD_URL_LIFETIME_MS);
  return {
    ...row,
    status: mediaKey ? 'ready' : 'processing',
    downloadUrl: mediaKey && createSignedUrl(config, { path: getMediaPath(mediaKey), userId, expiresAt: urlExpiresAt }),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

async function enqueueArchiveDeletions(transaction: Context, rows: ExportRow[]): Promise<void> {
  for (const row of rows) {
    await enqueueJob(transaction, 'deleteFiles', { keyPrefix: getMediaKeyPrefix(getExportLocation(row)) });
  }
}

function assertExportInterval({ clock }: Context, { createdAt }: ExportRow): void {
  const remainingMs = createdAt.getTime() + MIN_EXPORT_INTERVAL_HOUR_COUNT * HOUR_MS - clock.now().getTime();
  if (remainingMs > 0) {
    throw new ApiError('export_too_soon', `the previous export has createdAt=${createdAt.toISOString()}`, {
      retryAfterSec: Math.ceil(remainingMs / SECOND_MS),
    });
  }
}

export async function findCurrentExport(context: Context, userId: string): Promise<DataExport | null> {
  const row = await findUnexpiredExport(context, { userId });
  return row ? toDataExport(context, row) : null;
}

/** Replaces the user's previous export. A repeated call with the same exportId returns its current state. */
export function requestExport(
  context: Context,
  { viewerId: userId, exportId: id }: { viewerId: string; exportId: string },
): Promise<DataExport> {
  return runTransaction(context, async (transaction) => {
    await acquireLock(transaction, `export:${userId}`);
    const previousRow = await findUnexpiredExport(transaction, { userId });
    if (previousRow?.id === id) return toDataExport(context, previousRow);
    if (previousRow) assertExportInterval(context, previousRow);

    await enqueueArchiveDeletions(transaction, await deleteUserExportRows(transaction, userId));
    const createdAt = context.clock.now();
    const expiresAt = addMs(createdAt, EXPORT_LIFETIME_MS);
    const row = await insertExport(transaction, { id, userId, createdAt, expiresAt });
    if (!row) throw new ApiError('id_conflict', `id=${id} was already used by another user`);
    await enqueueJob(transaction, 'buildExport', { exportId: id });
    return toDataExport(context, row);
  });
}

export async function buildExport(
  context: Context,
  { exportId: id }: { exportId: string },
  signal?: AbortSignal,
): Promise<void> {
  const row = await findUnexpiredExport(context, { id });
  if (!row || row.mediaKey) return;

  const mediaKey = createMediaKey(getExportLocation(row), 'zip');
  const byteCount = await runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'export.zip');
    await writeExportArchive(context, { userId: row.userId, outputPath, signal });
    await context.storage.putFile(mediaKey, outputPath);
    return (await stat(outputPath)).size;
  });
  const expiresAt = addMs(context.clock.now(), EXPORT_LIFETIME_MS);
  const isAttached = await attachArchive(context, { id, mediaKey, byteCount, expiresAt });
  if (!isAttached) await enqueueJob(context, 'deleteFiles', { keyPrefix: mediaKey });
}

export async function requireOwnExport(
  context: Context,
  { viewerId, resourceId }: { viewerId: ViewerId; resourceId: string },
): Promise<void> {
  const row = await findUnexpiredExport(context, { id: resourceId });
  if (!row || row.userId !== viewerId) throw new ApiError('not_found', `exportId=${resourceId} not found`);
}

export function deleteExpiredExports(context: Context): Promise<void> {
  return runTransaction(context, async (transaction) =>
    enqueueArchiveDeletions(transaction, await deleteExpiredExportRows(transaction)),
  );
}
