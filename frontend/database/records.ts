import type { RecordKind, RecordOf, SyncedRecord } from '@art-inventory/core';
import { EACH, type SqlValue, type Tx } from './tx';

/** A record as this device shows it, in SQL. */
export const BODY = 'coalesce(records.local, records.server)';

export async function selectRecords<R extends SyncedRecord>(
  tx: Tx,
  where: string,
  ...params: SqlValue[]
): Promise<R[]> {
  const rows = await tx.all<{ body: string }>(
    `SELECT ${BODY} AS body FROM records WHERE ${where}`,
    ...params,
  );
  return rows.map(({ body }) => JSON.parse(body) as R);
}

/** In no particular order, deleted ones included. */
export function readRecords<Kind extends RecordKind>(tx: Tx, kind: Kind, ids: string[]) {
  return selectRecords<RecordOf<Kind>>(tx, `id IN ${EACH} AND kind = ?`, JSON.stringify(ids), kind);
}

export async function readRecord<Kind extends RecordKind>(
  tx: Tx,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | undefined> {
  return (await readRecords(tx, kind, [id]))[0];
}

/** The lots of inventories or the photos of lots, deleted ones included. */
export function readChildren<Kind extends 'lot' | 'photo'>(tx: Tx, kind: Kind, parentIds: string[]) {
  return selectRecords<RecordOf<Kind>>(
    tx,
    `parent_id IN ${EACH} AND kind = ?`,
    JSON.stringify(parentIds),
    kind,
  );
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
