import type { RecordKind } from '@art-inventory/core';
import { BODY } from '../records';
import type { Tx } from '../tx';

/** What has yet to reach the server. */
export interface Pending {
  /** Inventories and lots with unsent changes. */
  records: number;
  /** Photos whose record or file is unsent. */
  photos: number;
  /** Of both, those that the server turned down. */
  stuck: number;
}

export const NOTHING_PENDING: Pending = { records: 0, photos: 0, stuck: 0 };

/** The files to upload. That of a deleted photo or lot waits, in case the deletion is undone. */
export const UNSENT_FILES = `
  photo_files CROSS JOIN records ON records.id = photo_id CROSS JOIN lot_index ON lot_index.id = parent_id
  WHERE upload_state IN ('reducing', 'queued', 'uploading', 'failed') AND ${BODY} ->> 'deletedAt' IS NULL`;

/** Each pending record once, with the reason it is stuck and the lot that it is or belongs to. */
const PENDING_ITEMS = `
  SELECT item.id, item.kind, reason, lot.id AS lot_id, coalesce(lot.parent_id, item.id) AS inventory_id
  FROM (
    SELECT id, max(reason) AS reason FROM (
      SELECT record_id AS id, refusal AS reason FROM changes
      UNION ALL SELECT photo_id, failure FROM ${UNSENT_FILES}
    ) GROUP BY id
  ) AS pending
  CROSS JOIN records AS item ON item.id = pending.id
  LEFT JOIN records AS lot ON lot.id = CASE item.kind WHEN 'lot' THEN item.id WHEN 'photo' THEN item.parent_id END`;

export async function pendingByInventory(tx: Tx): Promise<Map<string, Pending>> {
  const rows = await tx.all<Pending & { inventoryId: string }>(
    `SELECT inventory_id AS inventoryId, sum(kind <> 'photo') AS records, sum(kind = 'photo') AS photos, count(reason) AS stuck
     FROM (${PENDING_ITEMS}) GROUP BY inventory_id`,
  );
  return new Map(rows.map(({ inventoryId, ...pending }) => [inventoryId, pending]));
}

export async function pendingInAll(tx: Tx): Promise<Pending> {
  return [...(await pendingByInventory(tx)).values()].reduce(
    (sum, { records, photos, stuck }) => ({
      records: sum.records + records,
      photos: sum.photos + photos,
      stuck: sum.stuck + stuck,
    }),
    NOTHING_PENDING,
  );
}

export interface StuckItem {
  id: string;
  kind: RecordKind;
  /** A `RefusalReason`, an `ErrorCode` of the upload, or `file_missing`. */
  reason: string;
  inventoryName: string | null;
  lotId: string | null;
  lotNumber: number | null;
}

export function stuckItems(tx: Tx, limit = 50): Promise<StuckItem[]> {
  return tx.all(
    `SELECT id, kind, reason, lot_id AS lotId,
       (SELECT ${BODY} ->> 'name' FROM records WHERE records.id = inventory_id) AS inventoryName,
       (SELECT ${BODY} ->> 'lotNumber' FROM records WHERE records.id = lot_id) AS lotNumber
     FROM (${PENDING_ITEMS}) WHERE reason IS NOT NULL LIMIT ?`,
    limit,
  );
}
