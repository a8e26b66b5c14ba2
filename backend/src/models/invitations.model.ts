import { and, eq, getTableColumns, gt, isNull } from 'drizzle-orm';
import type { Queries } from '../database';
import { invitations, organisations } from './schema';

export type Invitation = typeof invitations.$inferSelect;

const isOpen = () => and(isNull(invitations.usedAt), gt(invitations.expiresAt, new Date()));

export async function insertInvitation(db: Queries, row: typeof invitations.$inferInsert): Promise<void> {
  await db.insert(invitations).values(row);
}

export async function findOpenInvitation(db: Queries, codeHash: string) {
  const [row] = await db
    .select({ ...getTableColumns(invitations), organisation: organisations.name })
    .from(invitations)
    .leftJoin(organisations, eq(organisations.id, invitations.orgId))
    .where(and(eq(invitations.codeHash, codeHash), isOpen()));
  return row;
}

export function listOpenInvitations(db: Queries, orgId: string): Promise<Invitation[]> {
  return db
    .select()
    .from(invitations)
    .where(and(eq(invitations.orgId, orgId), eq(invitations.purpose, 'join'), isOpen()))
    .orderBy(invitations.email);
}

/** False if someone else used it first. */
export async function spendInvitation(db: Queries, id: string): Promise<boolean> {
  const spent = await db
    .update(invitations)
    .set({ usedAt: new Date() })
    .where(and(eq(invitations.id, id), isOpen()))
    .returning({ id: invitations.id });
  return spent.length > 0;
}

type Match = Partial<Record<'id' | 'orgId' | 'email' | 'issuedBy' | 'purpose', string>>;

/** Deletes the unused invitations that have all of these values, and tells whether there were any. */
export async function withdrawInvitations(db: Queries, match: Match): Promise<boolean> {
  const conditions = Object.entries(match).map(([name, value]) =>
    eq(invitations[name as keyof Match], value),
  );
  const withdrawn = await db
    .delete(invitations)
    .where(and(isNull(invitations.usedAt), ...conditions))
    .returning({ id: invitations.id });
  return withdrawn.length > 0;
}
