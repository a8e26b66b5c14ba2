import { parentIdOf, type SyncedRecord } from '@art-inventory/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../database';
import { isAmong } from './among';
import { records } from './schema';

async function recordsWhere(tx: Queries, orgId: string, condition: SQL): Promise<SyncedRecord[]> {
  const rows = await tx
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.orgId, orgId), condition));
  return rows.map(({ body }) => body);
}

/** In no particular order, deleted ones included. */
export function recordsById(tx: Queries, orgId: string, ids: string[]): Promise<SyncedRecord[]> {
  return recordsWhere(tx, orgId, isAmong(records.id, ids));
}

/** The lots of inventories or the photos of lots, deleted ones included. */
export function childrenOf(tx: Queries, orgId: string, parentIds: string[]): Promise<SyncedRecord[]> {
  return recordsWhere(tx, orgId, isAmong(records.parentId, parentIds));
}

/** As stored JSON: a page goes to a phone as it is, and parsing it would be most of a sync's work. */
export async function recordsBetween(tx: Queries, orgId: string, after: number, upTo: number, limit: number) {
  const { rows } = await tx.execute<{ id: string; seq: number; json: string }>(sql`
    select id, seq, body::text as json from ${records}
    where org_id = ${orgId} and seq > ${after} and seq <= ${upTo} order by seq limit ${limit}`);
  return rows;
}

/** Numbers the records from `firstSeq` on. One parameter carries them all, which is several times faster. */
export async function putRecords(
  tx: Queries,
  orgId: string,
  firstSeq: number,
  written: SyncedRecord[],
): Promise<void> {
  const rows = written.map((record, index) => ({
    id: record.id,
    kind: record.kind,
    parent_id: parentIdOf(record),
    seq: firstSeq + index,
    deleted: record.deletedAt !== null,
    erased: record.erased,
    // As a string, since PostgreSQL cannot look inside JSON that holds U+0000.
    body: JSON.stringify(record),
  }));
  // The time of deletion is the server's own: retention must not depend on a phone's clock.
  await tx.execute(sql`
    insert into ${records} (org_id, id, kind, parent_id, seq, deleted_at, erased, body)
    select ${orgId}, id, kind, parent_id, seq, case when deleted then now() end, erased, body::json
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given (id uuid, kind text, parent_id uuid, seq bigint, deleted boolean, erased boolean, body text)
    on conflict (org_id, id) do update set
      parent_id = excluded.parent_id, seq = excluded.seq, erased = excluded.erased, body = excluded.body,
      deleted_at = case when excluded.deleted_at is not null then coalesce(${records.deletedAt}, now()) end`);
}
