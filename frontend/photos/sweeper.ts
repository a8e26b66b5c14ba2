import { PHOTO_SIZES } from '@art-inventory/core';
import { Pool } from '@/api/pool';
import { discardedPhotos, forgetDiscarded } from '@/database/actions/reductions';
import type { IntakeParts } from './parts';

/** Removes the files of discarded and erased photos, once nothing is `busy` writing them. */
export function createSweeper({ store, shelf, onNotice }: IntakeParts, busy: () => string[]): Pool<string[]> {
  return new Pool({
    size: 1,
    async pick() {
      const ids = await store.read((tx) => discardedPhotos(tx, busy()));
      return ids.length > 0 ? [ids] : [];
    },
    keyOf: () => 'batch',
    async run(ids, signal) {
      for (const id of ids) {
        if (signal.aborted) return;
        await Promise.all([...PHOTO_SIZES, 'original' as const].map((copy) => shelf.remove(id, copy)));
      }
      await store.write((tx) => forgetDiscarded(tx, ids), { quiet: true });
    },
    onError: (error) => onNotice({ kind: 'device_error', error }),
  });
}
