/* What can be done to several lots at once. Each action returns the way to undo it. */
import { LIMITS, type Lot, type LotFields } from '@art-inventory/core';
import { applyEdits, type Edit } from '../edits';
import { readRecords } from '../records';
import type { Tx } from '../tx';
import { personsFields } from './drafts';
import { createInventory } from './inventories';
import { deleteLots, editLots, moveLots, restoreLots, returnLots } from './lots';
import { mergeLots, unmergeLots } from './photos';
import type { StrandedLots } from '../queries/inventories';

export type Undo = (tx: Tx) => Promise<void>;

export async function setOnLots<Field extends 'room' | 'category' | 'outcome' | 'relabelFrom'>(
  tx: Tx,
  ids: string[],
  field: Field,
  value: LotFields[Field],
): Promise<Undo> {
  const reverts = (await readRecords(tx, 'lot', ids)).map((lot): Edit => {
    // A category that nobody had chosen goes back to being the draft's.
    const wasDrafts = field === 'category' && !personsFields(lot).includes('category');
    return {
      kind: 'lot',
      recordId: lot.id,
      fields: { [field]: lot[field] },
      ...(wasDrafts && { source: 'redraft' }),
    };
  });
  await editLots(tx, ids, { [field]: value });
  return (later) => applyEdits(later, reverts);
}

export async function discardLots(tx: Tx, ids: string[]): Promise<Undo> {
  await deleteLots(tx, ids);
  return (later) => restoreLots(later, ids);
}

/** Throws `TooManyPhotos`. */
export async function combineLots(tx: Tx, ids: string[]): Promise<Undo> {
  const merger = await mergeLots(tx, ids);
  return (later) => unmergeLots(later, merger);
}

/** Each moved lot asks to be relabelled, unless its number is again the one on its sticker. */
async function flagStickers(tx: Tx, before: Lot[]): Promise<void> {
  const stickers = new Map(before.map((lot) => [lot.id, lot.relabelFrom ?? lot.lotNumber]));
  const edits = (await readRecords(tx, 'lot', [...stickers.keys()])).map(({ id, lotNumber }): Edit => {
    const sticker = stickers.get(id);
    return { kind: 'lot', recordId: id, fields: { relabelFrom: sticker === lotNumber ? null : sticker } };
  });
  await applyEdits(tx, edits);
}

export async function transferLots(tx: Tx, ids: string[], inventoryId: string): Promise<Undo> {
  const before = await readRecords(tx, 'lot', ids);
  await moveLots(tx, ids, inventoryId);
  await flagStickers(tx, before);
  return (later) => returnLots(later, before);
}

/** Gives the lots a new inventory with the deleted one's details. They keep their numbers. */
export async function rehouseLots(
  tx: Tx,
  { inventory, lotIds }: StrandedLots,
  fresh: { name: string; today: string },
): Promise<string> {
  const { type, clientName, saleRef, location, notes } = inventory;
  const name = fresh.name.slice(0, LIMITS.inventoryNameLength);
  const date = inventory.erased ? fresh.today : inventory.date;
  const id = await createInventory(tx, { name, type, clientName, saleRef, location, date, notes });
  await moveLots(tx, lotIds, id, { keepNumbers: true });
  return id;
}
