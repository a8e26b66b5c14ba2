import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '../config/log';
import type { FileStore } from './fileStore';
import { unfinishedKey } from './keys';

function nullIfMissing(error: unknown): null {
  if (codeOf(error) === 'ENOENT') return null;
  throw error;
}

async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

const SYNC_EVERY_BYTES = 16 * 2 ** 20;

/** Syncs as it goes: one flush of gigabytes at the end would hold up the database's commits behind it. */
async function writeDurably(file: string, chunks: Uint8Array[] | AsyncIterable<Uint8Array>): Promise<void> {
  const handle = await open(file, 'w', 0o600);
  let unsynced = 0;
  let syncing: Promise<void> | undefined;
  try {
    for await (const chunk of chunks) {
      await handle.writeFile(chunk);
      unsynced += chunk.length;
      if (unsynced < SYNC_EVERY_BYTES) continue;
      unsynced = 0;
      await syncing;
      syncing = handle.datasync();
      // Its failure is thrown where it is next awaited.
      syncing.catch(() => undefined);
    }
    await syncing;
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskStore(root: string): FileStore {
  const pathOf = (key: string) => {
    if (key.split(/[\\/]/).includes('..')) throw new Error('A storage key may not leave its folder.');
    return path.join(root, key);
  };

  async function makeFolder(folder: string): Promise<void> {
    if (!(await mkdir(folder, { recursive: true, mode: 0o700 }))) return;
    // A new folder lasts only once the folders above it are synced.
    for (let made = folder; made.length >= root.length; made = path.dirname(made)) {
      await syncFolder(path.dirname(made));
    }
  }

  async function* keysUnder(folder: string): AsyncIterable<string> {
    const entries = await readdir(pathOf(folder), { withFileTypes: true }).catch(nullIfMissing);
    for (const entry of entries ?? []) {
      if (entry.isDirectory()) yield* keysUnder(`${folder}${entry.name}/`);
      else yield folder + entry.name;
    }
  }

  return {
    async put(key, content) {
      const file = pathOf(key);
      const unfinished = pathOf(unfinishedKey(key));
      // A stream that fails before it is read would otherwise end the process. Reading it throws too.
      if ('on' in content) content.on('error', () => undefined);
      await makeFolder(path.dirname(file));
      try {
        await writeDurably(unfinished, content instanceof Uint8Array ? [content] : content);
        await rename(unfinished, file);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncFolder(path.dirname(file));
    },
    read: (key) => readFile(pathOf(key)).catch(nullIfMissing),
    async stream(key) {
      const handle = await open(pathOf(key)).catch(nullIfMissing);
      return handle && { size: (await handle.stat()).size, body: handle.createReadStream() };
    },
    remove: (key) => rm(pathOf(key), { force: true }),
    async *list(prefix) {
      for await (const key of keysUnder(prefix.slice(0, prefix.lastIndexOf('/') + 1))) {
        if (key.startsWith(prefix)) yield key;
      }
    },
  };
}
