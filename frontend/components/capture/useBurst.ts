import { LIMITS } from '@art-inventory/core';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TooManyPhotos } from '@/database/actions/photoFiles';
import { burstNumber, closeBurst, emptyIntoLot } from '@/database/actions/trays';
import { readInventory } from '@/database/queries/inventories';
import { readLot } from '@/database/queries/lots';
import { photosIn, roomIn, type Tray } from '@/database/queries/trays';
import type { Tx } from '@/database/tx';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { CameraHandle } from '@/platform/CameraFeed.types';
import { feelLotClosed, feelShot } from '@/platform/haptics';
import { showToast } from '@/store/notices';
import { showSaveFailure } from '@/store/saveFailure';

/** Null once the inventory or the lot has been deleted. */
async function readBurst(tx: Tx, inventoryId: string, tray: Tray) {
  const inventory = await readInventory(tx, inventoryId);
  if (!inventory) return null;
  const isNewLot = tray.ownerId === inventoryId;
  const lotNumber = isNewLot
    ? await burstNumber(tx, inventoryId)
    : (await readLot(tx, tray.ownerId))?.lot.lotNumber;
  if (!lotNumber) return null;
  return {
    inventoryName: inventory.name,
    lotNumber,
    shots: await photosIn(tx, tray),
    isFull: (await roomIn(tx, tray)) === 0,
  };
}

/** The shots that will make an inventory's next lot, or join `lotId`. */
export function useBurst(
  inventoryId: string,
  lotId: string | undefined,
  camera: RefObject<CameraHandle | null>,
) {
  const { t } = useTranslation();
  const { store, intake, drafts } = useWorkspace();
  const { defaultCurrency } = usePreferences();
  const tray: Tray = { kind: 'burst', ownerId: lotId ?? inventoryId };
  const burst = useLiveQuery((tx) => readBurst(tx, inventoryId, tray), [inventoryId, lotId]);
  const [shooting, setShooting] = useState(false);
  const turn = useRef<Promise<unknown>>(Promise.resolve());

  /** In the order of the taps, so that a shot always lands in the lot that it was taken for. */
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    const result = turn.current.then(step).catch((error: unknown) => {
      if (error instanceof TooManyPhotos)
        showToast({ tone: 'error', message: t('camera.instructions.full', { cap: LIMITS.photosPerLot }) });
      else showSaveFailure(error);
      return undefined;
    });
    turn.current = result;
    return result;
  }

  async function shoot() {
    setShooting(true);
    feelShot();
    await inTurn(async () => {
      const file = await camera.current?.shoot().catch(() => undefined);
      if (file) await intake.keepShot(tray, file);
      else showToast({ tone: 'error', message: t('camera.shotFailed') });
    });
    setShooting(false);
  }

  /** Gives the lot that was made, null when none was, and undefined after a failure. */
  const close = () =>
    inTurn(async () => {
      await intake.copied(tray);
      if (lotId) return store.write((tx) => emptyIntoLot(tx, tray)).then(() => null);
      const lot = await store.write((tx) => closeBurst(tx, inventoryId, defaultCurrency));
      if (!lot) return null;
      drafts.hurry(lot.id);
      feelLotClosed();
      return lot;
    });

  const discard = (ids: string[]) => inTurn(() => intake.discard(ids));

  return { tray, burst, shooting, shoot, close, discard };
}
