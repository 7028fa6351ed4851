import type { UploadSource } from '@short-video/client/tus';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** A `path` is relative to the document directory. Store paths: on iOS a file's URI changes with each app update. */
export interface FileSystem {
  getUri: (path: string) => string;
  /** Moves a recorded or picked file out of the cache directory, which the system may empty. */
  importFile: (sourceUri: string, path: string) => Promise<void>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Deletes a file or a directory, if it exists. */
  deletePath: (path: string) => void;
  /** Returns the URI of a new file in the cache directory, as does `downloadCacheFile`. */
  writeCacheFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
  downloadCacheFile: (fileName: string, url: string) => Promise<string>;
  openUploadSource: (uri: string) => UploadSource;
}

function prepareDocumentFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileSystem: FileSystem = {
  getUri: (path) => new File(Paths.document, path).uri,
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareDocumentFile(path)),
  writeFile: async (path, bytes) => prepareDocumentFile(path).write(bytes),
  deletePath: (path) => {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  writeCacheFile: async (fileName, bytes) => {
    const file = new File(Paths.cache, fileName);
    await file.write(bytes);
    return file.uri;
  },
  downloadCacheFile: async (fileName, url) => {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
    return file.uri;
  },
  openUploadSource: (uri) => {
    const file = new File(uri);
    return {
      byteCount: file.size,
      // File.slice() would load the whole file into memory.
      readChunk: async (offset, byteCount) => {
        const handle = file.open(FileMode.ReadOnly);
        handle.offset = offset;
        return handle.readBytes(byteCount).finally(() => handle.close());
      },
    };
  },
};
