import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  Refusal,
  renumberAsPreviewed,
  type RecordSource,
  type RenumberRequest,
  type SyncedRecord,
} from '@art-inventory/core';
import type { Queries } from '../database';
import { advanceHead, headOf, storedPhotoIds, type Head } from '../models/commits.model';
import { childrenOf, putRecords, recordsById } from '../models/records.model';
import { photoKey } from '../storage/keys';
import type { Foundation } from './foundation';

const WRITE_BATCH = 500;

export type Rewrite = (source: RecordSource, tx: Queries, head: Head) => Promise<SyncedRecord[]>;

export function createRecordService({ database }: Foundation) {
  /** A photo's file and its record may arrive in either order. */
  async function withStoragePaths(
    tx: Queries,
    orgId: string,
    written: SyncedRecord[],
  ): Promise<SyncedRecord[]> {
    const waiting = written.filter(
      (record) => record.kind === 'photo' && !record.storagePath && !record.erased,
    );
    const stored = await storedPhotoIds.among(
      tx,
      orgId,
      waiting.map(({ id }) => id),
    );
    return written.map((record) =>
      stored.has(record.id) ? { ...record, storagePath: photoKey(orgId, record.id) } : record,
    );
  }

  /** The only way that records change. Stores what `rewrite` returns, for every device to pull. */
  function rewriteRecords(orgId: string, rewrite: Rewrite): Promise<SyncedRecord[]> {
    return database.inOrganisation(orgId, async (tx) => {
      const head = await headOf(tx, orgId, { lock: true });
      if (!head) throw new Refusal('unauthenticated', 'This organisation no longer exists.');
      const source: RecordSource = {
        records: (ids) => recordsById(tx, orgId, ids),
        photosOf: async (lotId) =>
          (await childrenOf(tx, orgId, [lotId])).filter((record) => record.kind === 'photo'),
      };
      const written = await withStoragePaths(tx, orgId, await rewrite(source, tx, head));
      for (let start = 0; start < written.length; start += WRITE_BATCH) {
        if (start > 0) await yieldToRequests();
        await putRecords(tx, orgId, head.counter + 1 + start, written.slice(start, start + WRITE_BATCH));
      }
      if (written.length > 0) await advanceHead(tx, orgId, head.counter + written.length);
      return written;
    });
  }

  return {
    rewriteRecords,

    /** Call once both sizes are stored. Refuses a photo that has been erased. */
    async notePhotoStored(orgId: string, photoId: string): Promise<void> {
      await rewriteRecords(orgId, async (source, tx) => {
        const [record] = await source.records([photoId]);
        if (record?.erased) throw new Refusal('erased', 'This photo has been erased.');
        await storedPhotoIds.add(tx, orgId, [photoId]);
        return record?.kind === 'photo' && !record.storagePath ? [record] : [];
      });
    },

    async renumber(
      orgId: string,
      inventoryId: string,
      preview: RenumberRequest,
    ): Promise<{ lastNumber: number }> {
      let lastNumber = 0;
      await rewriteRecords(orgId, async (source, tx) => {
        const [inventory] = await source.records([inventoryId]);
        if (inventory?.kind !== 'inventory' || inventory.deletedAt !== null)
          throw new Refusal('not_found', 'No such inventory.');
        const lots = (await childrenOf(tx, orgId, [inventoryId])).filter((record) => record.kind === 'lot');
        const liveLots = lots.filter(({ deletedAt }) => deletedAt === null);
        lastNumber = liveLots.length;
        return renumberAsPreviewed(inventory, liveLots, preview);
      });
      return { lastNumber };
    },
  };
}
export type RecordService = ReturnType<typeof createRecordService>;
