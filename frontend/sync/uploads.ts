import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { Pool } from '@/api/pool';
import { setUploadState, type UploadState } from '@/database/actions/photoFiles';
import { photosToUpload } from '@/database/queries/transfers';
import type { LocalStore } from '@/database/store';
import type { PhotoFiles } from '@/platform/photoShelf.types';

/** Enough for a large photo on one bar of signal. */
const TIMEOUT_MS = 180_000;

interface UploadParts {
  store: LocalStore;
  api: Api;
  shelf: PhotoFiles;
  onError(error: unknown): void;
}

export function createUploads({ store, api, shelf, onError }: UploadParts): Pool<string> {
  async function upload(id: string, signal: AbortSignal): Promise<void> {
    const mark = (state: UploadState, failure?: string) =>
      store.write((tx) => setUploadState(tx, id, state, failure), { quiet: state === 'uploading' });
    if (!(await shelf.has(id, 'full'))) return mark('failed', 'file_missing');
    await mark('uploading');
    try {
      await api.call('uploadPhoto', {
        id,
        pictures: [await shelf.filePart(id, 'full')],
        signal,
        timeoutMs: TIMEOUT_MS,
      });
    } catch (error) {
      if (!(error instanceof CallFailure)) throw error;
      if (error.code === 'cancelled') return mark('queued');
      if (error.code === 'erased') return mark('done');
      if (!error.isPassing) return mark('failed', error.code);
      pool.rest(error.retryAfterMs);
      return mark('failed');
    }
    pool.succeeded();
    await mark('done');
  }

  const pool = new Pool<string>({
    size: 3,
    pick: (count, busy) => store.read((tx) => photosToUpload(tx, count, busy)),
    keyOf: (id) => id,
    run: upload,
    onError,
  });
  return pool;
}
