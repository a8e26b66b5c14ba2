import { numbersOf, planRenumbering, type Lot } from '@art-inventory/core';
import { nextLotNumber } from '../numbers';
import { readRecord, readRecords } from '../records';
import type { Tx } from '../tx';

/** What Renumber would do, with the first `limit` lots that change number. */
export async function previewRenumbering(tx: Tx, inventoryId: string, limit: number) {
  const inventory = await readRecord(tx, 'inventory', inventoryId);
  const lots = await tx.all<Pick<Lot, 'id' | 'lotNumber'>>(
    'SELECT id, lot_number AS lotNumber FROM lot_index WHERE inventory_id = ?',
    inventoryId,
  );
  const changed = planRenumbering(lots).filter(({ from, to }) => from !== to);
  const shown = changed.slice(0, limit);
  const titles = new Map(
    (
      await readRecords(
        tx,
        'lot',
        shown.map(({ id }) => id),
      )
    ).map(({ id, title }) => [id, title]),
  );
  const nextNumber = lots.length + 1;
  return {
    request: { numbering: inventory?.numbering ?? 0, liveNumbers: numbersOf(lots) },
    count: changed.length,
    lines: shown.map((line) => ({ ...line, title: titles.get(line.id) })),
    nextNumber,
    /** Even with no lot to change, deleting the last ones left numbers to give out again. */
    freesNumbers: (await nextLotNumber(tx, inventoryId)) !== nextNumber,
  };
}
