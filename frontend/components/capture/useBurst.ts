import { LIMITS } from '@art-inventory/core';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TooManyPhotos } from '@/database/actions/photoFiles';
import { closeBurst, emptyIntoLot } from '@/database/actions/trays';
import { readBurst, type Tray } from '@/database/queries/trays';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { CameraHandle } from '@/platform/CameraFeed.types';
import { feelLotClosed, feelShot } from '@/platform/haptics';
import { showToast } from '@/store/notices';
import { showSaveFailure } from '@/store/saveFailure';

class MissedShot extends Error {}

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
  const stored = useLiveQuery((tx) => readBurst(tx, inventoryId, tray), [inventoryId, lotId]);
  const [shooting, setShooting] = useState(false);
  const turn = useRef<Promise<unknown>>(Promise.resolve());

  // Next lot shows at once. Its shots are already on disk, and come back if the lot cannot be made.
  const [closing, setClosing] = useState<number>();
  if (closing !== undefined && closing !== stored?.lotNumber) setClosing(undefined);
  // The shutter can come back before the query has its shot, and Next lot and Back must count it.
  const [unlistedId, setUnlistedId] = useState<string>();
  if (stored?.shots.some(({ id }) => id === unlistedId)) setUnlistedId(undefined);
  const listed =
    stored?.numberAfter && stored.lotNumber === closing
      ? { ...stored, lotNumber: stored.numberAfter, shots: [], isFull: false }
      : stored;
  const burst = listed && unlistedId ? { ...listed, shots: [...listed.shots, { id: unlistedId }] } : listed;

  function showFailure(error: unknown): undefined {
    const full = t('camera.instructions.full', { cap: LIMITS.photosPerLot });
    if (error instanceof TooManyPhotos) showToast({ tone: 'error', message: full });
    else if (error instanceof MissedShot) showToast({ tone: 'error', message: t('camera.shotFailed') });
    else showSaveFailure(error);
  }

  /** In the order of the taps, so that a shot always lands in the lot that it was taken for. */
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result | undefined> {
    const result = turn.current.then(step).catch(showFailure);
    turn.current = result;
    return result;
  }

  async function expose() {
    const file = await camera.current?.shoot().catch(() => undefined);
    if (!file) throw new MissedShot();
    return file;
  }

  async function shoot() {
    setShooting(true);
    feelShot();
    await inTurn(async () => setUnlistedId(await intake.keepShot(tray, expose)));
    setShooting(false);
  }

  /** Gives the lot that was made, null when none was, and undefined after a failure. */
  const close = () =>
    inTurn(async () => {
      setUnlistedId(undefined);
      await intake.copied(tray);
      if (lotId) return store.write((tx) => emptyIntoLot(tx, tray)).then(() => null);
      const lot = await store.write((tx) => closeBurst(tx, inventoryId, defaultCurrency));
      if (!lot) return null;
      drafts.hurry(lot.id);
      feelLotClosed();
      return lot;
    });

  async function nextLot() {
    setClosing(stored?.lotNumber);
    setUnlistedId(undefined);
    if (!(await close())) setClosing(undefined);
  }

  const discard = (ids: string[]) =>
    inTurn(() => {
      setUnlistedId(undefined);
      return intake.discard(ids);
    });

  return { tray, burst, shooting, shoot, close, nextLot, discard };
}
