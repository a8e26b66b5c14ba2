import type { PhotoSize } from '@art-inventory/core';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { Pool } from '@/api/pool';
import { setUploadState } from '@/database/actions/photoFiles';
import { photosToKeep } from '@/database/queries/transfers';
import { readRecord } from '@/database/records';
import type { LocalStore } from '@/database/store';
import type { PhotoFiles } from '@/platform/photoShelf.types';

const AT_ONCE = 4;
const TIMEOUT_MS = 120_000;
const KEEP_BATCH = 20;

interface DownloadParts {
  store: LocalStore;
  api: Api;
  shelf: PhotoFiles;
  onError(error: unknown): void;
}

/** Fetches other devices' photos onto the shelf: as screens need them, and whole for kept inventories. */
export class PhotoDownloads {
  readonly keeping: Pool<string[]>;
  private readonly underWay = new Map<string, Promise<boolean>>();
  private readonly waitingTurn: (() => void)[] = [];
  private readonly unavailable = new Set<string>();
  private active = 0;

  constructor(private readonly parts: DownloadParts) {
    this.keeping = new Pool({
      size: 1,
      pick: async () => {
        const ids = await parts.store.read((tx) => photosToKeep(tx, KEEP_BATCH, [...this.unavailable]));
        return ids.length > 0 ? [ids] : [];
      },
      keyOf: () => 'batch',
      run: (ids, signal) => this.keep(ids, signal),
      onError: parts.onError,
    });
  }

  /** Whether the file is on the shelf afterwards. */
  ensure(photoId: string, size: PhotoSize): Promise<boolean> {
    return this.obtain(photoId, size).catch((error: unknown) => {
      if (!(error instanceof CallFailure)) this.parts.onError(error);
      return false;
    });
  }

  /** As `ensure`, but a failed call throws. False means that the server has no file yet. */
  obtain(photoId: string, size: PhotoSize): Promise<boolean> {
    const key = `${photoId}:${size}`;
    const result =
      this.underWay.get(key) ?? this.download(photoId, size).finally(() => this.underWay.delete(key));
    this.underWay.set(key, result);
    return result;
  }

  private async download(id: string, size: PhotoSize): Promise<boolean> {
    const { store, api, shelf } = this.parts;
    if (await shelf.has(id, size)) return true;
    if (!(await store.read((tx) => readRecord(tx, 'photo', id)))?.storagePath) return false;
    const jpeg = await this.inTurn(() =>
      api.call('downloadPhoto', { id, query: { size }, timeoutMs: TIMEOUT_MS }),
    );
    await shelf.save(id, size, jpeg);
    return true;
  }

  /** The newest request goes first: after a fast scroll, it is the one on screen. */
  private async inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.active < AT_ONCE) this.active += 1;
    else await new Promise<void>((resolve) => this.waitingTurn.push(resolve));
    try {
      return await call();
    } finally {
      const next = this.waitingTurn.pop();
      if (next) next();
      else this.active -= 1;
    }
  }

  private async keep(ids: string[], signal: AbortSignal): Promise<void> {
    for (const id of ids) {
      if (signal.aborted) return;
      try {
        const held = await Promise.all([this.obtain(id, 'thumbnail'), this.obtain(id, 'full')]);
        if (held.every(Boolean))
          await this.parts.store.write((tx) => setUploadState(tx, id, 'done'), {
            quiet: id !== ids[ids.length - 1],
          });
        else this.unavailable.add(id);
        this.keeping.succeeded();
      } catch (error) {
        if (!(error instanceof CallFailure)) throw error;
        if (error.code !== 'not_found') return this.keeping.rest(error.retryAfterMs);
        this.unavailable.add(id);
      }
    }
  }
}
