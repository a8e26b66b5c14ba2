import { useCallback, useState } from 'react';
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
  const [scrolled, setScrolled] = useState<{ filter?: LotFilter; offset: number }>({ filter, offset: 0 });
  const offset = scrolled.filter === filter ? scrolled.offset : 0;

  const held = useLiveQuery(
    async (tx): Promise<LotWindow> => ({
      filter,
      offset,
      rows: await pageOfLots(tx, inventoryId, filter, { offset, limit: HELD }),
    }),
    [inventoryId, filter, offset],
  );
  const answered = held?.filter;
  const counted = useLiveQuery(
    async (tx) => answered && { filter: answered, totals: await totalOfMatches(tx, inventoryId, answered) },
    [inventoryId, answered],
  );
  const begun = answered !== undefined;
  const attention = useLiveQuery(
    async (tx) => (begun ? lotsNeedingAttention(tx, inventoryId) : undefined),
    [inventoryId, begun],
  );

  const follow = useCallback(
    (firstInView: number) => {
      const wanted = Math.max(0, Math.floor(firstInView / PAGE) - 1) * PAGE;
      setScrolled((before) =>
        (before.filter === answered ? before.offset : 0) === wanted
          ? before
          : { filter: answered, offset: wanted },
      );
    },
    [answered],
  );

  let length = held ? held.offset + held.rows.length : 0;
  const heldTheEnd = held && held.rows.length < HELD && (held.rows.length > 0 || held.offset === 0);
  if (!heldTheEnd && counted && counted.filter === held?.filter) length = counted.totals.listed;

  return { held, length, follow, totals: counted?.totals, attention };
}
