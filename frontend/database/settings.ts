import type { Cursor, NumberRuns } from '@art-inventory/core';
import type { Tx } from './tx';

/** Small values that stay on this device. Per-inventory and per-lot keys end in the record's id. */
export interface Settings {
  device: string;
  cursor: Cursor;
  lastInventoryId: string;
  /** The inventories whose photos are kept for offline use. */
  keptInventories: string[];
  /** The room that the camera carries over. */
  [key: `room:${string}`]: string;
  [key: `numbers:${string}`]: { numbering: number; claimed: NumberRuns; continueFrom: number };
  /** A form's unsaved text, by field name. A draft leaves these fields of a lot alone. */
  [key: `typing:${string}`]: Record<string, string>;
}

export async function readSetting<Key extends keyof Settings>(
  tx: Tx,
  key: Key,
): Promise<Settings[Key] | undefined> {
  const [row] = await tx.all<{ value: string }>('SELECT value FROM settings WHERE key = ?', key);
  return row && (JSON.parse(row.value) as Settings[Key]);
}

/** `undefined` removes it. */
export function writeSetting<Key extends keyof Settings>(
  tx: Tx,
  key: Key,
  value: Settings[Key] | undefined,
): Promise<void> {
  if (value === undefined) return tx.run('DELETE FROM settings WHERE key = ?', key);
  return tx.run('INSERT OR REPLACE INTO settings VALUES (?, ?)', key, JSON.stringify(value));
}
