import { coverFirst, LIMITS, type Draft, type Locale } from '@art-inventory/core';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import { Pool } from '@/api/pool';
import { settleDraft } from '@/database/actions/drafts';
import { readLot } from '@/database/queries/lots';
import { draftJobOf, lotsToDraft } from '@/database/queries/transfers';
import type { LocalStore } from '@/database/store';
import type { FilePart, PhotoFiles } from '@/platform/photoShelf.types';

/** `waiting` is for a connection or its turn, `preparing` for its photos, `drafting` for the answer. */
export type DraftStage = 'waiting' | 'preparing' | 'drafting';

interface DraftParts {
  store: LocalStore;
  api: Api;
  shelf: PhotoFiles;
  /** Puts a thumbnail on the shelf if the server has it. */
  obtainThumbnail(photoId: string): Promise<boolean>;
  locale(): Locale;
  onFailed(lotIds: string[], deferred: boolean): void;
  onError(error: unknown): void;
}

interface Turn {
  lotId: string;
  deferred: boolean;
}

const whenAborted = (signal: AbortSignal) =>
  new Promise<null>((resolve) =>
    signal.aborted ? resolve(null) : signal.addEventListener('abort', () => resolve(null)),
  );

/** Works through the stored draft jobs: a lot just made at once, the others two at a time. */
export class DraftQueue {
  readonly pool: Pool<Turn>;
  private readonly stages = new Map<string, DraftStage>();
  private readonly listeners = new Set<() => void>();
  private failedInBatch: string[] = [];
  private focused: string | null = null;
  private connected = false;

  constructor(private readonly parts: DraftParts) {
    this.pool = new Pool({
      size: 2,
      pick: async (count, busy) => {
        const lotIds = await parts.store.read((tx) => lotsToDraft(tx, count, busy, this.focused));
        return lotIds.map((lotId) => ({ lotId, deferred: true }));
      },
      keyOf: ({ lotId }) => lotId,
      run: (turn, signal) => this.run(turn, signal),
      onError: parts.onError,
      onIdle: () => this.endBatch(),
    });
  }

  setConnected(connected: boolean): void {
    this.connected = connected;
  }

  /** Starts the ten seconds of a lot that someone is waiting for. Offline, its draft stays deferred. */
  hurry(lotId: string): void {
    if (this.connected) this.pool.start({ lotId, deferred: false });
  }

  /** The open lot goes first among the deferred ones. */
  focus(lotId: string | null): void {
    this.focused = lotId;
  }

  /** Meant for a lot whose `aiState` is `pending`. */
  stageOf(lotId: string): DraftStage {
    return this.stages.get(lotId) ?? 'waiting';
  }

  /** Called when a stage changes or the queue falls idle. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private setStage(lotId: string, stage: DraftStage | undefined): void {
    if (stage) this.stages.set(lotId, stage);
    else this.stages.delete(lotId);
    for (const listener of [...this.listeners]) listener();
  }

  private endBatch(): void {
    if (this.failedInBatch.length > 0 && !this.pool.isResting) {
      this.parts.onFailed(this.failedInBatch, true);
      this.failedInBatch = [];
    }
    for (const listener of [...this.listeners]) listener();
  }

  private async run(turn: Turn, dropped: AbortSignal): Promise<void> {
    const { store } = this.parts;
    const attempt = new AbortController();
    const deadline = setTimeout(() => attempt.abort(), LIMITS.draftTimeoutMs);
    void whenAborted(dropped).then(() => attempt.abort());
    this.setStage(turn.lotId, 'preparing');
    try {
      const job = await store.read((tx) => draftJobOf(tx, turn.lotId));
      if (!job) return;
      const outcome = await Promise.race([this.ask(turn, attempt.signal), whenAborted(attempt.signal)]);
      if (outcome === 'later' || (!outcome && dropped.aborted)) return;
      this.pool.succeeded();
      const settled = await store.write((tx) => settleDraft(tx, job, outcome));
      if (!settled || outcome) return;
      if (turn.deferred) this.failedInBatch.push(turn.lotId);
      else this.parts.onFailed([turn.lotId], false);
    } finally {
      clearTimeout(deadline);
      this.setStage(turn.lotId, undefined);
    }
  }

  /** Null fails the draft; `later` leaves it in the queue. */
  private async ask({ lotId, deferred }: Turn, signal: AbortSignal): Promise<Draft | null | 'later'> {
    try {
      const pictures = await this.picturesOf(lotId, signal);
      if (pictures.length === 0 || signal.aborted) return null;
      this.setStage(lotId, 'drafting');
      const body = { locale: this.parts.locale(), deferred: String(deferred && lotId !== this.focused) };
      return await this.parts.api.call('draft', { id: lotId, pictures, body, signal });
    } catch (error) {
      if (signal.aborted) return null;
      if (!(error instanceof CallFailure)) throw error;
      if (!(error.code === 'unauthenticated' || (deferred && error.isPassing))) return null;
      this.pool.rest(error.retryAfterMs);
      return 'later';
    }
  }

  /** Waits for the photos that are still being reduced. */
  private async picturesOf(lotId: string, signal: AbortSignal): Promise<FilePart[]> {
    const { store, shelf, obtainThumbnail } = this.parts;
    let wake = () => {};
    const unsubscribe = store.subscribe(() => wake());
    try {
      while (!signal.aborted) {
        const written = new Promise<void>((resolve) => (wake = resolve));
        const detail = await store.read((tx) => readLot(tx, lotId));
        const photos = detail ? coverFirst(detail.lot, detail.photos).slice(0, LIMITS.draftPhotos) : [];
        if (photos.every(({ uploadState }) => uploadState !== 'reducing')) {
          const held = await Promise.all(photos.map(({ id }) => obtainThumbnail(id)));
          return await Promise.all(
            photos.filter((_, index) => held[index]).map(({ id }) => shelf.filePart(id, 'thumbnail')),
          );
        }
        await Promise.race([written, whenAborted(signal)]);
      }
      return [];
    } finally {
      unsubscribe();
    }
  }
}
