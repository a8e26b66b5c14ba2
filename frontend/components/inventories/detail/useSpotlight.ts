import { useCallback, useEffect, useRef, useState } from 'react';
import { v7 as newId } from 'uuid';
import { ownLotSince, positionOfLot, type LotFilter } from '@/database/queries/lots';
import type { Tx } from '@/database/tx';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useWorkspace } from '@/hooks/useWorkspace';

/** A row for the list to bring into view, once. */
export interface Spotlight {
  position: number;
}

/** Follows the editor beside the list and, on coming back from the camera or an import, the lot just made. */
export function useSpotlight(inventoryId: string, filter: LotFilter, openLotId?: string) {
  const { store } = useWorkspace();
  const onScreen = useIsOnScreen();
  const [spotlight, setSpotlight] = useState<Spotlight>();
  const leftAt = useRef<string>(undefined);

  // Not useEffectEvent, which React 19.2 never refreshes in a memo component.
  const latestFilter = useRef(filter);
  useEffect(() => {
    latestFilter.current = filter;
  });
  const turnTo = useCallback(
    (find: (tx: Tx) => Promise<string | undefined>) =>
      void store
        .read(async (tx) => positionOfLot(tx, inventoryId, latestFilter.current, (await find(tx)) ?? ''))
        .then((position) => position !== undefined && setSpotlight({ position })),
    [store, inventoryId],
  );

  useEffect(() => {
    if (openLotId) turnTo(async () => openLotId);
  }, [openLotId, turnTo]);

  useEffect(() => {
    const mark = leftAt.current;
    leftAt.current = onScreen ? undefined : newId();
    if (onScreen && mark) turnTo((tx) => ownLotSince(tx, inventoryId, mark));
  }, [onScreen, inventoryId, turnTo]);

  return [spotlight, setSpotlight] as const;
}
