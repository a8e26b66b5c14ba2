import { and, eq, isNotNull, lt, lte, ne, not, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queries } from '../database';
import { isAmong } from './among';
import {
  appliedChanges,
  commits,
  exportJobs,
  invitations,
  organisations,
  photoFiles,
  rateLimits,
  records,
  sessions,
  users,
} from './schema';

const parents = alias(records, 'parents');
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export async function deletedBefore(tx: Queries, orgId: string, cutoff: Date, limit: number) {
  const rows = await tx
    .select({ body: records.body })
    .from(records)
    .where(and(eq(records.orgId, orgId), lte(records.deletedAt, cutoff), not(records.erased)))
    .limit(limit);
  return rows.map(({ body }) => body);
}

/** A restored server can hear of a lot's erasure from a phone that never had all of its photos. */
export async function photosOfErasedLots(tx: Queries, orgId: string, limit: number) {
  const rows = await tx
    .select({ body: records.body })
    .from(records)
    .innerJoin(parents, and(eq(parents.orgId, records.orgId), eq(parents.id, records.parentId)))
    .where(
      and(eq(records.orgId, orgId), eq(records.kind, 'photo'), not(records.erased), eq(parents.erased, true)),
    )
    .limit(limit);
  return rows.map(({ body }) => body);
}

const recordOfFile = and(eq(records.orgId, photoFiles.orgId), eq(records.id, photoFiles.id));

export async function filesOfErasedPhotos(tx: Queries, orgId: string): Promise<string[]> {
  return idsOf(
    await tx
      .select({ id: photoFiles.id })
      .from(photoFiles)
      .innerJoin(records, recordOfFile)
      .where(and(eq(photoFiles.orgId, orgId), eq(records.erased, true))),
  );
}

/** Forgets the uploads whose record never came, and returns their ids. */
export async function dropUnclaimedFiles(
  tx: Queries,
  orgId: string,
  uploadedBefore: Date,
): Promise<string[]> {
  const photoRecord = tx
    .select({ id: records.id })
    .from(records)
    .where(and(recordOfFile, eq(records.kind, 'photo')));
  return idsOf(
    await tx
      .delete(photoFiles)
      .where(and(eq(photoFiles.orgId, orgId), lt(photoFiles.at, uploadedBefore), notExists(photoRecord)))
      .returning({ id: photoFiles.id }),
  );
}

export async function dropFiles(tx: Queries, orgId: string, ids: string[]): Promise<void> {
  await tx.delete(photoFiles).where(and(eq(photoFiles.orgId, orgId), isAmong(photoFiles.id, ids)));
}

/** All of them, without a date. */
export async function dropExports(tx: Queries, orgId: string, expiredBy?: Date): Promise<void> {
  await tx
    .delete(exportJobs)
    .where(and(eq(exportJobs.orgId, orgId), expiredBy && lte(exportJobs.expiresAt, expiredBy)));
}

export async function exportIds(tx: Queries, orgId: string): Promise<string[]> {
  return idsOf(await tx.select({ id: exportJobs.id }).from(exportJobs).where(eq(exportJobs.orgId, orgId)));
}

/** The last commit stays: the phones of an idle organisation all name it. */
export async function pruneHistory(tx: Queries, orgId: string, cutoff: Date): Promise<void> {
  const last = tx
    .select({ id: organisations.lastCommit })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  await tx.delete(commits).where(and(eq(commits.orgId, orgId), lt(commits.at, cutoff), ne(commits.id, last)));
  await tx.delete(appliedChanges).where(and(eq(appliedChanges.orgId, orgId), lt(appliedChanges.at, cutoff)));
}

export async function pruneAccess(db: Queries, idleSince: Date): Promise<void> {
  const now = new Date();
  await db.delete(sessions).where(lt(sessions.usedAt, idleSince));
  await db.delete(invitations).where(or(lt(invitations.expiresAt, now), isNotNull(invitations.usedAt)));
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now));
}

export async function dropRemovedMembers(tx: Queries, orgId: string, cutoff: Date): Promise<void> {
  await tx.delete(users).where(and(eq(users.orgId, orgId), lte(users.removedAt, cutoff)));
}
