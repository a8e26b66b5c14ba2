import { fold } from '@art-inventory/core';
import type { Tx } from '../tx';
import { liveInventories } from './inventories';

/** Each value once, in the spelling met first. */
function distinct(values: (string | null)[]): string[] {
  const spellings = new Map<string, string>();
  for (const value of values) {
    const key = fold(value ?? '');
    if (value && key && !spellings.has(key)) spellings.set(key, value.trim());
  }
  return [...spellings.values()];
}

/** What the organisation has typed in a field of its lots: this inventory's first, latest first. */
export async function earlierLotValues(
  tx: Tx,
  field: 'room' | 'materials',
  inventoryId: string,
): Promise<string[]> {
  const rows = await tx.all<{ value: string }>(
    `SELECT ${field} AS value FROM lot_index WHERE ${field} <> '' GROUP BY ${field}
     ORDER BY max(inventory_id = ?) DESC, max(updated_at) DESC LIMIT 500`,
    inventoryId,
  );
  return distinct(rows.map(({ value }) => value));
}

/** What the organisation has typed in its inventories, latest first. */
export async function earlierInventoryValues(
  tx: Tx,
): Promise<Record<'clientName' | 'saleRef' | 'location', string[]>> {
  const inventories = (await liveInventories(tx)).sort((a, b) => b.updatedAt - a.updatedAt);
  return {
    clientName: distinct(inventories.map(({ clientName }) => clientName)),
    saleRef: distinct(inventories.map(({ saleRef }) => saleRef)),
    location: distinct(inventories.map(({ location }) => location)),
  };
}

/** The values to offer for what is typed so far; those that start with it come first. */
export function suggestFrom(values: string[], typed: string, limit = 6): string[] {
  const wanted = fold(typed);
  return values
    .map((value) => ({ value, at: fold(value).indexOf(wanted) }))
    .filter(({ value, at }) => at >= 0 && value !== typed)
    .sort((a, b) => Math.sign(a.at) - Math.sign(b.at))
    .slice(0, limit)
    .map(({ value }) => value);
}
