import type { Readable } from 'node:stream';

/** Where photos and export files are kept. Keys are paths that start with the organisation's id. */
export interface FileStore {
  /** Resolves once the whole file would survive a power cut. No reader ever sees a part of it. */
  put(key: string, content: Uint8Array | Readable): Promise<void>;
  /** Null when there is no such file. */
  read(key: string): Promise<Buffer | null>;
  stream(key: string): Promise<{ body: Readable; size: number } | null>;
  /** Removing a missing file is no error. */
  remove(key: string): Promise<void>;
  list(prefix: string): AsyncIterable<string>;
}
