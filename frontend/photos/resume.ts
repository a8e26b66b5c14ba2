import { abandonPhoto, photosToReduce } from '@/database/actions/reductions';
import { emptyIntoLot } from '@/database/actions/trays';
import { lotsWithTrays } from '@/database/queries/trays';
import type { IntakeParts } from './parts';

/** Makes shelf and database agree again after a kill, which can fall between any two steps. */
export async function mendAfterKill({ store, shelf, onNotice }: IntakeParts): Promise<void> {
  const originals = new Set(await shelf.originals());
  const waiting = await store.read((tx) => photosToReduce(tx));
  const lost = waiting.filter(({ id }) => !originals.delete(id));
  for (const id of originals) await shelf.remove(id, 'original');
  if (lost.length > 0) {
    await store.write(async (tx) => {
      for (const { id } of lost) await abandonPhoto(tx, id);
    });
  }
  // A shot without a file was never confirmed: the shutter had not come back.
  const names = lost.flatMap(({ name }) => name ?? []);
  if (names.length > 0) onNotice({ kind: 'not_copied', names });
  const lotIds = await store.read((tx) => lotsWithTrays(tx));
  for (const ownerId of lotIds) await store.write((tx) => emptyIntoLot(tx, { kind: 'lot', ownerId }));
}
