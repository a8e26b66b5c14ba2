/* From trays to lots. */
import { LIMITS, type Lot } from '@art-inventory/core';
import { nextLotNumber } from '../numbers';
import { readRecord } from '../records';
import { lotsHolding, photosIn, roomIn, splitIntoLots, type Tray, type TrayPhoto } from '../queries/trays';
import { readSetting, writeSetting } from '../settings';
import { EACH, eachIdOf, insertRows, type Tx } from '../tx';
import { createLots } from './lots';
import { TooManyPhotos } from './photoFiles';
import { addPhotos } from './photos';

export type ImportMode = 'split' | 'single' | 'each';
type MadeLot = Pick<Lot, 'id' | 'lotNumber'>;

/** Throws `TooManyPhotos`. */
export async function putInTray(
  tx: Tx,
  tray: Tray,
  photos: Pick<TrayPhoto, 'id' | 'name' | 'fingerprint' | 'lotKey'>[],
): Promise<void> {
  const room = await roomIn(tx, tray);
  if (photos.length > room) throw new TooManyPhotos();
  const opensBurst = tray.kind === 'burst' && room === LIMITS.photosPerLot;
  if (opensBurst && (await readRecord(tx, 'inventory', tray.ownerId))) {
    await writeSetting(tx, `burstNumber:${tray.ownerId}`, await nextLotNumber(tx, tray.ownerId));
  }
  const held = tray.kind === 'import' ? await lotsHolding(tx, tray.ownerId, photos) : undefined;
  const urgent = Number(tray.kind !== 'import' || photos.length === 1);
  await insertRows(
    tx,
    'incoming_photos (id, tray, owner_id, name, fingerprint, already_in_lot, lot_key, urgent)',
    photos.map(({ id, name, fingerprint, lotKey }) => [
      id,
      tray.kind,
      tray.ownerId,
      name,
      fingerprint,
      held?.get(fingerprint) ?? null,
      lotKey,
      urgent,
    ]),
  );
}

/** Those that are still to be reduced keep their row, with no tray. */
async function takeOut(tx: Tx, photos: TrayPhoto[]): Promise<void> {
  await tx.run(`DELETE FROM incoming_photos WHERE id IN ${EACH} AND width IS NOT NULL`, eachIdOf(photos));
  await tx.run(`UPDATE incoming_photos SET tray = NULL WHERE id IN ${EACH}`, eachIdOf(photos));
}

const roomOf = async (tx: Tx, inventoryId: string) =>
  (await readSetting(tx, `room:${inventoryId}`)) || undefined;

/** Undefined if the burst is empty. */
export async function closeBurst(
  tx: Tx,
  inventoryId: string,
  currency: string,
): Promise<MadeLot | undefined> {
  const photos = await photosIn(tx, { kind: 'burst', ownerId: inventoryId });
  if (photos.length === 0) return undefined;
  const fields = {
    currency,
    room: await roomOf(tx, inventoryId),
    ...(await readSetting(tx, `burstEstimate:${inventoryId}`)),
  };
  const lotNumber = await readSetting(tx, `burstNumber:${inventoryId}`);
  const [lot] = await createLots(tx, inventoryId, [{ photos, fields, lotNumber }]);
  await takeOut(tx, photos);
  await writeSetting(tx, `burstEstimate:${inventoryId}`, undefined);
  await writeSetting(tx, `lastShotLot:${inventoryId}`, lot?.id);
  return lot;
}

/** Adds a tray's photos to the lot that owns it. Throws `TooManyPhotos`. */
export async function emptyIntoLot(tx: Tx, tray: Tray, except: string[] = []): Promise<void> {
  const photos = (await photosIn(tx, tray)).filter(({ id }) => !except.includes(id));
  if (photos.length === 0) return;
  await addPhotos(tx, tray.ownerId, photos);
  await takeOut(tx, photos);
}

export function lotsOfImport(photos: TrayPhoto[], mode: ImportMode): TrayPhoto[][] {
  if (mode === 'single') return photos.length > 0 ? [photos] : [];
  return mode === 'each' ? photos.map((photo) => [photo]) : splitIntoLots(photos);
}

/** Throws `TooManyPhotos`. */
export async function closeImport(
  tx: Tx,
  inventoryId: string,
  mode: ImportMode,
  currency: string,
): Promise<MadeLot[]> {
  const waiting = await photosIn(tx, { kind: 'import', ownerId: inventoryId });
  const fields = { currency, room: await roomOf(tx, inventoryId) };
  const lots = await createLots(
    tx,
    inventoryId,
    lotsOfImport(waiting, mode).map((photos) => ({ photos, fields })),
  );
  if (lots.length === 1)
    await tx.run(`UPDATE incoming_photos SET urgent = 1 WHERE id IN ${EACH}`, eachIdOf(waiting));
  await takeOut(tx, waiting);
  return lots;
}

interface Regrouping {
  ids: string[];
  lotKey: string;
}

/** Starts a new lot at this photo or, if one starts there, joins it to the lot before. */
export function cutOrJoin(photos: TrayPhoto[], photoId: string): Regrouping | undefined {
  const lots = splitIntoLots(photos);
  const index = lots.findIndex((lot) => lot.some(({ id }) => id === photoId));
  const ids = (lots[index] ?? []).map(({ id }) => id);
  const position = ids.indexOf(photoId);
  const lotKey = position > 0 ? photoId : lots[index - 1]?.[0]?.lotKey;
  return lotKey ? { ids: ids.slice(position), lotKey } : undefined;
}

export function regroup(tx: Tx, { ids, lotKey }: Regrouping): Promise<void> {
  return tx.run(`UPDATE incoming_photos SET lot_key = ? WHERE id IN ${EACH}`, lotKey, JSON.stringify(ids));
}

/** Only those still in a tray. Their files go soon after. */
export async function discardFromTray(tx: Tx, ids: string[]): Promise<void> {
  const among = `incoming_photos WHERE id IN ${EACH} AND tray IS NOT NULL`;
  await tx.run(`INSERT INTO discarded_photos SELECT id FROM ${among}`, JSON.stringify(ids));
  await tx.run(`DELETE FROM ${among}`, JSON.stringify(ids));
}
