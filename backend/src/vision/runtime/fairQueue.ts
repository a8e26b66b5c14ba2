export interface Waiting {
  orgId: string;
  /** Places that it takes up. */
  size: number;
}

const sizeOf = (line: Waiting[]) => line.reduce((sum, { size }) => sum + size, 0);

/** A bounded queue in which organisations take turns. */
export class FairQueue<Item extends Waiting> {
  /** In the order of their next turns. */
  private readonly lines = new Map<string, Item[]>();

  constructor(private readonly capacity: number) {}

  get empty(): boolean {
    return this.lines.size === 0;
  }

  /** Returns those turned away to stay within capacity: the newest of whoever holds the most places. */
  add(item: Item): Item[] {
    const own = [...(this.lines.get(item.orgId) ?? []), item];
    this.lines.set(item.orgId, own);

    const turnedAway: Item[] = [];
    while (sizeOf([...this.lines.values()].flat()) > this.capacity) {
      const longest = [...this.lines.values()].reduce((a, b) => (sizeOf(b) > sizeOf(a) ? b : a), own);
      const newest = longest.slice(-1);
      newest.forEach((last) => this.remove(last));
      turnedAway.push(...newest);
    }
    return turnedAway;
  }

  take(): Item | undefined {
    for (const [orgId, [first, ...rest]] of this.lines) {
      this.lines.delete(orgId);
      if (rest.length > 0) this.lines.set(orgId, rest);
      return first;
    }
    return undefined;
  }

  /** False if it had already left. */
  remove(item: Item): boolean {
    const line = this.lines.get(item.orgId) ?? [];
    const place = line.indexOf(item);
    if (place < 0) return false;
    line.splice(place, 1);
    if (line.length === 0) this.lines.delete(item.orgId);
    return true;
  }
}
