import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { bytesIn, type ByteRange, type ModelFile } from './checkpoint';

export type DownloadProgress = (doneBytes: number, totalBytes: number) => void;

const STALL_MS = 60_000;
const PARTIAL = '.partial';

async function* request(url: string, { start, end }: ByteRange): AsyncGenerator<Uint8Array> {
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error('the connection stalled')), STALL_MS);
  try {
    const headers = { Range: `bytes=${start}-${end - 1}` };
    const response = await fetch(url, { headers, signal: stall.signal });
    if (!response.ok || !response.body) throw new Error(`the answer was HTTP ${response.status}`);
    // A cache may ignore the range and send the whole file.
    let position = response.status === 206 ? start : 0;
    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      timer.refresh();
      yield chunk.subarray(Math.max(0, start - position), end - position);
      position += chunk.length;
      if (position >= end) return;
    }
    throw new Error('the connection closed early');
  } finally {
    clearTimeout(timer);
  }
}

/** Picks up where a broken connection stopped, for as long as each try brings something. */
async function* resumed(url: string, { start, end }: ByteRange): AsyncGenerator<Uint8Array> {
  for (let position = start; position < end;) {
    const before = position;
    try {
      for await (const chunk of request(url, { start: position, end })) {
        position += chunk.length;
        yield chunk;
      }
    } catch (error) {
      if (position === before) throw error;
    }
  }
}

/** A partial file that has stopped growing was left by a killed process. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of (await fs.readdir(folder)).filter((entry) => entry.endsWith(PARTIAL))) {
    const file = path.join(folder, name);
    const stats = await fs.stat(file).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > 2 * STALL_MS) await fs.rm(file, { force: true });
  }
}

function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause ? causeOf(error.cause) : '') || error.message;
}

/** `target` appears only once it is whole and checked, so several processes may download at once. */
export async function download(file: ModelFile, url: string, target: string, onProgress?: DownloadProgress) {
  const folder = path.dirname(target);
  const partial = `${target}.${randomUUID()}${PARTIAL}`;

  async function* checked() {
    const hash = createHash('sha256');
    let done = 0;
    for (const range of file.ranges) {
      for await (const chunk of resumed(url, range)) {
        hash.update(chunk);
        done += chunk.length;
        onProgress?.(done, bytesIn(file.ranges));
        yield chunk;
      }
    }
    if (hash.digest('hex') !== file.sha256) throw new Error('its checksum is wrong');
  }

  try {
    await fs.mkdir(folder, { recursive: true });
    await removeAbandoned(folder);
    await pipeline(checked, createWriteStream(partial));
    await fs.rename(partial, target);
  } catch (error) {
    await fs.rm(partial, { force: true }).catch(() => {});
    throw new Error(
      `The model could not be downloaded (${causeOf(error)}).\nWithout internet, copy ${url} into ${folder}.`,
    );
  }
}
