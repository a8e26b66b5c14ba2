import { arrangePhotos, type Lot, type Photo } from '@art-inventory/core';
import { applyEdits, type Edit } from '../edits';
import { readChildren, readRecord, readRecords } from '../records';
import type { Tx } from '../tx';
import { requestDrafts } from './drafts';
import { createLots, editLots } from './lots';
import { assertRoomFor, insertPhotos, type NewPhoto } from './photoFiles';

async function lotAndPhotos(tx: Tx, lotId: string): Promise<{ lot: Lot; photos: Photo[] }> {
  const lot = await readRecord(tx, 'lot', lotId);
  if (!lot) throw new Error(`No lot ${lotId} on this device.`);
  return { lot, photos: arrangePhotos(lot, await readChildren(tx, 'photo', [lotId])).photos };
}

/** The edit that puts photos after those of a lot. Throws `TooManyPhotos`. */
async function appendTo(tx: Tx, lotId: string, photoIds: string[]): Promise<Edit> {
  const { photos } = await lotAndPhotos(tx, lotId);
  const photoOrder = [...new Set([...photos.map(({ id }) => id), ...photoIds])];
  assertRoomFor(photoOrder.length);
  return { kind: 'lot', recordId: lotId, fields: { photoOrder } };
}

/** A lot that never had a draft gets one. Throws `TooManyPhotos`. */
export async function addPhotos(tx: Tx, lotId: string, photos: NewPhoto[]): Promise<void> {
  await insertPhotos(
    tx,
    [{ id: lotId, photos }],
    [
      await appendTo(
        tx,
        lotId,
        photos.map(({ id }) => id),
      ),
    ],
  );
  if ((await readRecord(tx, 'lot', lotId))?.aiState === 'none') await requestDrafts(tx, [lotId]);
}

export function deletePhoto(tx: Tx, recordId: string): Promise<void> {
  return applyEdits(tx, [{ kind: 'photo', recordId, fields: { deletedAt: tx.now() } }]);
}

export function restorePhoto(tx: Tx, recordId: string): Promise<void> {
  return applyEdits(tx, [{ kind: 'photo', recordId, fields: { deletedAt: null } }]);
}

/** Throws `TooManyPhotos`. */
export async function movePhotos(tx: Tx, photoIds: string[], lotId: string): Promise<void> {
  await applyEdits(tx, [
    await appendTo(tx, lotId, photoIds),
    ...photoIds.map((recordId): Edit => ({ kind: 'photo', recordId, fields: { lotId } })),
  ]);
}

/** Gives a photo a lot of its own, in the same inventory and room. */
export async function splitPhotoOff(tx: Tx, photoId: string): Promise<Pick<Lot, 'id' | 'lotNumber'>> {
  const photo = await readRecord(tx, 'photo', photoId);
  const { lot } = await lotAndPhotos(tx, photo?.lotId ?? '');
  const [made] = await createLots(tx, lot.inventoryId, [
    { photos: [], fields: { room: lot.room, currency: lot.currency } },
  ]);
  if (!made) throw new Error('No lot was made.');
  await movePhotos(tx, [photoId], made.id);
  await requestDrafts(tx, [made.id]);
  return made;
}

/** What `unmergeLots` needs to put things back. */
export interface Merger {
  keptId: string;
  absorbed: { lotId: string; photoIds: string[] }[];
}

/** The lowest number keeps its text and takes the others' photos. Throws `TooManyPhotos`. */
export async function mergeLots(tx: Tx, ids: string[]): Promise<Merger> {
  const [kept, ...others] = (await readRecords(tx, 'lot', ids)).sort((a, b) => a.lotNumber - b.lotNumber);
  if (!kept) throw new Error('No lots to merge.');
  const absorbed: Merger['absorbed'] = [];
  for (const { id } of others) {
    absorbed.push({ lotId: id, photoIds: (await lotAndPhotos(tx, id)).photos.map((photo) => photo.id) });
  }
  await movePhotos(
    tx,
    absorbed.flatMap(({ photoIds }) => photoIds),
    kept.id,
  );
  await editLots(
    tx,
    others.map(({ id }) => id),
    { deletedAt: tx.now(), mergedInto: kept.id },
  );
  return { keptId: kept.id, absorbed };
}

export async function unmergeLots(tx: Tx, { absorbed }: Merger): Promise<void> {
  await editLots(
    tx,
    absorbed.map(({ lotId }) => lotId),
    { deletedAt: null, mergedInto: null },
  );
  for (const { lotId, photoIds } of absorbed) await movePhotos(tx, photoIds, lotId);
}
