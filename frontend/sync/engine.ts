import type { RenumberRequest } from '@art-inventory/core';
import { Backoff } from '@/api/backoff';
import type { Api } from '@/api/client';
import { CallFailure } from '@/api/failure';
import type { Pool } from '@/api/pool';
import { hasChangesToSend, releaseStuck } from '@/database/outbox';
import { NOTHING_PENDING, pendingByInventory, pendingInAll, type Pending } from '@/database/queries/pending';
import type { LocalStore } from '@/database/store';
import type { DraftQueue } from '@/drafts/queue';
import type { PhotoDownloads } from './downloads';
import { exchangeRecords } from './exchange';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './status';

export const POLL_MS = 3000;
/** Gathers a run of writes into one request. */
const GATHER_MS = 250;
const RETRY_STUCK_MS = 5 * 60_000;
/** Export gives up on unsent photos after this many tries in a row that sent nothing. */
const FLUSH_TRIES = 3;

interface EngineParts {
  store: LocalStore;
  api: Api;
  drafts: DraftQueue;
  uploads: Pool<string>;
  downloads: PhotoDownloads;
  onStatus(status: SyncStatus): void;
  onRenumbered(count: number): void;
  onError(error: unknown): void;
}

/** Decides when to talk to the server, and in what order: records, then drafts, then photos. */
export class SyncEngine {
  status = INITIAL_SYNC_STATUS;
  private readonly backoff = new Backoff();
  private readonly unsubscribe: (() => void)[];
  private calls = new AbortController();
  private foreground = true;
  private stopped = false;
  private level = false;
  private flushes = 0;
  private stuckReleasedAt = -Infinity;
  private exchanging: Promise<void> = Promise.resolve();
  private nextExchange: Promise<void> | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private gatherTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly parts: EngineParts) {
    this.unsubscribe = [
      parts.store.subscribe(() => this.gather()),
      parts.drafts.subscribe(() => this.openPhotoWork()),
    ];
  }

  async start(): Promise<void> {
    this.report({ pending: await this.parts.store.read(pendingInAll) });
  }

  setConditions({
    online = this.status.online,
    foreground = this.foreground,
  }: {
    online?: boolean;
    foreground?: boolean;
  }): void {
    const returns = online && (!this.status.online || (foreground && !this.foreground));
    this.foreground = foreground;
    this.report({ online, ...(returns && { reachable: true }) });
    if (returns) void this.retry();
    else if (!online) void this.dropCalls();
  }

  /** Tries everything again now, stuck items included. Never rejects: the status tells the result. */
  async retry(): Promise<void> {
    this.stuckReleasedAt = -Infinity;
    this.backoff.reset();
    for (const pool of this.pools) pool.endRest();
    await this.syncRecords().catch(() => undefined);
  }

  /** One full exchange, begun after this call. */
  syncRecords(): Promise<void> {
    this.nextExchange ??= this.exchanging.then(() => {
      this.nextExchange = undefined;
      return this.exchange();
    });
    this.exchanging = this.nextExchange.catch(() => undefined);
    return this.nextExchange;
  }

  /** Sends records and photos ahead of any draft. Resolves with what is left of the inventory's. */
  async flush(inventoryId: string): Promise<Pending> {
    const unsent = async () =>
      (await this.parts.store.read(pendingByInventory)).get(inventoryId) ?? NOTHING_PENDING;
    let left = await unsent();
    this.flushes += 1;
    try {
      for (let tries = 0; tries < FLUSH_TRIES && left.records + left.photos > 0; tries += 1) {
        const before = left;
        await this.retry();
        this.openPhotoWork();
        await this.parts.uploads.settled();
        left = await unsent();
        if (left.records + left.photos < before.records + before.photos) tries = -1;
      }
      return left;
    } finally {
      this.flushes -= 1;
    }
  }

  async renumber(inventoryId: string, preview: RenumberRequest): Promise<void> {
    await this.syncRecords();
    await this.parts.api.call('renumber', { id: inventoryId, body: preview });
    await this.syncRecords();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const unsubscribe of this.unsubscribe) unsubscribe();
    clearTimeout(this.gatherTimer);
    await this.dropCalls();
  }

  private get pools() {
    return [this.parts.drafts.pool, this.parts.uploads, this.parts.downloads.keeping];
  }

  private async dropCalls(): Promise<void> {
    this.level = false;
    clearTimeout(this.pollTimer);
    this.calls.abort();
    this.calls = new AbortController();
    await Promise.all([this.exchanging, ...this.pools.map((pool) => pool.abort())]);
  }

  private async exchange(): Promise<void> {
    if (this.stopped) throw new CallFailure('cancelled');
    const { store, api, onRenumbered, onError } = this.parts;
    const { signal } = this.calls;
    const wasLevel = this.level;
    clearTimeout(this.pollTimer);
    try {
      if (performance.now() - this.stuckReleasedAt > RETRY_STUCK_MS) {
        await store.write(releaseStuck, { quiet: this.status.pending.stuck === 0 });
        this.stuckReleasedAt = performance.now();
      }
      await exchangeRecords({
        store,
        api,
        signal,
        onRenumbered,
        onWork: () => this.report({ syncing: true }),
      });
      this.backoff.reset();
      this.level = true;
      const pending = this.status.syncing ? await store.read(pendingInAll) : this.status.pending;
      this.report({ syncing: false, reachable: true, failure: null, caughtUp: true, pending });
      this.pollIn(POLL_MS);
    } catch (error) {
      const failure = error instanceof CallFailure ? error : undefined;
      if (!failure && this.status.failure !== 'device_error') onError(error);
      this.level = false;
      const reachable = failure?.code !== 'unreachable' && failure?.code !== 'timeout';
      this.report({
        syncing: false,
        ...(!signal.aborted && { reachable, failure: failure?.code ?? 'device_error' }),
      });
      this.pollIn(this.backoff.next(failure?.retryAfterMs));
      throw error;
    } finally {
      if (this.level !== wasLevel) this.openBackgroundWork();
    }
  }

  private pollIn(delayMs: number): void {
    if (this.stopped || !this.status.online) return;
    this.pollTimer = setTimeout(() => {
      // In the background only unsent work keeps the radio on.
      if (this.foreground || !this.level) void this.syncRecords().catch(() => undefined);
    }, delayMs);
  }

  private gather(): void {
    this.gatherTimer ??= setTimeout(() => {
      this.gatherTimer = undefined;
      this.afterWrites().catch(this.parts.onError);
    }, GATHER_MS);
  }

  private async afterWrites(): Promise<void> {
    const [pending, hasChanges] = await this.parts.store.read(
      async (tx) => [await pendingInAll(tx), await hasChangesToSend(tx)] as const,
    );
    this.report({ pending });
    if (hasChanges && this.level && this.status.online) void this.syncRecords().catch(() => undefined);
    this.openBackgroundWork();
  }

  private openBackgroundWork(): void {
    this.parts.drafts.pool.setOpen(this.level && this.status.online && !this.stopped);
    this.openPhotoWork();
  }

  private openPhotoWork(): void {
    const { drafts, uploads, downloads } = this.parts;
    const open = this.level && this.status.online && !this.stopped;
    uploads.setOpen(open && (this.flushes > 0 || !drafts.pool.isBusy));
    downloads.keeping.setOpen(open && !drafts.pool.isBusy);
  }

  private report(update: Partial<SyncStatus>): void {
    const status = { ...this.status, ...update };
    if (this.stopped || JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.parts.drafts.setConnected(status.online && status.reachable);
    this.parts.onStatus(status);
  }
}
