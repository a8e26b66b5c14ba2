import { v4 as randomId } from 'uuid';
import { MIGRATIONS } from './migrations';
import { readSetting, writeSetting } from './settings';
import type { SqlConnection, Tx } from './tx';

export interface WriteOptions {
  /** Tells no listener: for writes that no screen shows, such as each keystroke. */
  quiet?: boolean;
}

/** The device's working copy. All work runs through one queue, as overlapping transactions would mix. */
export interface LocalStore {
  read<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** All or nothing. Never call `read` or `write` from inside: it would wait for itself. */
  write<Result>(work: (tx: Tx) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  /** Called after each write. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
  /** Resolves once the work already queued is over; later work is refused. */
  close(): Promise<void>;
}

async function inTransaction<Result>(connection: SqlConnection, work: () => Promise<Result>) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one to show.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length)
    throw new Error('This database was written by a newer version of the app.');
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(connection, () => connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}

export async function openLocalStore(
  connection: SqlConnection,
  { userId, now = Date.now }: { userId: string; now?: () => number },
): Promise<LocalStore> {
  await connection.execAsync('PRAGMA cache_size = -32000; PRAGMA secure_delete = ON');
  await migrate(connection);
  const tx: Tx = {
    all: (sql, ...params) => connection.getAllAsync(sql, params),
    run: async (sql, ...params) => void (await connection.runAsync(sql, params)),
    userId,
    device: '',
    now,
  };
  const device = await readSetting(tx, 'device');
  tx.device = device ?? randomId().slice(-12);
  if (!device) await writeSetting(tx, 'device', tx.device);

  const listeners = new Set<() => void>();
  let tail: Promise<unknown> = Promise.resolve();
  let closed = false;
  function enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    if (closed) return Promise.reject(new Error('The local store is closed.'));
    const result = tail.then(work);
    tail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (work) => enqueue(() => work(tx)),
    async write(work, { quiet = false } = {}) {
      const result = await enqueue(() => inTransaction(connection, () => work(tx)));
      if (!quiet && !closed) for (const listener of [...listeners]) listener();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async close() {
      closed = true;
      await tail;
    },
  };
}
