import { and, eq, gt, isNull, ne } from 'drizzle-orm';
import type { Queries } from '../database';
import { organisations, secrets, sessions, users } from './schema';
import { userColumns } from './users.model';

export async function insertSession(db: Queries, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function findSession(db: Queries, id: string, usedAfter: Date) {
  const [row] = await db
    .select({ ...userColumns, usedAt: sessions.usedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(sessions.id, id), gt(sessions.usedAt, usedAfter), isNull(users.removedAt)));
  return row;
}

export async function touchSession(db: Queries, id: string): Promise<void> {
  await db.update(sessions).set({ usedAt: new Date() }).where(eq(sessions.id, id));
}

export async function deleteSession(db: Queries, id: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteSessionsOf(db: Queries, userId: string, keptId = ''): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, keptId)));
}

/** The first server to start stores its candidate, and every server then uses that one. */
export async function sharedSecret(db: Queries, name: string, candidate: string): Promise<string> {
  const [row] = await db
    .insert(secrets)
    .values({ name, value: candidate })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return row?.value ?? candidate;
}
