/* Where a merged lot or photo ends up: the rules that involve more than one record. */
import type { Lot } from '../records/lot';
import { withNumber, type NumberRuns } from '../records/numberRuns';
import type { Photo } from '../records/photo';
import { tombstoneOf } from '../records/record';
import type { Ledger } from './ledger';
import { grantNumber } from './numbering';

export interface Placing {
  ledger: Ledger;
  now: number;
  claimedNumbers: Record<string, NumberRuns>;
}

/** Follows merges, so that a photo sent to a lot merged away meanwhile still shows. */
async function homeOf(ledger: Ledger, lot: Lot): Promise<Lot> {
  const visited = new Set([lot.id]);
  let home = lot;
  while (home.deletedAt !== null && home.mergedInto && !visited.has(home.mergedInto)) {
    visited.add(home.mergedInto);
    home = (await ledger.get('lot', home.mergedInto)) ?? home;
  }
  return home;
}

/** Returns false if the lot's inventory is unknown. */
export async function placeLot(
  placing: Placing,
  before: Lot | undefined,
  merged: Lot,
  wanted: number,
): Promise<boolean> {
  const { ledger, now, claimedNumbers } = placing;
  const inventory = await ledger.get('inventory', merged.inventoryId);
  if (!inventory) return false;

  let lot = merged;
  const arrives = before?.inventoryId !== lot.inventoryId;
  const returnsAfterRenumber = lot.deletedAt === null && lot.numbering !== inventory.numbering;
  if (arrives || returnsAfterRenumber) {
    const asked = arrives ? wanted : lot.lotNumber;
    const { numbering, usedNumbers } = inventory;
    const left = arrives ? before?.leftPlace : null;
    const isItsOwn =
      left?.inventoryId === inventory.id && left.numbering === numbering && left.lotNumber === asked;
    const lotNumber = isItsOwn ? asked : grantNumber(usedNumbers, claimedNumbers[inventory.id] ?? [], asked);
    lot = { ...lot, lotNumber, numbering, formerNumber: before?.lotNumber ?? lot.formerNumber };
    if (arrives && before) {
      lot.leftPlace = {
        inventoryId: before.inventoryId,
        lotNumber: before.lotNumber,
        numbering: before.numbering,
      };
    }
    if (lotNumber !== asked) {
      // Stamped by nobody, so that only someone who has seen the notice can dismiss it.
      const at = Math.max(now, lot.updatedAt + 1);
      const stamps = { ...lot.stamps, relabelFrom: [at, ''] as [number, string] };
      lot = { ...lot, formerNumber: asked, relabelFrom: lot.relabelFrom ?? asked, stamps, updatedAt: at };
    }
    ledger.put({ ...inventory, usedNumbers: withNumber(usedNumbers, lotNumber) });
  }
  ledger.put(lot);

  if (lot.deletedAt !== null && lot.mergedInto && before?.mergedInto !== lot.mergedInto) {
    const home = await homeOf(ledger, lot);
    if (home.deletedAt !== null) {
      // The other lot was deleted meanwhile: merging into it would hide this one's photos too.
      ledger.put({ ...lot, deletedAt: null, mergedInto: null });
      return placeLot(placing, lot, { ...lot, deletedAt: null, mergedInto: null }, lot.lotNumber);
    }
    for (const photo of await ledger.photosOf(lot.id)) ledger.put({ ...photo, lotId: home.id });
  }
  return true;
}

/** Returns false if the photo's lot is unknown. */
export async function placePhoto(
  { ledger, now }: Placing,
  before: Photo | undefined,
  merged: Photo,
): Promise<boolean> {
  if (before?.lotId === merged.lotId) {
    ledger.put(merged);
    return true;
  }
  const asked = await ledger.get('lot', merged.lotId);
  if (!asked) return false;
  const home = await homeOf(ledger, asked);
  // Moving a photo is not deleting it, so it stays put if its new lot was deleted meanwhile.
  const photo = { ...merged, lotId: before && home.deletedAt !== null ? before.lotId : home.id };
  ledger.put(!before && home.erased ? tombstoneOf(photo, now) : photo);
  return true;
}
