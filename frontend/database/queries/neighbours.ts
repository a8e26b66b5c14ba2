import type { Lot } from '@art-inventory/core';
import type { Tx } from '../tx';

export interface Neighbours {
  previousId: string | null;
  nextId: string | null;
  /** The next other lot to review; after the last one it starts again from the first. */
  nextToReviewId: string | null;
  /** This lot included, if it is one of them. */
  toReviewCount: number;
}

export async function neighboursOf(
  tx: Tx,
  lot: Pick<Lot, 'id' | 'inventoryId' | 'lotNumber'>,
): Promise<Neighbours> {
  const nearest = (condition: string, order = 'ASC') =>
    `(SELECT id FROM lot_index WHERE inventory_id = ?1 AND ${condition} ORDER BY lot_number ${order}, id ${order} LIMIT 1)`;
  const after = '(lot_number, id) > (?2, ?3)';
  const before = '(lot_number, id) < (?2, ?3)';
  const [row] = await tx.all<Neighbours>(
    `SELECT ${nearest(before, 'DESC')} AS previousId, ${nearest(after)} AS nextId,
       coalesce(${nearest(`to_review AND ${after}`)}, ${nearest(`to_review AND ${before}`)}) AS nextToReviewId,
       (SELECT count(*) FROM lot_index WHERE inventory_id = ?1 AND to_review) AS toReviewCount`,
    lot.inventoryId,
    lot.lotNumber,
    lot.id,
  );
  return row ?? { previousId: null, nextId: null, nextToReviewId: null, toReviewCount: 0 };
}
