import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Archiver } from 'archiver';
import type { Context } from '../../context';
import { runTransaction } from '../../infra/database/database';
import { createExportQueries, type ExportedRow, iterateRows } from './export-queries.repository';

/** Waits until the entry is written, so that one source is open at a time. */
async function appendEntry(
  archive: Archiver,
  source: Readable,
  entry: { name: string; store?: boolean },
): Promise<void> {
  source.on('error', (error) => archive.destroy(error));
  archive.append(source, entry);
  await once(archive, 'entry').finally(() => source.destroy());
}

/** Yields a JSON array with one row per line, and adds the files that the rows refer to to `mediaKeys`. */
async function* formatRows(rows: AsyncIterable<ExportedRow>, mediaKeys: Set<string>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const row of rows) {
    // The file of a duet or stitch contains its source, which another user can withdraw.
    const isFileWithheld = row.removedAt || row.isSourceUnavailable;
    for (const [column, value] of Object.entries(row)) {
      if (column.endsWith('Key') && typeof value === 'string' && !isFileWithheld) mediaKeys.add(value);
    }
    yield `${separator}\n${JSON.stringify(row)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function appendUserData(context: Context, archive: Archiver, userId: string): Promise<void> {
  const mediaKeys = new Set<string>();
  for (const [name, query] of Object.entries(createExportQueries(context, userId))) {
    await runTransaction(context, (transaction) => {
      const json = Readable.from(formatRows(iterateRows(transaction, query), mediaKeys));
      return appendEntry(archive, json, { name: `${name}.json` });
    });
  }
  for (const key of mediaKeys) {
    // Media is already compressed.
    await appendEntry(archive, await context.storage.openReadStream(key), { name: `media/${key}`, store: true });
  }
  await archive.finalize();
}

/** Writes a zip with one JSON file for each kind of row, and the user's files under `media/KEY`. */
export async function writeExportArchive(
  context: Context,
  { userId, outputPath, signal }: { userId: string; outputPath: string; signal?: AbortSignal },
): Promise<void> {
  // Imported on demand, because most processes never build an export.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  await Promise.all([
    pipeline(archive, createWriteStream(outputPath), { signal }),
    appendUserData(context, archive, userId),
  ]).finally(() => archive.destroy());
}
