import { and, eq, gt, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { Queries } from '../database';
import { isAmong } from './among';
import { exportJobs, organisations, records } from './schema';

export type ExportRow = typeof exportJobs.$inferSelect;
export type ExportKey = Pick<ExportRow, 'orgId' | 'id'>;

const NOW = sql`now()`;
const isExport = ({ orgId, id }: ExportKey) => and(eq(exportJobs.orgId, orgId), eq(exportJobs.id, id));
const isLive = (orgId: string) => and(eq(records.orgId, orgId), isNull(records.deletedAt));
const isLotOf = (inventoryId: string) => and(eq(records.parentId, inventoryId), eq(records.kind, 'lot'));

export async function insertExport(tx: Queries, values: typeof exportJobs.$inferInsert): Promise<ExportRow> {
  const [row] = await tx.insert(exportJobs).values(values).returning();
  return row as ExportRow;
}

/** Nothing once it has expired, or its inventory has been deleted. */
export async function findExport(tx: Queries, key: ExportKey): Promise<ExportRow | undefined> {
  const [found] = await tx
    .select({ row: exportJobs })
    .from(exportJobs)
    .innerJoin(records, and(isLive(key.orgId), eq(records.id, exportJobs.inventoryId)))
    .where(and(isExport(key), gt(exportJobs.expiresAt, NOW)));
  return found?.row;
}

/** Of several workers, one gets the row. */
export async function claimExport(tx: Queries, key: ExportKey): Promise<ExportRow | undefined> {
  const [row] = await tx
    .update(exportJobs)
    .set({ state: 'running', progress: 0, heardAt: NOW, attempt: sql`${exportJobs.attempt} + 1` })
    .where(and(isExport(key), eq(exportJobs.state, 'queued')))
    .returning();
  return row;
}

export type ExportNews = Partial<Pick<ExportRow, 'state' | 'progress' | 'error' | 'expiresAt'>>;

/** False when the export is no longer this attempt's: it was erased, or handed to another worker. */
export async function reportOnExport(tx: Queries, claimed: ExportRow, news: ExportNews): Promise<boolean> {
  // Progress is not worth a wait for the disk, which the export itself keeps busy.
  if (!news.state) await tx.execute(sql`set local synchronous_commit = off`);
  const rows = await tx
    .update(exportJobs)
    .set({ ...news, heardAt: NOW })
    .where(and(isExport(claimed), eq(exportJobs.state, 'running'), eq(exportJobs.attempt, claimed.attempt)))
    .returning({ id: exportJobs.id });
  return rows.length > 0;
}

/** Marks as queued the unfinished exports of every organisation that nobody has reported on lately. */
export function releaseSilentExports(db: Queries, seconds: number): Promise<ExportKey[]> {
  return db
    .update(exportJobs)
    .set({ state: 'queued', heardAt: NOW })
    .where(
      and(
        inArray(exportJobs.state, ['queued', 'running']),
        lt(exportJobs.heardAt, sql`now() - make_interval(secs => ${seconds})`),
      ),
    )
    .returning({ orgId: exportJobs.orgId, id: exportJobs.id });
}

export async function liveInventory(tx: Queries, orgId: string, id: string) {
  const [row] = await tx
    .select({ inventory: records.body, organisation: organisations.name })
    .from(records)
    .innerJoin(organisations, eq(organisations.id, records.orgId))
    .where(and(isLive(orgId), eq(records.id, id)));
  return row?.inventory.kind === 'inventory' ? { ...row, inventory: row.inventory } : undefined;
}

export async function hasLiveLot(tx: Queries, orgId: string, inventoryId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: records.id })
    .from(records)
    .where(and(isLive(orgId), isLotOf(inventoryId)))
    .limit(1);
  return rows.length > 0;
}

// One value crosses the embedded database's boundary several times faster than a row apiece.

export async function liveLotIds(tx: Queries, orgId: string, inventoryId: string): Promise<string[]> {
  const [row] = await tx
    .select({ ids: sql<string | null>`string_agg(${records.id}::text, ',')` })
    .from(records)
    .where(and(isLive(orgId), isLotOf(inventoryId)));
  return row?.ids?.split(',') ?? [];
}

/** The live records with these ids, or with these parents, as the text of a JSON array. */
export async function liveRecordsJson(
  tx: Queries,
  orgId: string,
  by: 'id' | 'parentId',
  ids: string[],
): Promise<string> {
  const [row] = await tx
    .select({ bodies: sql<string | null>`string_agg(${records.body}::text, ',')` })
    .from(records)
    .where(and(isLive(orgId), isAmong(records[by], ids)));
  return `[${row?.bodies ?? ''}]`;
}
