import { LIMITS, type SyncedRecord } from '@art-inventory/core';
import { photosIn, splitIntoLots, type Tray } from '../queries/trays';
import { EACH, eachIdOf, type Tx } from '../tx';
import { TooManyPhotos } from './photoFiles';
import { closeBurst, closeImport, emptyIntoLot } from './trays';

async function closeInventoryTray(tx: Tx, tray: Tray): Promise<void> {
  const [{ currency } = { currency: 'EUR' }] = await tx.all<{ currency: string }>(
    'SELECT currency FROM lot_index ORDER BY updated_at DESC LIMIT 1',
  );
  if (tray.kind === 'burst') return void (await closeBurst(tx, tray.ownerId, currency));
  const fits = splitIntoLots(await photosIn(tx, tray)).every(({ length }) => length <= LIMITS.photosPerLot);
  await closeImport(tx, tray.ownerId, fits ? 'split' : 'each', currency);
}

/**
 * Before records deleted elsewhere are stored, closes the bursts and imports that no screen could
 * reach afterwards. An inventory's become lots, which their author is then offered a new home for.
 */
export async function rescueTrays(tx: Tx, arriving: SyncedRecord[]): Promise<void> {
  const deleted = arriving.filter(
    ({ deletedAt, stamps }) => deletedAt !== null && stamps.deletedAt?.[1] !== tx.device,
  );
  if (deleted.length === 0) return;
  const trays = await tx.all<Tray & { ownerKind: string }>(
    `SELECT DISTINCT tray AS kind, owner_id AS ownerId, records.kind AS ownerKind
     FROM incoming_photos JOIN records ON records.id = owner_id
     WHERE tray IN ('burst', 'import') AND owner_id IN ${EACH}`,
    eachIdOf(deleted),
  );
  for (const { ownerKind, ...tray } of trays) {
    if (ownerKind === 'inventory') await closeInventoryTray(tx, tray);
    else {
      // A lot's shots share its fate: they follow a merge, and come back with an Undo.
      await emptyIntoLot(tx, tray).catch((error: unknown) => {
        if (!(error instanceof TooManyPhotos)) throw error;
      });
    }
  }
}
