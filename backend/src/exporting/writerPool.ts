import { WriterProcess } from './writerProcess';

/** A writer that has grown past this is replaced, to give its memory back. */
const MOST_IDLE_BYTES = 200 * 2 ** 20;

/** Keeps one writer ready, since starting one takes longer than writing a thousand lots. */
export class WriterPool {
  private readonly busy = new Set<WriterProcess>();
  private idle?: WriterProcess;
  private timer?: NodeJS.Timeout;
  closed = false;

  prepareAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (this.closed || this.idle?.isAlive || this.busy.size > 0) return;
      this.idle = new WriterProcess();
      this.idle.tell({ kind: 'rehearse' });
    }, delayMs).unref();
  }

  /** A writer whose work fails is not used again. */
  async use(work: (writer: WriterProcess) => Promise<void>): Promise<void> {
    const writer = this.idle?.isAlive ? this.idle : new WriterProcess();
    this.idle = undefined;
    this.busy.add(writer);
    try {
      await work(writer);
      if (!this.closed && writer.bytesHeld <= MOST_IDLE_BYTES) this.idle ??= writer;
    } finally {
      this.busy.delete(writer);
      if (this.idle !== writer) writer.stop();
      this.prepareAfter(0);
    }
  }

  close(): void {
    this.closed = true;
    for (const writer of [this.idle, ...this.busy]) writer?.stop();
  }
}
