import { readLotTyping, withoutFields, type Lot, type LotTyping } from '@art-inventory/core';
import { selectRecords } from '../records';
import { readSetting, writeSetting } from '../settings';
import type { Tx } from '../tx';
import { editLots } from './lots';

export function keepTyping(tx: Tx, lotId: string, typing: LotTyping): Promise<void> {
  return writeSetting(tx, `typing:${lotId}`, Object.keys(typing).length > 0 ? typing : undefined);
}

/** Saves what is valid of a lot's typing and keeps the rest. Returns the fields that it saved. */
export async function saveTyping(tx: Tx, lot: Lot, typing: LotTyping): Promise<string[]> {
  const { savable } = readLotTyping(lot, typing);
  const settlesClash = 'currency' in savable;
  await editLots(tx, [lot.id], { ...savable, ...(settlesClash && { estimateClash: false }) });
  await keepTyping(tx, lot.id, withoutFields(typing, Object.keys(savable)));
  return Object.keys(savable);
}

/** Saves what was being typed when the app was last stopped, so that it syncs and is exported. */
export async function saveLeftoverTyping(tx: Tx): Promise<void> {
  const lots = await selectRecords<Lot>(
    tx,
    "kind = 'lot' AND id IN (SELECT substr(key, length('typing:') + 1) FROM settings WHERE key GLOB 'typing:*')",
  );
  for (const lot of lots) {
    if (lot.erased) await keepTyping(tx, lot.id, {});
    else await saveTyping(tx, lot, (await readSetting(tx, `typing:${lot.id}`)) ?? {});
  }
}
