import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../database';
import { organisations } from './schema';

export async function insertOrganisation(db: Queries, name: string): Promise<string> {
  const id = crypto.randomUUID();
  await db.insert(organisations).values({ id, name });
  return id;
}

export function listOrganisations(db: Queries) {
  return db.select({ id: organisations.id, name: organisations.name }).from(organisations);
}

/** Makes changes to one organisation's members take turns, until the transaction ends. */
export async function lockOrganisation(db: Queries, orgId: string): Promise<void> {
  await db
    .select({ id: organisations.id })
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
}

/** Makes the creation of organisations take turns, until the transaction ends. */
export async function lockFounding(db: Queries): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('art-inventory founding'))`);
}
