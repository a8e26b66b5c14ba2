import { totalOfTallies, type Tally, type Totals } from '@art-inventory/core';
import { groupBy } from '../records';
import type { Tx } from '../tx';
import { whereLots, type LotFilter } from './lots';

/** The columns of a `Tally` over `lot_index`, and `listed`, which also counts withdrawn lots. */
export const TALLY = `
  currency,
  count(*) AS listed,
  count(*) FILTER (WHERE status <> 'withdrawn') AS lotCount,
  count(low) FILTER (WHERE status <> 'withdrawn') AS estimated,
  total(low) FILTER (WHERE status <> 'withdrawn') AS low,
  total(high) FILTER (WHERE status <> 'withdrawn') AS high`;

export type TallyRow = Tally & { listed: number };

export interface LotTotals extends Totals {
  /** Withdrawn lots included. */
  listed: number;
}

export function addUp(rows: TallyRow[]): LotTotals {
  return { ...totalOfTallies(rows), listed: rows.reduce((sum, { listed }) => sum + listed, 0) };
}

export async function totalOfMatches(tx: Tx, inventoryId: string, filter: LotFilter): Promise<LotTotals> {
  const [where, ...params] = whereLots(inventoryId, filter);
  return addUp(
    await tx.all<TallyRow>(`SELECT ${TALLY} FROM lot_index WHERE ${where} GROUP BY currency`, ...params),
  );
}

export interface RoomTotals extends LotTotals {
  /** Empty for the lots that have no room. */
  room: string;
}

/** In the order in which the rooms were walked through. */
export async function totalsByRoom(tx: Tx, inventoryId: string, filter?: LotFilter): Promise<RoomTotals[]> {
  const [where, ...params] = whereLots(inventoryId, filter);
  // Beside min(), SQLite takes `room` from that same row: the spelling of the room's first lot.
  const rows = await tx.all<TallyRow & { key: string; room: string }>(
    `SELECT room_key AS key, room, min(lot_number) AS first, ${TALLY}
     FROM lot_index WHERE ${where} GROUP BY room_key, currency ORDER BY room_key = '', first`,
    ...params,
  );
  return [...groupBy(rows, ({ key }) => key).values()].map((tallies) => ({
    ...addUp(tallies),
    room: tallies[0]?.room.trim() ?? '',
  }));
}

/** How many lots wait for someone, out of `all`. */
export interface Attention {
  all: number;
  toReview: number;
  draftFailed: number;
  toRelabel: number;
}

export async function lotsNeedingAttention(tx: Tx, inventoryId: string): Promise<Attention> {
  const [row] = await tx.all<Attention>(
    `SELECT count(*) AS "all", total(to_review) AS toReview, total(ai_state = 'failed') AS draftFailed, count(relabel_from) AS toRelabel
     FROM lot_index WHERE inventory_id = ?`,
    inventoryId,
  );
  return row ?? { all: 0, toReview: 0, draftFailed: 0, toRelabel: 0 };
}
