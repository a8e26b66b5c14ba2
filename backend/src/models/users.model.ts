import type { Member, User } from '@art-inventory/core';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Queries } from '../database';
import { organisations, users } from './schema';

type UserRow = typeof users.$inferInsert;

const memberColumns = { id: users.id, email: users.email, displayName: users.displayName, role: users.role };

export const userColumns = {
  ...memberColumns,
  orgId: users.orgId,
  orgName: organisations.name,
  locale: users.locale,
  defaultCurrency: users.defaultCurrency,
  defaultUnit: users.defaultUnit,
};

const current = (condition: SQL) => and(condition, isNull(users.removedAt));

interface Account {
  user: User;
  passwordHash: string;
}

async function findAccount(db: Queries, condition: SQL): Promise<Account | undefined> {
  const [row] = await db
    .select({ ...userColumns, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(current(condition))
    .limit(1);
  if (!row) return undefined;
  const { passwordHash, ...user } = row;
  return { user, passwordHash };
}

export const accountByEmail = (db: Queries, email: string) => findAccount(db, eq(users.email, email));
export const accountById = (db: Queries, id: string) => findAccount(db, eq(users.id, id));
export const anyAdminExists = async (db: Queries) => !!(await findAccount(db, eq(users.role, 'admin')));

export function listMembers(db: Queries, orgId: string): Promise<Member[]> {
  return db
    .select(memberColumns)
    .from(users)
    .where(current(eq(users.orgId, orgId)))
    .orderBy(users.email);
}

/** A member who was removed from this organisation gets their id and preferences back. */
export async function admitUser(db: Queries, user: UserRow): Promise<void> {
  await db
    .insert(users)
    .values(user)
    .onConflictDoUpdate({
      target: [users.orgId, users.email],
      set: { role: user.role, passwordHash: user.passwordHash, removedAt: null },
    });
}

export async function updateUser(db: Queries, id: string, changes: Partial<UserRow>): Promise<void> {
  await db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id));
}

/** Holds off a reset or a removal until the transaction ends. False if one came first. */
export async function holdPassword(db: Queries, { user, passwordHash }: Account): Promise<boolean> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(and(current(eq(users.id, user.id)), eq(users.passwordHash, passwordHash)))
    .for('no key update');
  return rows.length > 0;
}
