import { useState } from 'react';
import { pageOfLots, type LotFilter, type LotSummary } from '@/database/queries/lots';
import { lotsNeedingAttention, totalOfMatches } from '@/database/queries/totals';
import { useLiveQuery } from '@/hooks/useLiveQuery';

/** More rows than a tall window shows. The page in view and one on each side are held. */
const PAGE = 16;
const HELD = 3 * PAGE;

export interface LotWindow {
  /** The filter that these rows answer, which may be one behind the one asked for. */
  filter: LotFilter;
  offset: number;
  rows: LotSummary[];
}

/**
 * The lots around the scroll position, then the figures about all of them. Rows come first and
 * apart, since they cost the same at any size and the figures take a pass over the inventory.
 */
export function useLotListing(inventoryId: string, filter: LotFilter) {
  const [scrolled, setScrolled] = useState({ filter, offset: 0 });
  const offset = scrolled.filter === filter ? scrolled.offset : 0;

  const held = useLiveQuery(
    async (tx): Promise<LotWindow> => ({
      filter,
      offset,
      rows: await pageOfLots(tx, inventoryId, filter, { offset, limit: HELD }),
    }),
    [inventoryId, filter, offset],
  );
  const counted = useLiveQuery(
    async (tx) => ({ filter, totals: await totalOfMatches(tx, inventoryId, filter) }),
    [inventoryId, filter],
  );
  const attention = useLiveQuery((tx) => lotsNeedingAttention(tx, inventoryId), [inventoryId]);

  function follow(firstInView: number) {
    const wanted = Math.max(0, Math.floor(firstInView / PAGE) - 1) * PAGE;
    if (held && wanted !== offset) setScrolled({ filter: held.filter, offset: wanted });
  }

  let length = held ? held.offset + held.rows.length : 0;
  const heldTheEnd = held && held.rows.length < HELD && (held.rows.length > 0 || held.offset === 0);
  if (!heldTheEnd && counted && counted.filter === held?.filter) length = counted.totals.listed;

  return { held, length, follow, totals: counted?.totals, attention };
}

export type LotListing = ReturnType<typeof useLotListing>;
