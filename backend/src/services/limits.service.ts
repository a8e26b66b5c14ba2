import { Refusal, type ErrorCode } from '@art-inventory/core';
import pLimit, { type LimitFunction } from 'p-limit';
import { HOUR_MS, MINUTE_MS } from '../config/time';
import { addHit, clearTallies, runningTallies, type Tally } from '../models/rateLimits.model';
import { digestOf } from '../security/codes';
import type { Foundation } from './foundation';

/** How many failures in a quarter of an hour. An office shares an address, so that one is generous. */
const FAILURES_ALLOWED = { accountAtAddress: 10, account: 50, address: 200, codesAtAddress: 30 };
const FAILURE_WINDOW_MS = 15 * MINUTE_MS;
const FAILURES: ErrorCode[] = ['wrong_credentials', 'wrong_password', 'invitation_expired', 'email_taken'];

/** Calls by one member in an hour. A catch-up of 1,000 lots is 1,000 drafts and up to 30,000 photos. */
const HOURLY_QUOTAS: Record<string, number> = {
  uploadPhoto: 100_000,
  draft: 20_000,
  startExport: 1000,
  invite: 1000,
};

const HEAVY_UPLOADS_AT_ONCE = 2;

interface Allowance {
  key: string;
  allowed: number;
}

function allowance(rule: keyof typeof FAILURES_ALLOWED, ...subject: string[]): Allowance {
  return { key: digestOf(JSON.stringify([rule, ...subject])), allowed: FAILURES_ALLOWED[rule] };
}

const accountAllowances = (email: string, address: string) => [
  allowance('accountAtAddress', email, address),
  allowance('account', email),
];

function tooMany({ resetsAt }: Tally): Refusal {
  const seconds = Math.max(1, Math.ceil((resetsAt.getTime() - Date.now()) / 1000));
  return new Refusal(
    'rate_limited',
    `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
    seconds,
  );
}

/** The tallies are in the database, so that all servers share them. */
export function createLimitService({ database: { unscoped: db } }: Foundation) {
  // Attempts take turns, or a burst would pass the check before its first failure was counted.
  const oneAtATime = pLimit(1);
  const heavyUploads = new Map<string, LimitFunction>();

  const countingFailures = <Result>(allowances: Allowance[], attempt: () => Promise<Result>) =>
    oneAtATime(async () => {
      const tallies = await runningTallies(
        db,
        allowances.map(({ key }) => key),
      );
      const spent = tallies.find((tally) =>
        allowances.some(({ key, allowed }) => key === tally.key && tally.hits >= allowed),
      );
      if (spent) throw tooMany(spent);
      try {
        return await attempt();
      } catch (error) {
        if (error instanceof Refusal && FAILURES.includes(error.code)) {
          for (const { key } of allowances) await addHit(db, key, FAILURE_WINDOW_MS);
        }
        throw error;
      }
    });

  return {
    passwordAttempt: <Result>(email: string, address: string, attempt: () => Promise<Result>) =>
      countingFailures([...accountAllowances(email, address), allowance('address', address)], attempt),

    codeAttempt: <Result>(address: string, attempt: () => Promise<Result>) =>
      countingFailures([allowance('codesAtAddress', address)], attempt),

    /** After a reset, the guesses at the old password no longer keep its owner out. */
    forgive: (email: string, address: string) =>
      clearTallies(
        db,
        accountAllowances(email, address).map(({ key }) => key),
      ),

    /** Bounds the memory that a member's uploads hold. By member, so that a slow link delays no colleague. */
    inTurn(userId: string, upload: () => Promise<void>): Promise<void> {
      const queue = heavyUploads.get(userId) ?? pLimit(HEAVY_UPLOADS_AT_ONCE);
      heavyUploads.set(userId, queue);
      return queue(upload);
    },

    async spendQuota(endpoint: string, userId: string): Promise<void> {
      const quota = HOURLY_QUOTAS[endpoint];
      if (!quota) return;
      const tally = await addHit(db, digestOf(`${endpoint} ${userId}`), HOUR_MS);
      if (tally.hits > quota) throw tooMany(tally);
    },
  };
}
