/* The queue of photos to reduce, and of files to remove. */
import { readLot } from '../queries/lots';
import { readRecord } from '../records';
import { EACH, type Tx } from '../tx';
import { deleteLots } from './lots';
import { dropUnreadablePhoto, notePhotoReduced } from './photoFiles';

export interface Unreduced {
  id: string;
  name: string | null;
  /** Decodings that began and never ended, as when a picture takes all the memory. */
  attempts: number;
}

/** First those that a draft waits for, then those on screen, then in order. */
export function photosToReduce(
  tx: Tx,
  { count = -1, except = [] as string[], onScreen = [] as string[] } = {},
): Promise<Unreduced[]> {
  return tx.all(
    `SELECT id, name, attempts FROM incoming_photos WHERE width IS NULL AND id NOT IN ${EACH}
     ORDER BY urgent DESC, id IN ${EACH} DESC, seq LIMIT ?`,
    JSON.stringify(except),
    JSON.stringify(onScreen),
    count,
  );
}

export async function countUnreduced(tx: Tx): Promise<number> {
  const [row] = await tx.all<{ count: number }>(
    'SELECT count(*) AS count FROM incoming_photos WHERE width IS NULL',
  );
  return row?.count ?? 0;
}

export function setAttempts(tx: Tx, id: string, attempts: number): Promise<void> {
  return tx.run('UPDATE incoming_photos SET attempts = ? WHERE id = ?', attempts, id);
}

/** For a photo in a tray. False, with nothing written, if it has left its tray. */
export async function noteReducedInTray(
  tx: Tx,
  id: string,
  size: { width: number; height: number },
): Promise<boolean> {
  const sql =
    'UPDATE incoming_photos SET width = ?, height = ? WHERE id = ? AND tray IS NOT NULL RETURNING id';
  return (await tx.all(sql, size.width, size.height, id)).length > 0;
}

export async function noteReducedInLot(
  tx: Tx,
  id: string,
  size: { width: number; height: number },
): Promise<void> {
  await tx.run('DELETE FROM incoming_photos WHERE id = ?', id);
  await notePhotoReduced(tx, id, size);
}

/** Gives up on a photo. A lot that was nothing but that photo goes with it. False if it was already discarded. */
export async function abandonPhoto(tx: Tx, id: string): Promise<boolean> {
  if ((await tx.all('DELETE FROM incoming_photos WHERE id = ? RETURNING id', id)).length === 0) return false;
  await tx.run('INSERT INTO discarded_photos VALUES (?)', id);
  await dropUnreadablePhoto(tx, id);
  const photo = await readRecord(tx, 'photo', id);
  const left = photo && (await readLot(tx, photo.lotId));
  if (left?.photos.length === 0 && Object.keys(left.lot.stamps).every((field) => SET_BY_CAPTURE.has(field))) {
    await deleteLots(tx, [left.lot.id]);
  }
  return true;
}

const SET_BY_CAPTURE = new Set(['inventoryId', 'photoOrder', 'aiState', 'currency', 'room', 'relabelFrom']);

export async function discardedPhotos(tx: Tx, except: string[]): Promise<string[]> {
  const rows = await tx.all<{ id: string }>(
    `SELECT DISTINCT id FROM discarded_photos WHERE id NOT IN ${EACH}`,
    JSON.stringify(except),
  );
  return rows.map(({ id }) => id);
}

export async function forgetDiscarded(tx: Tx, ids: string[]): Promise<void> {
  await tx.run(`DELETE FROM discarded_photos WHERE id IN ${EACH}`, JSON.stringify(ids));
  await tx.run(`DELETE FROM incoming_photos WHERE id IN ${EACH}`, JSON.stringify(ids));
  await tx.run(`DELETE FROM photo_files WHERE photo_id IN ${EACH}`, JSON.stringify(ids));
}
