import { sql } from 'drizzle-orm';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Settings } from '../config/env';
import type { Log } from '../config/log';
import { MEMBER_ROLE, type Connection, type Queries } from './connection';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export type { Queries };

export interface Database extends Connection {
  /** One transaction in which row-level security hides every other organisation. */
  inOrganisation<Result>(
    orgId: string,
    work: (tx: Queries) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
}

/** Opens the database that the settings name, and brings its tables up to date. */
export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const connection = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, log)
    : await openEmbedded(settings.DATA_DIR, log);
  return {
    ...connection,
    inOrganisation: (orgId, work, config) =>
      connection.unscoped.transaction(async (tx) => {
        await tx.execute(
          sql`select set_config('role', ${MEMBER_ROLE}, true), set_config('app.org_id', ${orgId}, true)`,
        );
        return work(tx);
      }, config),
  };
}
