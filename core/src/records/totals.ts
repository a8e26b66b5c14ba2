import { minorUnitsPer } from '../text/money';
import type { Lot } from './lot';

export interface CurrencyTotal {
  currency: string;
  low: number;
  high: number;
}

export interface Totals {
  /** Withdrawn lots are in neither count. */
  lotCount: number;
  withoutEstimate: number;
  amounts: CurrencyTotal[];
}

/** What a lot adds to totals, in minor units. A lone figure stands for both ends. */
export function minorEstimate(
  lot: Pick<Lot, 'estimateLow' | 'estimateHigh' | 'currency'>,
): { low: number; high: number } | null {
  const low = lot.estimateLow ?? lot.estimateHigh;
  if (low === null) return null;
  const scale = minorUnitsPer(lot.currency);
  return { low: Math.round(low * scale), high: Math.round((lot.estimateHigh ?? low) * scale) };
}

/** Lots of one currency added together; `low` and `high` are in minor units. */
export interface Tally {
  currency: string;
  lotCount: number;
  estimated: number;
  low: number;
  high: number;
}

export function totalOfTallies(tallies: Iterable<Tally>): Totals {
  const totals = { lotCount: 0, withoutEstimate: 0 };
  const sums = new Map<string, { low: number; high: number }>();
  for (const { currency, lotCount, estimated, low, high } of tallies) {
    totals.lotCount += lotCount;
    totals.withoutEstimate += lotCount - estimated;
    if (estimated === 0) continue;
    const sum = sums.get(currency) ?? { low: 0, high: 0 };
    sums.set(currency, { low: sum.low + low, high: sum.high + high });
  }
  const amounts = [...sums]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, { low, high }]) => {
      const scale = minorUnitsPer(currency);
      return { currency, low: low / scale, high: high / scale };
    });
  return { ...totals, amounts };
}

export function totalOfLots(
  lots: Pick<Lot, 'estimateLow' | 'estimateHigh' | 'currency' | 'outcome'>[],
): Totals {
  return totalOfTallies(
    lots
      .filter((lot) => lot.outcome !== 'withdrawn')
      .map((lot) => {
        const estimate = minorEstimate(lot);
        const { low, high } = estimate ?? { low: 0, high: 0 };
        return { currency: lot.currency, lotCount: 1, estimated: estimate ? 1 : 0, low, high };
      }),
  );
}
