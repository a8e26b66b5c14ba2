/*
 * The way in for every photo: original onto the shelf, row in a tray, then reduced in the background.
 * A tray can become lots as soon as its originals are on the shelf.
 */
import { v7 as newId } from 'uuid';
import type { Pool } from '@/api/pool';
import { countUnreduced, photosToReduce } from '@/database/actions/reductions';
import { discardFromTray, putInTray } from '@/database/actions/trays';
import { roomIn, type Tray } from '@/database/queries/trays';
import { readSetting, writeSetting } from '@/database/settings';
import type { LooseFile } from '@/platform/photoShelf.types';
import type { PickedFile } from '@/platform/pictures.types';
import { Copier } from './copier';
import type { IntakeDevice, IntakeParts } from './parts';
import { sortPicks } from './picks';
import { Reducer } from './reducer';
import { mendAfterKill } from './resume';
import { createSweeper } from './sweeper';

const RECOUNT_MS = 300;

interface IntakeProgress {
  /** Picked files that are not on the shelf yet. */
  toCopy: number;
  toReduce: number;
  /** The size of the batch that `toReduce` counts down. */
  total: number;
}

export class Intake {
  progress: IntakeProgress = { toCopy: 0, toReduce: 0, total: 0 };
  private readonly copier: Copier;
  private readonly reducer: Reducer;
  private readonly sweeper: Pool<string[]>;
  private readonly shotsComing = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly ready: Promise<void>;
  private readonly recovered: Promise<void>;
  private readonly unsubscribe: () => void;
  private recount: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;

  constructor(private readonly parts: IntakeParts) {
    const onCopied = () => {
      this.reducer.pool.wake();
      this.moved();
    };
    this.copier = new Copier(parts, { onCopied, roomFreed: () => this.reducer.pool.settled() });
    const notOnShelf = () => [...this.shotsComing, ...this.copier.waitingIds()];
    this.reducer = new Reducer(parts, { notOnShelf, onSettled: this.moved });
    this.sweeper = createSweeper(parts, () => [...this.reducer.underWay, ...notOnShelf()]);
    this.unsubscribe = parts.store.subscribe(() => this.sweeper.wake());
    this.ready = mendAfterKill(parts)
      .catch(this.report)
      .then(() => {
        this.reducer.pool.setOpen(true);
        this.sweeper.setOpen(true);
        this.moved();
      });
    this.recovered = this.recoverPick().catch(this.report);
  }

  /**
   * Gives the shot's id once it would survive a kill. Its row is written while the camera works.
   * No live query is told, as rereading them all would hold up the shutter. Throws `TooManyPhotos`.
   */
  async keepShot(tray: Tray, shoot: () => Promise<LooseFile>): Promise<string> {
    const { shelf, store } = this.parts;
    const id = newId();
    await this.ready;
    this.shotsComing.add(id);
    const steps = await Promise.allSettled([
      shoot().then((file) => shelf.keep(id, 'original', file)),
      store.write((tx) => putInTray(tx, tray, [{ id, name: null, fingerprint: null, lotKey: null }]), {
        quiet: true,
      }),
    ]);
    try {
      const failure = steps.find((step) => step.status === 'rejected');
      if (!failure) return id;
      await shelf.remove(id, 'original');
      await this.discard([id]);
      throw failure.reason;
    } finally {
      this.shotsComing.delete(id);
      this.reducer.pool.wake();
    }
  }

  /** Opens the gallery. Give what it returns to `admit`. */
  async pick(tray: Tray): Promise<PickedFile[] | 'denied'> {
    const limit = this.recovered.then(() =>
      this.parts.store.write(
        async (tx) => {
          await writeSetting(tx, 'picking', tray);
          return tray.kind === 'import' ? 0 : Math.max(1, await roomIn(tx, tray));
        },
        { quiet: true },
      ),
    );
    const [files] = await Promise.all([this.parts.picker.pick(limit), limit]);
    return files;
  }

  /** Puts files in a tray and starts copying them. Names those that it turns away, and returns the others' ids. */
  async admit(tray: Tray, files: PickedFile[]): Promise<string[]> {
    const { store } = this.parts;
    await this.ready;
    const taken = sortPicks(this.parts, tray, files, await store.read((tx) => roomIn(tx, tray)));
    if (taken.length > 0)
      await this.copier.copy(tray, taken, () => store.write((tx) => putInTray(tx, tray, taken)));
    await this.count();
    return taken.map(({ id }) => id);
  }

  /** Resolves when each of a tray's files is on the shelf, or has been given up. */
  copied(tray: Tray): Promise<void> {
    return this.copier.settled(tray);
  }

  /** Resolves when the work under way on one photo is over, whatever came of it. */
  async reduced(tray: Tray, photoId: string): Promise<void> {
    await this.copied(tray);
    const isWaiting = async () =>
      (await this.parts.store.read((tx) => photosToReduce(tx))).some(({ id }) => id === photoId);
    // An idle reducer has put the photo off, or is resting after a failure.
    while ((await isWaiting()) && this.reducer.pool.isBusy) await new Promise((turn) => setTimeout(turn, 25));
  }

  async discard(ids: string[]): Promise<void> {
    await this.parts.store.write((tx) => discardFromTray(tx, ids));
    this.copier.cancel(ids);
    this.moved();
  }

  /** Moves a photo up the queue for as long as a screen waits for it. Returns the way to stop. */
  prefer(photoId: string): () => void {
    this.reducer.onScreen.add(photoId);
    return () => void this.reducer.onScreen.delete(photoId);
  }

  /** Called when `progress` changes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Call it before the workspace closes. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.recount);
    this.unsubscribe();
    await Promise.all([this.ready, this.recovered]);
    this.copier.cancel(this.copier.waitingIds());
    await Promise.all([this.copier.settled(), this.reducer.stop(), this.sweeper.abort()]);
  }

  private report = (error: unknown) => this.parts.onNotice({ kind: 'device_error', error });

  /** Counts at most a few times a second, however fast files go by. */
  private moved = (): void => {
    if (this.stopped) return;
    this.recount ??= setTimeout(() => {
      this.recount = undefined;
      this.count().catch(this.report);
    }, RECOUNT_MS);
  };

  private async count(): Promise<void> {
    this.sweeper.wake();
    const toReduce = await this.parts.store.read(countUnreduced);
    const before = this.progress;
    const total = toReduce && before.total + Math.max(0, toReduce - before.toReduce);
    this.progress = { toCopy: this.copier.waitingIds().length, toReduce, total };
    for (const listener of [...this.listeners]) listener();
  }

  private async recoverPick(): Promise<void> {
    const { store, picker, onNotice } = this.parts;
    const files = await picker.recover();
    const tray = files.length > 0 && (await store.read((tx) => readSetting(tx, 'picking')));
    const count = tray ? (await this.admit(tray, files)).length : 0;
    if (tray && count > 0) onNotice({ kind: 'recovered', tray, count });
  }
}

export function startIntake(
  { store, shelf }: Pick<IntakeParts, 'store' | 'shelf'>,
  device: IntakeDevice,
): Intake {
  return new Intake({ store, shelf, ...device });
}
