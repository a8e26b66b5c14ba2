import type { Inventory } from '@art-inventory/core';
import { BODY, groupBy, readRecord, selectRecords } from '../records';
import { readSetting } from '../settings';
import type { Tx } from '../tx';
import { NOTHING_PENDING, pendingByInventory, type Pending } from './pending';
import { TALLY, type TallyRow } from './totals';

export function liveInventories(tx: Tx): Promise<Inventory[]> {
  return selectRecords<Inventory>(tx, `parent_id IS NULL AND ${BODY} ->> 'deletedAt' IS NULL`);
}

/** Null for an inventory that is deleted or unknown. */
export async function readInventory(tx: Tx, id: string): Promise<Inventory | null> {
  const inventory = await readRecord(tx, 'inventory', id);
  return inventory?.deletedAt === null ? inventory : null;
}

export interface InventorySummary {
  inventory: Inventory;
  tallies: TallyRow[];
  /** Of the inventory or any of its lots. */
  updatedAt: number;
  pending: Pending;
  /** The photo of its first lot that has one. */
  coverId: string | null;
}

/** The latest worked on first. */
export async function summariseInventories(tx: Tx): Promise<InventorySummary[]> {
  const rows = await tx.all<TallyRow & Pick<InventorySummary, 'updatedAt' | 'coverId'> & { id: string }>(
    `SELECT inventory_id AS id, max(updated_at) AS updatedAt, ${TALLY},
       (SELECT cover_id FROM lot_index WHERE inventory_id = lots.inventory_id AND cover_id IS NOT NULL
        ORDER BY lot_number LIMIT 1) AS coverId
     FROM lot_index AS lots GROUP BY inventory_id, currency`,
  );
  const talliesOf = groupBy(rows, ({ id }) => id);
  const pending = await pendingByInventory(tx);
  return (await liveInventories(tx))
    .map((inventory) => {
      const tallies = talliesOf.get(inventory.id) ?? [];
      const updatedAt = Math.max(inventory.updatedAt, ...tallies.map((tally) => tally.updatedAt));
      const coverId = tallies[0]?.coverId ?? null;
      return {
        inventory,
        tallies,
        updatedAt,
        coverId,
        pending: pending.get(inventory.id) ?? NOTHING_PENDING,
      };
    })
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

/** Live lots whose inventory was deleted on another device. */
export interface StrandedLots {
  inventory: Inventory;
  lotIds: string[];
}

/** This user's own, or with `everyones` those of the whole organisation. */
export async function strandedLots(tx: Tx, { everyones }: { everyones: boolean }): Promise<StrandedLots[]> {
  const deleted = await selectRecords<Inventory>(
    tx,
    `parent_id IS NULL AND ${BODY} ->> 'deletedAt' IS NOT NULL
     AND EXISTS (SELECT 1 FROM lot_index WHERE inventory_id = records.id)`,
  );
  const stranded: StrandedLots[] = [];
  for (const inventory of deleted) {
    const lots = await tx.all<{ id: string }>(
      `SELECT id FROM lot_index JOIN records USING (id)
       WHERE inventory_id = ? AND (? OR ${BODY} ->> 'ownerId' = ?) ORDER BY lot_number`,
      inventory.id,
      Number(everyones),
      tx.userId,
    );
    if (lots.length > 0) stranded.push({ inventory, lotIds: lots.map(({ id }) => id) });
  }
  return stranded;
}

/** How many of an inventory's photos this device lacks; undefined unless they are kept for offline use. */
export async function photosLeftToKeep(tx: Tx, inventoryId: string): Promise<number | undefined> {
  if (!(await readSetting(tx, 'keptInventories'))?.includes(inventoryId)) return undefined;
  const [row] = await tx.all<{ missing: number }>(
    `SELECT count(*) AS missing FROM lot_index CROSS JOIN records ON parent_id = lot_index.id
     LEFT JOIN photo_files ON photo_id = records.id
     WHERE inventory_id = ? AND photo_id IS NULL AND ${BODY} ->> 'deletedAt' IS NULL`,
    inventoryId,
  );
  return row?.missing;
}
