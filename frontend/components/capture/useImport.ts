import { LIMITS } from '@art-inventory/core';
import { useMemo } from 'react';
import { lotsOfImport, type ImportMode } from '@/database/actions/trays';

import { readInventory } from '@/database/queries/inventories';
import { comingNumbers, photosIn, type Tray } from '@/database/queries/trays';
import type { Tx } from '@/database/tx';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export interface ImportTile {
  id: string;
  name: string;
  lotNumber: number;
  startsLot: boolean;
  endsLot: boolean;
  /** Alternates from lot to lot. */
  isOdd: boolean;
  /** The lot that already has this photo, or `twice` if it came earlier in the selection. */
  duplicateOf: number | 'twice' | undefined;
}

async function readImport(tx: Tx, tray: Tray) {
  const inventory = await readInventory(tx, tray.ownerId);
  if (!inventory) return null;
  const photos = await photosIn(tx, tray);
  return { photos, numbers: await comingNumbers(tx, inventory, photos.length) };
}

/** An inventory's waiting selection, laid out as the lots that it would make. Null once the inventory is deleted. */
export function useImport(tray: Tray, mode: ImportMode) {
  const waiting = useLiveQuery((tx) => readImport(tx, tray), [tray.ownerId]);
  return useMemo(() => {
    if (!waiting) return waiting;
    const lots = lotsOfImport(waiting.photos, mode);
    const seen = new Set<string | null>();
    const tiles = lots.flatMap((photos, index) =>
      photos.map(({ id, name, fingerprint, alreadyInLot }, position): ImportTile => {
        const duplicateOf = alreadyInLot ?? (seen.has(fingerprint) ? 'twice' : undefined);
        seen.add(fingerprint);
        return {
          id,
          name: name ?? '',
          lotNumber: waiting.numbers[index] ?? 0,
          startsLot: position === 0,
          endsLot: position === photos.length - 1,
          isOdd: index % 2 === 1,
          duplicateOf,
        };
      }),
    );
    const overCap = lots.findIndex(({ length }) => length > LIMITS.photosPerLot);
    return {
      tiles,
      lotCount: lots.length,
      duplicateIds: tiles.filter(({ duplicateOf }) => duplicateOf).map(({ id }) => id),
      overCap:
        overCap < 0 ? undefined : { number: waiting.numbers[overCap], count: lots[overCap]?.length ?? 0 },
    };
  }, [waiting, mode]);
}
