import type { Fetch } from '@short-video/client/http';
import type { FileSystem } from '../../src/dependencies/file-system';

type Bytes = Uint8Array<ArrayBuffer>;

export interface FakeFileSystem extends FileSystem {
  /** Returns the URI, as a camera or a picker does. */
  addCacheFile: (bytes: Uint8Array) => string;
  readFile: (uri: string) => Bytes;
  listPaths: () => string[];
}

/** Keeps files in memory. */
export function createFakeFileSystem({
  fetch,
  createUri,
}: {
  fetch: Fetch;
  createUri: (bytes: Bytes) => string;
}): FakeFileSystem {
  const bytesByUri = new Map<string, Bytes>();
  const urisByPath = new Map<string, string>();

  function addCacheFile(content: Uint8Array): string {
    const bytes = new Uint8Array(content);
    const uri = createUri(bytes);
    bytesByUri.set(uri, bytes);
    return uri;
  }

  // expo-file-system reports a size of 0 for a missing file.
  const readFile = (uri: string): Bytes => bytesByUri.get(uri) ?? new Uint8Array();

  return {
    addCacheFile,
    readFile,
    listPaths: () => [...urisByPath.keys()],
    getUri: (path) => urisByPath.get(path) ?? `file:///documents/${path}`,
    importFile: (sourceUri, path) => {
      // File.move does not overwrite.
      if (urisByPath.has(path)) return Promise.reject(new Error(`path=${path} already exists`));
      return Promise.resolve(void urisByPath.set(path, sourceUri));
    },
    writeFile: (path, bytes) => Promise.resolve(void urisByPath.set(path, addCacheFile(bytes))),
    deletePath: (deletedPath) => {
      for (const path of urisByPath.keys()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) urisByPath.delete(path);
      }
    },
    writeCacheFile: (_fileName, bytes) => Promise.resolve(addCacheFile(bytes)),
    downloadCacheFile: async (_fileName, url) => {
      const response = await fetch(url, {});
      if (!response.ok) throw new Error(`download failed with status=${response.status}`);
      return addCacheFile(new Uint8Array(await response.arrayBuffer()));
    },
    openUploadSource: (uri) => ({
      byteCount: readFile(uri).length,
      readChunk: (offset, byteCount) => Promise.resolve(readFile(uri).slice(offset, offset + byteCount)),
    }),
  };
}
