import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { describeFault, type Log } from '../config/log';
import { MEMBER_ROLE, MIGRATIONS, type Connection, type Queries } from './connection';

// As on the embedded database. No counter comes near 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

async function alone<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('art-inventory set-up'))");
    return await work(client);
  } finally {
    // Ending the session frees the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, log: Log): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'art-inventory',
    max: 20,
    keepAlive: true,
    connectionTimeoutMillis: 30_000,
  });
  // Without listeners, a connection that drops between two queries would end the process.
  pool.on('connect', (client) => client.on('error', (error) => log.fault('Database connection', error)));
  pool.on('error', () => undefined);
  try {
    await alone(pool, async (client) => {
      await migrate(drizzle(client), MIGRATIONS);
      // Someone else may have made the role. Without it, every request would fail.
      await client.query(`set role ${MEMBER_ROLE}`);
    });
  } catch (error) {
    await pool.end();
    throw new Error(`Cannot use the database at DATABASE_URL: ${describeFault(error)}`, { cause: error });
  }
  return {
    unscoped: drizzle(pool) as unknown as Queries,
    executeSql: (text, values) => pool.query(text, values),
    alone: (work) => alone(pool, work),
    // `vacuum full` would stop every other server for its duration.
    scrub: async () => void (await pool.query('vacuum analyze')),
    close: () => pool.end(),
  };
}
