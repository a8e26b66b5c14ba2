import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from '../database';
import { isAmong, uuidArray } from './among';
import { appliedChanges, commits, organisations, photoFiles } from './schema';

export interface Head {
  counter: number;
  commit: string | null;
}

/**
 * With `lock`, other writers wait until this transaction ends. Sequence numbers then become
 * visible in order, so a cursor never skips a record.
 */
export async function headOf(tx: Queries, orgId: string, { lock = false } = {}): Promise<Head | undefined> {
  const query = tx
    .select({ counter: organisations.recordCounter, commit: organisations.lastCommit })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  return (await (lock ? query.for('no key update') : query))[0];
}

export async function advanceHead(tx: Queries, orgId: string, recordCounter: number): Promise<void> {
  const id = randomUUID();
  await knownCommits.add(tx, orgId, [id]);
  await tx.update(organisations).set({ recordCounter, lastCommit: id }).where(eq(organisations.id, orgId));
}

function idSet(table: typeof commits | typeof appliedChanges | typeof photoFiles) {
  return {
    /** Those of the ids that the set holds. */
    async among(tx: Queries, orgId: string, ids: string[]): Promise<Set<string>> {
      if (ids.length === 0) return new Set();
      const rows = await tx
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.orgId, orgId), isAmong(table.id, ids)));
      return new Set(rows.map(({ id }) => id));
    },
    async add(tx: Queries, orgId: string, ids: string[]): Promise<void> {
      if (ids.length === 0) return;
      await tx.execute(
        sql`insert into ${table} (org_id, id) select ${orgId}, unnest(${uuidArray(ids)}) on conflict do nothing`,
      );
    },
  };
}

export const knownCommits = idSet(commits);
export const appliedChangeIds = idSet(appliedChanges);
export const storedPhotoIds = idSet(photoFiles);
