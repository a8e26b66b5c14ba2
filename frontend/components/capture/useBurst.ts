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
  // A shot tells no live query, so it is listed here until a later read has it.
  const [unread, setUnread] = useState<{ id: string; lotNumber?: number }[]>([]);
  const stillUnread = unread.filter(({ id }) => !stored?.shots.some((shot) => shot.id === id));
  if (stillUnread.length < unread.length) setUnread(stillUnread);

  const read =
    stored?.numberAfter && stored.lotNumber === closing
      ? { ...stored, lotNumber: stored.numberAfter, shots: [], room: LIMITS.photosPerLot }
      : stored;
  const added = stillUnread.filter(({ lotNumber }) => lotNumber === read?.lotNumber);
  const burst = read && { ...read, shots: [...read.shots, ...added], isFull: added.length >= read.room };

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
    await inTurn(async () => {
      const id = await intake.keepShot(tray, expose);
      setUnread((before) => [...before, { id, lotNumber: burst?.lotNumber }]);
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
      setUnread([]);
      drafts.hurry(lot.id);
      feelLotClosed();
      return lot;
    });

  async function nextLot() {
    setClosing(stored?.lotNumber);
    if (!(await close())) setClosing(undefined);
  }

  const discard = (ids: string[]) =>
    inTurn(async () => {
      await intake.discard(ids);
      setUnread((before) => before.filter(({ id }) => !ids.includes(id)));
    });

  return { tray, burst, shooting, shoot, close, nextLot, discard };
}
