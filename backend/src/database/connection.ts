import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { FolderLock } from './folderLock';

export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };

/** The role that row-level security binds. The migration makes it. */
export const MEMBER_ROLE = 'art_inventory_member';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** Drizzle on either database, or one of its transactions. Models take one as their first argument. */
export type Queries = PgDatabase<RowsResult>;

/** What differs between the embedded database and a PostgreSQL server. */
export interface Connection {
  /** Sees every organisation. Using it inside a transaction hangs the embedded database. */
  unscoped: Queries;
  /** Plain SQL, for pg-boss. Without values, the text may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs set-up work that no other server or worker may do at the same time. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Drops the old versions of erased rows from the disk, as far as this database allows. */
  scrub(): Promise<void>;
  /** Held on the data folder while the embedded database is open. */
  lock?: FolderLock;
  close(): Promise<void>;
}
