import { firstFreeNumber, joinRuns, numbersOf, withNumber, type NumberRuns } from '@art-inventory/core';
import { readRecord } from './records';
import { readSetting, writeSetting, type Settings } from './settings';
import type { Tx } from './tx';

type Own = Settings[`numbers:${string}`];

/** This device's own numbering of an inventory, and every number known to be taken. */
async function numbersIn(tx: Tx, inventoryId: string): Promise<{ own: Own; taken: NumberRuns }> {
  const inventory = await readRecord(tx, 'inventory', inventoryId);
  if (!inventory) throw new Error(`No inventory ${inventoryId} on this device.`);
  let own = await readSetting(tx, `numbers:${inventoryId}`);
  if (own?.numbering !== inventory.numbering) {
    // Renumber freed the old numbers, but not those of lots that the server has yet to place.
    const waiting = await tx.all<{ lotNumber: number }>(
      `SELECT lot_number AS lotNumber FROM changes JOIN lot_index ON lot_index.id = record_id
       WHERE inventory_id = ? AND NOT is_offer AND body ->> 'lotNumber' IS NOT NULL`,
      inventoryId,
    );
    own = { numbering: inventory.numbering, claimed: numbersOf(waiting), continueFrom: 1 };
  }
  return { own, taken: joinRuns(inventory.usedNumbers, own.claimed) };
}

export async function nextLotNumber(tx: Tx, inventoryId: string): Promise<number> {
  const { own, taken } = await numbersIn(tx, inventoryId);
  return firstFreeNumber(taken, own.continueFrom);
}

/** Makes this device go on from the first free number at or after `number`. */
export async function continueNumberingFrom(tx: Tx, inventoryId: string, number: number): Promise<void> {
  const { own } = await numbersIn(tx, inventoryId);
  await writeSetting(tx, `numbers:${inventoryId}`, { ...own, continueFrom: number });
}

export async function claimedNumbers(tx: Tx, inventoryId: string): Promise<NumberRuns> {
  return (await numbersIn(tx, inventoryId)).own.claimed;
}

/** One number for each entry: the wanted one where it is free, or else the next. */
export async function claimNumbers(
  tx: Tx,
  inventoryId: string,
  wanted: (number | undefined)[],
): Promise<number[]> {
  const { own, taken: takenBefore } = await numbersIn(tx, inventoryId);
  let taken = takenBefore;
  const numbers = wanted.map((number) => {
    const granted = firstFreeNumber(taken, number ?? own.continueFrom);
    taken = withNumber(taken, granted);
    return granted;
  });
  const claimed = joinRuns(
    own.claimed,
    numbers.map((number) => [number, number]),
  );
  await writeSetting(tx, `numbers:${inventoryId}`, { ...own, claimed });
  return numbers;
}
