import { Refusal } from '../api/errors';
import type { RenumberRequest } from '../api/sync';
import type { Inventory } from '../records/inventory';
import type { Lot } from '../records/lot';
import { firstFreeNumber, joinRuns, type NumberRuns } from '../records/numberRuns';

type Numbered = Pick<Lot, 'id' | 'lotNumber'>;

export interface Renumbering {
  id: string;
  from: number;
  to: number;
}

/** Old and new numbers of the live lots, in their order. The preview and the server share it. */
export function planRenumbering(liveLots: Numbered[]): Renumbering[] {
  return [...liveLots]
    .sort((a, b) => a.lotNumber - b.lotNumber)
    .map(({ id, lotNumber }, index) => ({ id, from: lotNumber, to: index + 1 }));
}

export function numbersOf(lots: Pick<Lot, 'lotNumber'>[]): NumberRuns {
  return joinRuns(lots.map(({ lotNumber }) => [lotNumber, lotNumber]));
}

/**
 * The records that Renumber changes. Deleted lots get a number if they come back. A repeat changes
 * nothing, and a preview that no longer matches is refused.
 */
export function renumberAsPreviewed(
  inventory: Inventory,
  liveLots: Lot[],
  preview: RenumberRequest,
): (Inventory | Lot)[] {
  const plan = planRenumbering(liveLots);
  if (inventory.numbering > preview.numbering && plan.every(({ from, to }) => from === to)) return [];
  const sameNumbers = numbersOf(liveLots).join() === preview.liveNumbers.join();
  if (inventory.numbering !== preview.numbering || !sameNumbers) {
    throw new Refusal('numbers_changed', 'The lots have changed since the preview.');
  }
  const numbering = inventory.numbering + 1;
  const newNumbers = new Map(plan.map(({ id, to }) => [id, to]));
  const lots = liveLots.map((lot) => {
    const lotNumber = newNumbers.get(lot.id) ?? lot.lotNumber;
    const formerNumber = lotNumber === lot.lotNumber ? lot.formerNumber : lot.lotNumber;
    const relabelFrom = lot.relabelFrom === lotNumber ? null : lot.relabelFrom;
    return { ...lot, lotNumber, formerNumber, relabelFrom, numbering };
  });
  return [{ ...inventory, numbering, usedNumbers: numbersOf(lots) }, ...lots];
}

/**
 * The number that a lot gets when it asks for `wanted`. If that is taken, the lot goes to the end
 * of that run, past the numbers that its device has given to lots which are still on their way.
 */
export function grantNumber(used: NumberRuns, claimed: NumberRuns, wanted: number): number {
  if (firstFreeNumber(used, wanted) === wanted) return wanted;
  return firstFreeNumber(joinRuns(used, claimed), wanted);
}
