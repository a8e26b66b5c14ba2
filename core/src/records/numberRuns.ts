import { z } from 'zod';
import { LIMITS } from '../limits';

export const lotNumberSchema = z.int().min(1).max(LIMITS.lotNumber);

/** A set of lot numbers as sorted, separate runs: `[[1, 12], [501, 520]]`. */
export const numberRunsSchema = z.array(z.tuple([lotNumberSchema, lotNumberSchema]));
export type NumberRuns = z.infer<typeof numberRunsSchema>;

export function joinRuns(...sets: NumberRuns[]): NumberRuns {
  const joined: NumberRuns = [];
  for (const [first, last] of sets.flat().sort((a, b) => a[0] - b[0])) {
    const previous = joined[joined.length - 1];
    if (previous && first <= previous[1] + 1) previous[1] = Math.max(previous[1], last);
    else joined.push([first, last]);
  }
  return joined;
}

export function withNumber(runs: NumberRuns, number: number): NumberRuns {
  return joinRuns(runs, [[number, number]]);
}

/** The first number outside the runs, from `start` up. */
export function firstFreeNumber(runs: NumberRuns, start: number): number {
  const run = runs.find(([first, last]) => first <= start && start <= last);
  if (!run) return start;
  return run[1] < LIMITS.lotNumber || start === 1 ? run[1] + 1 : firstFreeNumber(runs, 1);
}
