import { Backoff } from './backoff';

export interface PoolWork<Item> {
  size: number;
  /** Up to `count` items to start now, none of them among `busy`. */
  pick(count: number, busy: string[]): Promise<Item[]>;
  keyOf(item: Item): string;
  run(item: Item, signal: AbortSignal): Promise<void>;
  /** An error thrown by `pick` or `run`. The pool rests, then goes on. */
  onError(error: unknown): void;
  /** Nothing is running and nothing more can start. */
  onIdle?(): void;
}

/** Runs a few calls at a time from a queue that is kept elsewhere, and rests after a failure. */
export class Pool<Item> {
  private readonly running = new Map<string, { controller: AbortController; done: Promise<void> }>();
  private readonly backoff = new Backoff();
  private resting: ReturnType<typeof setTimeout> | undefined;
  private filling: Promise<void> | undefined;
  private wokenAgain = false;
  private open = false;

  constructor(private readonly work: PoolWork<Item>) {}

  get isBusy(): boolean {
    return this.running.size > 0 || this.filling !== undefined;
  }

  get isResting(): boolean {
    return this.resting !== undefined;
  }

  /** Closing starts nothing more, and lets the running calls end. */
  setOpen(open: boolean): void {
    this.open = open;
    this.wake();
  }

  wake(): void {
    if (this.filling) this.wokenAgain = true;
    else if (this.open && !this.resting) this.filling = this.fill();
  }

  /** Starts an item at once, beyond the pool's size and in place of its earlier run. */
  start(item: Item): void {
    const key = this.work.keyOf(item);
    const earlier = this.running.get(key);
    earlier?.controller.abort();
    const controller = new AbortController();
    const done = Promise.resolve(earlier?.done)
      .then(() => this.work.run(item, controller.signal))
      .catch((error: unknown) => this.fail(error))
      .finally(() => {
        if (this.running.get(key)?.controller === controller) this.running.delete(key);
        this.wake();
        if (!this.isBusy) this.work.onIdle?.();
      });
    this.running.set(key, { controller, done });
  }

  rest(atLeastMs?: number): void {
    this.resting ??= setTimeout(() => this.endRest(), this.backoff.next(atLeastMs));
  }

  succeeded(): void {
    this.backoff.reset();
  }

  endRest(): void {
    clearTimeout(this.resting);
    this.resting = undefined;
    this.wake();
  }

  async settled(): Promise<void> {
    while (this.isBusy)
      await Promise.all([this.filling, ...[...this.running.values()].map(({ done }) => done)]);
  }

  /** Closes the pool and drops the running calls. */
  async abort(): Promise<void> {
    this.open = false;
    for (const { controller } of this.running.values()) controller.abort();
    await this.settled();
    this.endRest();
  }

  private fail(error: unknown): void {
    this.work.onError(error);
    this.rest();
  }

  private async fill(): Promise<void> {
    try {
      do {
        this.wokenAgain = false;
        const free = this.work.size - this.running.size;
        const items = await (free > 0 ? this.work.pick(free, [...this.running.keys()]) : []);
        if (!this.open || this.resting) break;
        for (const item of items) if (!this.running.has(this.work.keyOf(item))) this.start(item);
      } while (this.wokenAgain);
    } catch (error) {
      this.fail(error);
    }
    this.filling = undefined;
    if (!this.isBusy) this.work.onIdle?.();
  }
}
