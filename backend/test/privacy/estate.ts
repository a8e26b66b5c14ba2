import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { untilOver } from '../exports/estate';
import { keysIn } from '../support';
import { exchange } from '../support/firstLot';

export const recordsOf = async (member) =>
  Object.fromEntries((await exchange(member)).records.map((record) => [record.id, record]));

export async function finishedExport(member, inventoryId, format = 'xlsx') {
  return (await untilOver(member, await member.call('startExport', { body: { inventoryId, format } }))).id;
}

/** Every row of every table, as text, by table. */
export async function dumpOf({ database }, schemas = ['public', 'pgboss']) {
  const { rows: tables } = await database.executeSql(
    "select schemaname || '.' || tablename as name from pg_tables where schemaname = any($1)",
    [schemas],
  );
  const dump = {};
  for (const { name } of tables) {
    dump[name] = (await database.executeSql(`select t::text as row from ${name} t order by 1`)).rows.map(
      ({ row }) => row,
    );
  }
  return dump;
}

/** The tables, stored files and files of the embedded database in which a string can be read. */
export async function placesHolding({ backend, site }, marker) {
  const tables = Object.entries(await dumpOf(backend)).filter(([, rows]) => rows.join().includes(marker));
  const places = tables.map(([name]) => name);
  for (const key of await keysIn(backend.files, '')) {
    if (key.includes(marker) || (await backend.files.read(key))?.includes(marker)) places.push(key);
  }
  for (const entry of readdirSync(site.env.DATA_DIR, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && readFileSync(file).includes(marker))
      places.push(path.relative(site.env.DATA_DIR, file));
  }
  return places;
}
