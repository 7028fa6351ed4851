import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';

/**
 * Keys are relative paths with `/` as separator. The content of a key never changes.
 * A `keyPrefix` is a whole key, or a directory without its trailing separator.
 */
export interface Storage {
  /** The id of an upload in this store is its key. */
  uploadStore: DataStore;
  putFile: (key: string, localPath: string) => Promise<void>;
  /** Returns a path from which the file can be read, after copying it into `workDirectory` if it is remote. */
  getLocalPath: (key: string, workDirectory: string) => Promise<string>;
  openReadStream: (key: string) => Promise<Readable>;
  copyFile: (sourceKey: string, targetKey: string) => Promise<void>;
  listKeys: (directoryPrefix: string) => Promise<string[]>;
  deleteFiles: (keyPrefix: string) => Promise<void>;
  /** Responds with the file or the requested range of it. Throws `not_found` for an absent key. */
  sendFile: (key: string, request: FastifyRequest, reply: FastifyReply) => Promise<void>;
}
