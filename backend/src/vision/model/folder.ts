import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { bytesIn, CHECKPOINT_URL, type ByteRange, type ModelFile } from './checkpoint';
import { download, type DownloadProgress } from './download';

export interface ModelSource {
  /** By default MODEL_DIR, or else the user's cache folder. */
  folder?: string;
  /** Where the published files are. */
  url?: string;
  onProgress?: DownloadProgress;
}

/** A checked file, and the bytes of the published file that it holds. */
export interface HeldFile {
  path: string;
  /** Undefined for the published file itself. */
  ranges?: ByteRange[];
}

function userCacheFolder(): string {
  const { LOCALAPPDATA, XDG_CACHE_HOME } = process.env;
  if (process.platform === 'win32') return LOCALAPPDATA || path.join(os.homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return path.join(os.homedir(), 'Library', 'Caches');
  return XDG_CACHE_HOME || path.join(os.homedir(), '.cache');
}

export const defaultModelFolder = () =>
  path.resolve(process.env.MODEL_DIR || path.join(userCacheFolder(), 'art-inventory', 'model'));

async function matches(file: string, ranges: ByteRange[], sha256: string): Promise<boolean> {
  const hash = createHash('sha256');
  try {
    for (const { start, end } of ranges) {
      const chunks = createReadStream(file, { start, end: end - 1, highWaterMark: 1 << 20 });
      for await (const chunk of chunks) hash.update(chunk as Buffer);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
  return hash.digest('hex') === sha256;
}

/** Finds `wanted` by its checksum, alone or inside the published file, and otherwise downloads it. */
export async function obtain(wanted: ModelFile, source: ModelSource = {}): Promise<HeldFile> {
  const { folder = defaultModelFolder(), url = CHECKPOINT_URL, onProgress } = source;
  const own = { path: path.join(folder, wanted.name), ranges: wanted.ranges };
  if (await matches(own.path, [{ start: 0, end: bytesIn(wanted.ranges) }], wanted.sha256)) return own;

  const published = path.join(folder, wanted.source);
  if (published !== own.path && (await matches(published, wanted.ranges, wanted.sha256))) {
    return { path: published };
  }
  await download(wanted, `${url}/${wanted.source}`, own.path, onProgress);
  return own;
}
