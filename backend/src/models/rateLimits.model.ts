import { and, gt, inArray, sql } from 'drizzle-orm';
import type { Queries } from '../database';
import { rateLimits } from './schema';

export type Tally = typeof rateLimits.$inferSelect;

/** Counts one more hit in the key's window, or opens a new window if the last has ended. */
export async function addHit(db: Queries, key: string, windowMs: number): Promise<Tally> {
  const first = { key, hits: 1, resetsAt: new Date(Date.now() + windowMs) };
  const running = gt(rateLimits.resetsAt, new Date());
  const [tally] = await db
    .insert(rateLimits)
    .values(first)
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${running} then ${rateLimits.hits} + 1 else 1 end`,
        resetsAt: sql`case when ${running} then ${rateLimits.resetsAt} else excluded.resets_at end`,
      },
    })
    .returning();
  return tally ?? first;
}

export function runningTallies(db: Queries, keys: string[]): Promise<Tally[]> {
  return db
    .select()
    .from(rateLimits)
    .where(and(inArray(rateLimits.key, keys), gt(rateLimits.resetsAt, new Date())));
}

export async function clearTallies(db: Queries, keys: string[]): Promise<void> {
  await db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
