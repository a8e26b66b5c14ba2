import { abandonPhoto } from '@/database/actions/reductions';
import { emptyIntoLot } from '@/database/actions/trays';
import type { Tray } from '@/database/queries/trays';
import type { LooseFile } from '@/platform/photoShelf.types';
import type { IntakeParts } from './parts';

interface Picked {
  id: string;
  name: string;
  file: LooseFile;
}

const keyOf = ({ kind, ownerId }: Tray) => `${kind}:${ownerId}`;

/** Puts picked files on the shelf, each before the next. */
export class Copier {
  private readonly waiting = new Set<string>();
  private readonly cancelled = new Set<string>();
  /** One line a tray, so that a large import holds up no burst. */
  private readonly tails = new Map<string, Promise<void>>();

  constructor(
    private readonly parts: IntakeParts,
    private readonly hooks: { onCopied(): void; roomFreed(): Promise<void> },
  ) {}

  waitingIds(): string[] {
    return [...this.waiting];
  }

  /** `enrol` writes the photos' rows. Resolves after it, while the copying goes on. */
  async copy(tray: Tray, photos: Picked[], enrol: () => Promise<void>): Promise<void> {
    for (const { id } of photos) this.waiting.add(id);
    const enrolled = enrol();
    const tail = this.settled(tray)
      .then(() => enrolled.catch(() => this.cancel(photos.map(({ id }) => id))))
      .then(() => this.copyInOrder(tray, photos))
      .catch((error: unknown) => this.parts.onNotice({ kind: 'device_error', error }));
    this.tails.set(keyOf(tray), tail);
    await enrolled;
  }

  cancel(ids: string[]): void {
    for (const id of ids) if (this.waiting.has(id)) this.cancelled.add(id);
  }

  /** For one tray, or for all. */
  async settled(tray?: Tray): Promise<void> {
    await (tray ? this.tails.get(keyOf(tray)) : Promise.all(this.tails.values()));
  }

  private async copyInOrder(tray: Tray, photos: Picked[]): Promise<void> {
    const { store, picker, onNotice } = this.parts;
    const failed: Picked[] = [];
    let failure: unknown;
    for (const photo of photos) {
      try {
        if (this.cancelled.has(photo.id)) picker.release(photo.file);
        else await this.copyOne(tray, photo);
        this.waiting.delete(photo.id);
      } catch (error) {
        failure = error;
        failed.push(photo);
      }
      this.cancelled.delete(photo.id);
      this.hooks.onCopied();
    }
    if (failed.length === 0) return;
    onNotice({ kind: 'device_error', error: failure });
    onNotice({ kind: 'not_copied', names: failed.map(({ name }) => name) });
    try {
      for (const { id, file } of failed) {
        picker.release(file);
        await store.write((tx) => abandonPhoto(tx, id));
      }
    } finally {
      for (const { id } of failed) this.waiting.delete(id);
      this.hooks.onCopied();
    }
  }

  private async copyOne(tray: Tray, { id, file }: Picked): Promise<void> {
    const { store, shelf } = this.parts;
    const keep = () => shelf.keep(id, 'original', file);
    // On a full disk, each original that is reduced frees most of its room.
    await keep().catch(() => this.hooks.roomFreed().then(keep));
    if (tray.kind !== 'lot') return;
    await store.write((tx) =>
      emptyIntoLot(
        tx,
        tray,
        this.waitingIds().filter((other) => other !== id),
      ),
    );
  }
}
