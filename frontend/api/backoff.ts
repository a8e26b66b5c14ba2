const FIRST_MS = 250;
const LONGEST_MS = 30_000;

/** Waits that double after each failure in a row, spread so that devices don't all return at once. */
export class Backoff {
  private failures = 0;

  next(atLeastMs = 0): number {
    const wait = Math.min(LONGEST_MS, FIRST_MS * 2 ** this.failures++);
    return Math.max(atLeastMs, wait * (0.75 + Math.random() / 4));
  }

  reset(): void {
    this.failures = 0;
  }
}
