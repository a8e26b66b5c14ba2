import { LIMITS } from '@art-inventory/core';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { cutOrJoin, lotsOfImport, regroup, type ImportMode } from '@/database/actions/trays';

import { readInventory } from '@/database/queries/inventories';
import { comingNumbers, photosIn, type Tray, type TrayPhoto } from '@/database/queries/trays';
import type { Tx } from '@/database/tx';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWrite } from '@/hooks/useWrite';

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

/** A cut or join shows at once, and is stored without anything being read again. */
function useCuts(stored: TrayPhoto[] | undefined) {
  const write = useWrite();
  const [lotKeys, setLotKeys] = useState<Record<string, string | null>>({});
  const photos = useMemo(
    () => (stored ?? []).map((photo) => ({ ...photo, lotKey: lotKeys[photo.id] ?? photo.lotKey })),
    [stored, lotKeys],
  );
  // Read through a ref, so that `toggleCut` stays the same and unchanged tiles are not drawn again.
  const shown = useRef(photos);
  useLayoutEffect(() => void (shown.current = photos));

  const toggleCut = useCallback(
    async (photoId: string) => {
      const change = cutOrJoin(shown.current, photoId);
      if (!change) return;
      const formerKey = shown.current.find(({ id }) => id === photoId)?.lotKey ?? null;
      const show = (lotKey: string | null) =>
        setLotKeys((before) => ({ ...before, ...Object.fromEntries(change.ids.map((id) => [id, lotKey])) }));
      show(change.lotKey);
      if (!(await write((tx) => regroup(tx, change), { quiet: true })).ok) show(formerKey);
    },
    [write],
  );
  return { photos, toggleCut };
}

/** An inventory's waiting selection, laid out as the lots that it would make. Null once the inventory is deleted. */
export function useImport(tray: Tray, mode: ImportMode) {
  const waiting = useLiveQuery((tx) => readImport(tx, tray), [tray.ownerId]);
  const { photos, toggleCut } = useCuts(waiting?.photos);
  return useMemo(() => {
    if (!waiting) return waiting;
    const lots = lotsOfImport(photos, mode);
    const seen = new Set<string | null>();
    const tiles = lots.flatMap((lot, index) =>
      lot.map(({ id, name, fingerprint, alreadyInLot }, position): ImportTile => {
        const duplicateOf = alreadyInLot ?? (seen.has(fingerprint) ? 'twice' : undefined);
        seen.add(fingerprint);
        return {
          id,
          name: name ?? '',
          lotNumber: waiting.numbers[index] ?? 0,
          startsLot: position === 0,
          endsLot: position === lot.length - 1,
          isOdd: index % 2 === 1,
          duplicateOf,
        };
      }),
    );
    const overCap = lots.findIndex(({ length }) => length > LIMITS.photosPerLot);
    return {
      tiles,
      toggleCut,
      lotCount: lots.length,
      duplicateIds: tiles.filter(({ duplicateOf }) => duplicateOf).map(({ id }) => id),
      overCap:
        overCap < 0 ? undefined : { number: waiting.numbers[overCap], count: lots[overCap]?.length ?? 0 },
    };
  }, [waiting, photos, mode, toggleCut]);
}
