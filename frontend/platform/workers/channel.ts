/* Calls into a web worker, as promises. */

type Reply = { id: number; result?: unknown; error?: string };

/** In the worker. */
export function answerWith<Request>(handle: (request: Request) => Promise<unknown>): void {
  self.onmessage = async ({ data: { id, request } }: MessageEvent<{ id: number; request: Request }>) => {
    try {
      self.postMessage({ id, result: await handle(request) } satisfies Reply);
    } catch (error) {
      self.postMessage({ id, error: String(error) } satisfies Reply);
    }
  };
}

/** In the page. A worker that fails to load or dies is replaced at the next call. */
export class WorkerChannel<Request> {
  private worker?: Worker;
  private lastId = 0;
  private readonly waiting = new Map<number, (reply: Reply) => void>();

  constructor(private readonly spawn: () => Worker) {}

  get load(): number {
    return this.waiting.size;
  }

  start(): Worker {
    if (this.worker) return this.worker;
    this.worker = this.spawn();
    this.worker.onmessage = ({ data }: MessageEvent<Reply>) => this.waiting.get(data.id)?.(data);
    this.worker.onerror = () => this.stop();
    return this.worker;
  }

  stop(): void {
    this.worker?.terminate();
    this.worker = undefined;
    for (const [id, settle] of this.waiting) settle({ id, error: 'The image decoder stopped.' });
  }

  call<Result>(request: Request, transfer: Transferable[] = []): Promise<Result> {
    const id = ++this.lastId;
    return new Promise((resolve, reject) => {
      this.start().postMessage({ id, request }, transfer);
      this.waiting.set(id, ({ result, error }) => {
        this.waiting.delete(id);
        if (error === undefined) resolve(result as Result);
        else reject(new Error(error));
      });
    });
  }
}
