import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openBackend } from '../../src/backend';
import { readSettings } from '../../src/config/env';
import { MIGRATIONS } from '../../src/database/connection';

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/art-inventory', import.meta.url));

/** Making an embedded database takes seconds and copying one does not, so an empty one is kept. */
async function emptyDatabase(): Promise<string> {
  const journal = await readFile(path.join(MIGRATIONS.migrationsFolder, 'meta/_journal.json'));
  const kept = path.join(
    CACHE,
    `database-${createHash('sha256').update(journal).digest('hex').slice(0, 12)}`,
  );
  if (existsSync(kept)) return kept;
  await mkdir(CACHE, { recursive: true });
  const DATA_DIR = await mkdtemp(path.join(CACHE, 'making-'));
  await (await openBackend(readSettings({ DATA_DIR }))).close();
  await rename(path.join(DATA_DIR, 'database'), kept).catch((error) => {
    if (!existsSync(kept)) throw error;
  });
  await rm(DATA_DIR, { recursive: true });
  return kept;
}

async function onServer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export interface Site {
  /** The variables that lead a server, a worker or a command to this site. */
  env: Record<string, string> & { DATA_DIR: string };
  remove(): Promise<void>;
}

/**
 * An empty database and file store. They are embedded and on disk, unless TEST_DATABASE_URL names a
 * PostgreSQL server or TEST_S3_URL a bucket (with TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY).
 */
export async function createSite({ embedded = false, from = process.env } = {}): Promise<Site> {
  const { TEST_DATABASE_URL, TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = embedded
    ? ({} as typeof from)
    : from;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const env: Site['env'] = { DATA_DIR: await mkdtemp(path.join(os.tmpdir(), 'art-inventory-')), PORT: '0' };
  if (TEST_DATABASE_URL) {
    await onServer(TEST_DATABASE_URL, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  } else {
    await cp(await emptyDatabase(), path.join(env.DATA_DIR, 'database'), { recursive: true });
  }
  if (TEST_S3_URL) {
    env.S3_URL = `${TEST_S3_URL}/${name}`;
    env.S3_ACCESS_KEY_ID = TEST_S3_ACCESS_KEY_ID ?? '';
    env.S3_SECRET_ACCESS_KEY = TEST_S3_SECRET_ACCESS_KEY ?? '';
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (TEST_DATABASE_URL) await onServer(TEST_DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
