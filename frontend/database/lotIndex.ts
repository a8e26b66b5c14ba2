import {
  arrangePhotos,
  fold,
  lotStatus,
  minorEstimate,
  minorUnitsPer,
  type Lot,
  type Photo,
  type SyncedRecord,
} from '@art-inventory/core';
import { BODY, groupBy, readRecords } from './records';
import { EACH, eachIdOf, insertRows, type SqlValue, type Tx } from './tx';

type PhotoPlace = Pick<Photo, 'id' | 'lotId' | 'createdAt' | 'deletedAt'>;

function indexRow(lot: Lot, allPhotos: PhotoPlace[]): SqlValue[] {
  const { photos, cover } = arrangePhotos(lot, allPhotos);
  const estimate = minorEstimate(lot);
  return [
    lot.inventoryId,
    lot.lotNumber,
    lot.id,
    lotStatus(lot, photos.length),
    lot.category,
    lot.condition,
    lot.room,
    fold(lot.room),
    lot.currency,
    minorUnitsPer(lot.currency),
    estimate?.low ?? null,
    estimate?.high ?? null,
    Number(lot.toReview),
    lot.aiState,
    lot.relabelFrom,
    cover?.id ?? null,
    photos.length,
    lot.updatedAt,
    lot.materials,
    `${fold(lot.title)}\n${fold(lot.description)}`,
  ];
}

/** Brings `lot_index` in line with records that were just written, and with the lots that photos left. */
export async function reindexLots(tx: Tx, written: SyncedRecord[], leftLotIds: string[]): Promise<void> {
  const lots = written.filter((record) => record.kind === 'lot');
  const photoLotIds = written.flatMap((record) => (record.kind === 'photo' ? record.lotId : []));
  const others = new Set([...photoLotIds, ...leftLotIds]);
  for (const { id } of lots) others.delete(id);
  if (others.size > 0) lots.push(...(await readRecords(tx, 'lot', [...others])));
  if (lots.length === 0) return;

  const ids = eachIdOf(lots);
  const photos = await tx.all<PhotoPlace>(
    `SELECT id, parent_id AS lotId, ${BODY} ->> 'createdAt' AS createdAt, ${BODY} ->> 'deletedAt' AS deletedAt
     FROM records WHERE parent_id IN ${EACH}`,
    ids,
  );
  const photosByLot = groupBy(photos, ({ lotId }) => lotId);
  await tx.run(`DELETE FROM lot_index WHERE id IN ${EACH}`, ids);
  const live = lots.filter(({ deletedAt }) => deletedAt === null);
  await insertRows(
    tx,
    'lot_index',
    live.map((lot) => indexRow(lot, photosByLot.get(lot.id) ?? [])),
  );
}
