import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Queries } from '../database';
import {
  appliedChanges,
  commits,
  exportJobs,
  invitations,
  organisations,
  photoFiles,
  records,
  sessions,
  users,
} from './schema';

const { passwordHash: _passwordHash, ...profileColumns } = getTableColumns(users);
const { codeHash: _codeHash, ...invitationColumns } = getTableColumns(invitations);

type Subject = { email: string } | { orgId: string };

const about = (table: typeof users | typeof invitations, subject: Subject) =>
  'email' in subject ? eq(table.email, subject.email) : eq(table.orgId, subject.orgId);

const userIdsOf = (db: Queries, subject: Subject) =>
  db.select({ id: users.id }).from(users).where(about(users, subject));

/** All that is kept about a person or an organisation's people, removed members included. No secrets. */
export async function accountData(db: Queries, subject: Subject) {
  const { userId, createdAt, usedAt } = sessions;
  return {
    users: await db.select(profileColumns).from(users).where(about(users, subject)),
    invitations: await db.select(invitationColumns).from(invitations).where(about(invitations, subject)),
    sessions: await db
      .select({ userId, createdAt, usedAt })
      .from(sessions)
      .where(inArray(userId, userIdsOf(db, subject))),
    exports: await db
      .select()
      .from(exportJobs)
      .where(inArray(exportJobs.userId, userIdsOf(db, subject))),
  };
}

/** Sessions go with their user. */
export async function deleteAccounts(tx: Queries, subject: Subject): Promise<void> {
  await tx.delete(exportJobs).where(inArray(exportJobs.userId, userIdsOf(tx, subject)));
  await tx.delete(invitations).where(about(invitations, subject));
  await tx.delete(users).where(about(users, subject));
}

export async function deleteOrganisation(tx: Queries, orgId: string): Promise<void> {
  // First, because it waits for a sync that is under way, whose rows then go too.
  await tx.delete(organisations).where(eq(organisations.id, orgId));
  for (const table of [records, commits, appliedChanges, photoFiles]) {
    await tx.delete(table).where(eq(table.orgId, orgId));
  }
}
