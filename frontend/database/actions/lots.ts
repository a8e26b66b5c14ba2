import type { Lot, LotFields } from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import { applyEdits, type Edit } from '../edits';
import { claimNumbers } from '../numbers';
import { readRecords } from '../records';
import type { Tx } from '../tx';
import { queueDrafts } from './drafts';
import { assertRoomFor, insertPhotos, type NewPhoto } from './photoFiles';

export interface NewLot {
  /** The first is the cover. A lot with photos gets a draft. */
  photos: NewPhoto[];
  fields: Partial<LotFields> & Pick<LotFields, 'currency'>;
  /** The number that was shown, and may already be on a sticker. */
  lotNumber?: number;
}

export async function createLots(
  tx: Tx,
  inventoryId: string,
  lots: NewLot[],
): Promise<Pick<Lot, 'id' | 'lotNumber'>[]> {
  const numbers = await claimNumbers(
    tx,
    inventoryId,
    lots.map(({ lotNumber }) => lotNumber),
  );
  const made = lots.map((lot, index) => ({
    ...lot,
    id: newId(),
    shown: lot.lotNumber,
    lotNumber: numbers[index] ?? 1,
  }));
  const edits = made.map(({ id, lotNumber, shown, photos, fields }): Edit => {
    assertRoomFor(photos.length);
    return {
      kind: 'lot',
      recordId: id,
      creates: true,
      lotNumber,
      fields: {
        ...fields,
        inventoryId,
        photoOrder: photos.map((photo) => photo.id),
        ...(photos.length > 0 && { aiState: 'pending' }),
        ...(shown !== undefined && shown !== lotNumber && { relabelFrom: shown }),
      },
    };
  });
  await insertPhotos(tx, made, edits);
  await queueDrafts(
    tx,
    made.filter(({ photos }) => photos.length > 0).map(({ id }) => ({ lotId: id, replaces: {} })),
  );
  return made.map(({ id, lotNumber }) => ({ id, lotNumber }));
}

/**
 * A person's edit. Give only the fields that they touched: an untouched empty title would
 * count as cleared on purpose, and keep the draft out.
 */
export function editLots(
  tx: Tx,
  ids: string[],
  fields: Partial<Omit<LotFields, 'inventoryId'>>,
): Promise<void> {
  return applyEdits(
    tx,
    ids.map((recordId) => ({ kind: 'lot', recordId, fields })),
  );
}

export const deleteLots = (tx: Tx, ids: string[]) => editLots(tx, ids, { deletedAt: tx.now() });

export const restoreLots = (tx: Tx, ids: string[]) =>
  editLots(tx, ids, { deletedAt: null, mergedInto: null });

/**
 * Moves lots, in their order, to the end of another inventory. With `keepNumbers` they keep
 * those that are free there. Returns their new numbers.
 */
export async function moveLots(
  tx: Tx,
  ids: string[],
  inventoryId: string,
  { keepNumbers = false } = {},
): Promise<number[]> {
  const lots = (await readRecords(tx, 'lot', ids))
    .filter((lot) => lot.inventoryId !== inventoryId)
    .sort((a, b) => a.lotNumber - b.lotNumber);
  const numbers = await claimNumbers(
    tx,
    inventoryId,
    lots.map((lot) => (keepNumbers ? lot.lotNumber : undefined)),
  );
  await applyEdits(
    tx,
    lots.map((lot, index) => ({
      kind: 'lot',
      recordId: lot.id,
      lotNumber: numbers[index],
      fields: { inventoryId },
    })),
  );
  return numbers;
}

/** Undoes a move: each lot goes back to the inventory, number and sticker that it had. */
export function returnLots(tx: Tx, lotsAsTheyWere: Lot[]): Promise<void> {
  return applyEdits(
    tx,
    lotsAsTheyWere.map(({ id, lotNumber, inventoryId, relabelFrom }) => ({
      kind: 'lot',
      recordId: id,
      lotNumber,
      fields: { inventoryId, relabelFrom },
    })),
  );
}
