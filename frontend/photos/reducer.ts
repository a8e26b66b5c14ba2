import { Pool } from '@/api/pool';
import {
  abandonPhoto,
  noteReducedInLot,
  noteReducedInTray,
  photosToReduce,
  setAttempts,
  type Unreduced,
} from '@/database/actions/reductions';
import type { Reduced } from '@/platform/pictures.types';
import type { IntakeParts } from './parts';

/** A picture that has killed the app this many times is given up, or the app could never start again. */
const FATAL_ATTEMPTS = 3;
const POSTPONE_MS = 20_000;
const QUIET = { quiet: true };

/** Turns originals into the two sizes that are kept, as many at a time as the device can bear. */
export class Reducer {
  readonly pool: Pool<Unreduced>;
  readonly underWay = new Set<string>();
  /** Photos that a screen is waiting to show. */
  readonly onScreen = new Set<string>();
  private readonly postponed = new Set<string>();
  private postponement: ReturnType<typeof setTimeout> | undefined;
  private unreadable: (string | null)[] = [];

  constructor(
    private readonly parts: IntakeParts,
    { notOnShelf, onSettled }: { notOnShelf(): string[]; onSettled(photoId: string): void },
  ) {
    this.pool = new Pool({
      size: parts.darkroom.lanes,
      pick: (count, busy) =>
        parts.store.read((tx) =>
          photosToReduce(tx, {
            count,
            except: [...busy, ...notOnShelf(), ...this.postponed],
            onScreen: [...this.onScreen],
          }),
        ),
      keyOf: ({ id }) => id,
      run: async (photo) => {
        this.underWay.add(photo.id);
        await this.reduce(photo).finally(() => {
          this.underWay.delete(photo.id);
          onSettled(photo.id);
        });
      },
      onError: (error) => parts.onNotice({ kind: 'device_error', error }),
      onIdle: () => this.nameUnreadable(),
    });
  }

  async stop(): Promise<void> {
    await this.pool.abort();
    clearTimeout(this.postponement);
  }

  private async reduce({ id, name, attempts }: Unreduced): Promise<void> {
    const { store, shelf, darkroom } = this.parts;
    const original = attempts < FATAL_ATTEMPTS ? await shelf.original(id) : undefined;
    await store.write((tx) => setAttempts(tx, id, attempts + 1), QUIET);
    try {
      const reduced = original && (await darkroom.reduce(original).catch(() => 'later' as const));
      if (reduced === 'later') await this.postpone(id, attempts);
      else if (reduced) await this.keep(id, reduced);
      // A decoder that is short of memory fails in the same way, so a first failure is tried again.
      else if (attempts > 0 && (await store.write((tx) => abandonPhoto(tx, id)))) this.unreadable.push(name);
    } catch (error) {
      await store.write((tx) => setAttempts(tx, id, attempts), QUIET);
      throw error;
    }
  }

  /** The original goes last, so a kill at any step only means reducing it again. */
  private async keep(id: string, { full, thumbnail, ...size }: Reduced): Promise<void> {
    const { store, shelf } = this.parts;
    await Promise.all([shelf.keep(id, 'thumbnail', thumbnail), shelf.keep(id, 'full', full)]);
    const inTray = await store.write((tx) => noteReducedInTray(tx, id, size), QUIET);
    if (!inTray) await store.write((tx) => noteReducedInLot(tx, id, size));
    await shelf.remove(id, 'original');
    this.pool.succeeded();
  }

  private async postpone(id: string, attempts: number): Promise<void> {
    await this.parts.store.write((tx) => setAttempts(tx, id, attempts), QUIET);
    if (!this.postponement) this.parts.onNotice({ kind: 'postponed' });
    this.postponed.add(id);
    clearTimeout(this.postponement);
    this.postponement = setTimeout(() => {
      this.postponed.clear();
      this.pool.wake();
    }, POSTPONE_MS);
  }

  private nameUnreadable(): void {
    if (this.unreadable.length > 0) this.parts.onNotice({ kind: 'unreadable', names: this.unreadable });
    this.unreadable = [];
  }
}
