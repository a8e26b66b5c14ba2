import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../database';
import { records } from './schema';

const lots = alias(records, 'lots');

/** A photo whose record has not synced yet counts as live. */
export async function photoStanding(db: Queries, orgId: string, id: string) {
  const [row] = await db
    .select({ erased: records.erased, deletedAt: records.deletedAt, lotDeletedAt: lots.deletedAt })
    .from(records)
    .leftJoin(lots, and(eq(lots.orgId, records.orgId), eq(lots.id, records.parentId)))
    .where(and(eq(records.orgId, orgId), eq(records.id, id)));
  if (row?.erased) return 'erased';
  return row?.deletedAt || row?.lotDeletedAt ? 'deleted' : 'live';
}
