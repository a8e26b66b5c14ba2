import { firstFreeNumber, joinRuns, LIMITS, type Estimate, type Inventory } from '@art-inventory/core';
import type { NewPhoto } from '../actions/photoFiles';
import { claimedNumbers, nextLotNumber } from '../numbers';
import { BODY } from '../records';
import { readSetting } from '../settings';
import { EACH, type Tx } from '../tx';
import { readInventory } from './inventories';
import { readLot } from './lots';

/**
 * Where photos wait before they join a lot. A `burst` is the camera's, for an inventory's next lot or
 * for an existing lot; an `import` is an inventory's gallery selection; a `lot` takes picked files as they come.
 */
export interface Tray {
  kind: 'burst' | 'import' | 'lot';
  ownerId: string;
}

declare module '../settings' {
  interface Settings {
    /** Where the open picker's files go, should the system kill the app behind it. */
    picking: Tray;
    /** The number shown at an inventory's first shot, which may already be on a sticker. */
    [key: `burstNumber:${string}`]: number;
    /** The lot that the camera made last. */
    [key: `lastShotLot:${string}`]: string;
    [key: `burstEstimate:${string}`]: Omit<Estimate, 'reserve'>;
  }
}

export interface TrayPhoto extends NewPhoto {
  /** Null for a shot. */
  name: string | null;
  /** Neighbours in an import that share it make one lot. */
  lotKey: string | null;
  /** The number of a lot that had this very file when it was picked. */
  alreadyInLot: number | null;
}

export function photosIn(tx: Tx, { kind, ownerId }: Tray): Promise<TrayPhoto[]> {
  return tx.all(
    'SELECT id, name, fingerprint, lot_key AS lotKey, already_in_lot AS alreadyInLot, width, height FROM incoming_photos WHERE tray = ? AND owner_id = ? ORDER BY seq',
    kind,
    ownerId,
  );
}

export function splitIntoLots(photos: TrayPhoto[]): TrayPhoto[][] {
  const lots: TrayPhoto[][] = [];
  for (const [index, photo] of photos.entries()) {
    if (photo.lotKey === photos[index - 1]?.lotKey) lots.at(-1)?.push(photo);
    else lots.push([photo]);
  }
  return lots;
}

/** How many more photos a tray can take. */
export async function roomIn(tx: Tx, { kind, ownerId }: Tray): Promise<number> {
  if (kind === 'import') return Infinity;
  const [row] = await tx.all<{ held: number }>(
    `SELECT coalesce((SELECT photo_count FROM lot_index WHERE id = ?), 0) + count(*) AS held
     FROM incoming_photos WHERE owner_id = ? AND tray IN ('burst', 'lot')`,
    ownerId,
    ownerId,
  );
  return Math.max(0, LIMITS.photosPerLot - (row?.held ?? 0));
}

/** Shots and picked files that are in no lot yet, and so exist nowhere else. */
export async function countLoosePhotos(tx: Tx): Promise<number> {
  const [row] = await tx.all<{ count: number }>(
    'SELECT count(*) AS count FROM incoming_photos WHERE tray IS NOT NULL',
  );
  return row?.count ?? 0;
}

interface UnfinishedTray extends Tray {
  count: number;
}

/** The bursts and the import that were left open in an inventory. */
export function unfinishedTrays(tx: Tx, inventoryId: string): Promise<UnfinishedTray[]> {
  return tx.all(
    `SELECT tray AS kind, owner_id AS ownerId, count(*) AS count
     FROM incoming_photos LEFT JOIN lot_index ON lot_index.id = owner_id
     WHERE tray IN ('burst', 'import') AND coalesce(inventory_id, owner_id) = ? GROUP BY tray, owner_id`,
    inventoryId,
  );
}

/** For each of these files that the inventory already holds, the number of its first lot. */
export async function lotsHolding(
  tx: Tx,
  inventoryId: string,
  photos: Pick<TrayPhoto, 'fingerprint'>[],
): Promise<Map<string | null, number>> {
  const rows = await tx.all<{ fingerprint: string; lotNumber: number }>(
    `SELECT ${BODY} ->> 'fingerprint' AS fingerprint, min(lot_number) AS lotNumber
     FROM lot_index CROSS JOIN records ON parent_id = lot_index.id
     WHERE inventory_id = ? AND fingerprint IN ${EACH} AND ${BODY} ->> 'deletedAt' IS NULL GROUP BY fingerprint`,
    inventoryId,
    JSON.stringify(photos.map(({ fingerprint }) => fingerprint)),
  );
  return new Map(rows.map(({ fingerprint, lotNumber }) => [fingerprint, lotNumber]));
}

export async function lotsWithTrays(tx: Tx): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    "SELECT DISTINCT owner_id AS id FROM incoming_photos WHERE tray = 'lot'",
  );
  return rows.map(({ id }) => id);
}

/** The numbers that an inventory's next `count` lots would get. */
export async function comingNumbers(tx: Tx, inventory: Inventory, count: number): Promise<number[]> {
  const taken = joinRuns(inventory.usedNumbers, await claimedNumbers(tx, inventory.id));
  const numbers = [await nextLotNumber(tx, inventory.id)];
  while (numbers.length < count) numbers.push(firstFreeNumber(taken, (numbers.at(-1) ?? 0) + 1));
  return numbers;
}

/** What the camera shows. Null once the inventory, or the lot that the burst is for, has been deleted. */
export async function readBurst(tx: Tx, inventoryId: string, tray: Tray) {
  const inventory = await readInventory(tx, inventoryId);
  if (!inventory) return null;
  const shots = await photosIn(tx, tray);
  const burst = { inventoryName: inventory.name, shots, numberAfter: undefined };
  if (tray.ownerId !== inventoryId) {
    const lotNumber = (await readLot(tx, tray.ownerId))?.lot.lotNumber;
    return lotNumber ? { ...burst, lotNumber, room: await roomIn(tx, tray) } : null;
  }
  const [first = 1, second] = await comingNumbers(tx, inventory, 2);
  const lotNumber = (shots.length > 0 && (await readSetting(tx, `burstNumber:${inventoryId}`))) || first;
  const numberAfter = lotNumber === first ? second : first;
  return { ...burst, lotNumber, numberAfter, room: LIMITS.photosPerLot - shots.length };
}
