import { LIMITS, proposeLots } from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import type { Tray } from '@/database/queries/trays';
import type { PickedFile } from '@/platform/pictures.types';
import type { IntakeDevice } from './parts';

const namesOf = (files: PickedFile[]) => files.map(({ name }) => name);

/** The files that a tray with this much room takes, in the order of their lots. The others are named and let go. */
export function sortPicks({ picker, onNotice }: IntakeDevice, tray: Tray, files: PickedFile[], room: number) {
  const unreadable = files.filter(({ fingerprint }) => !fingerprint);
  const tooLarge = files.filter(({ fingerprint, pixels = 0 }) => fingerprint && pixels > LIMITS.uploadPixels);
  const fit = files.filter((file) => !unreadable.includes(file) && !tooLarge.includes(file));
  const lots = tray.kind === 'import' ? proposeLots(fit) : [fit];
  const photos = lots.flatMap((lot) => {
    const lotKey = newId();
    return lot.map(({ file, name, fingerprint = null }) => ({
      id: newId(),
      file,
      name,
      fingerprint,
      lotKey,
    }));
  });
  const surplus = photos.splice(room);

  for (const { file } of [...unreadable, ...tooLarge, ...surplus]) picker.release(file);
  if (unreadable.length > 0) onNotice({ kind: 'unreadable', names: namesOf(unreadable) });
  if (tooLarge.length > 0) onNotice({ kind: 'too_large', names: namesOf(tooLarge) });
  if (surplus.length > 0) onNotice({ kind: 'over_cap', count: surplus.length });
  return photos;
}
