// Rows travel in PostgreSQL's own text form, which either database reads back exactly.
import { is, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from '../database';
import * as schema from './schema';

const PAGE_ROWS = 2000;

/** Attempt counts expire within the hour, and an export can be made again. */
const LEFT_OUT: PgTable[] = [schema.rateLimits, schema.exportJobs];

function depthOf(table: PgTable): number {
  const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
  return Math.max(-1, ...parents.filter((parent) => parent !== table).map(depthOf)) + 1;
}

/** Each comes after the tables that it refers to. */
export const BACKED_UP_TABLES = Object.values<unknown>(schema)
  .filter((value) => is(value, PgTable))
  .filter((table) => !LEFT_OUT.includes(table))
  .sort((a, b) => depthOf(a) - depthOf(b))
  .map((table) => getTableConfig(table).name);

export async function* pagesOf(tx: Queries, table: string): AsyncGenerator<string[]> {
  await tx.execute(sql`set local datestyle = 'ISO'`);
  await tx.execute(
    sql`declare pages cursor for select stored::text as line from ${sql.identifier(table)} stored`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(sql.raw(`fetch ${PAGE_ROWS} from pages`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await tx.execute(sql`close pages`);
}

/** `page` is the JSON of one of `pagesOf`. */
export async function insertPage(tx: Queries, table: string, page: string): Promise<void> {
  const name = sql.identifier(table);
  // Without `offset 0`, each row would be parsed once for each of its columns.
  await tx.execute(sql`
    insert into ${name} select (parsed).*
    from (select line::${name} as parsed from json_array_elements_text(${page}::text::json) line offset 0) page`);
}

export async function clearTables(tx: Queries): Promise<void> {
  for (const name of BACKED_UP_TABLES.toReversed())
    await tx.execute(sql`delete from ${sql.identifier(name)}`);
}

export const storedPhotos = (tx: Queries) =>
  tx.select({ orgId: schema.photoFiles.orgId, id: schema.photoFiles.id }).from(schema.photoFiles);
