import { readSetting } from '../settings';
import type { Tx } from '../tx';
import { liveInventories, readInventory } from './inventories';

/** The inventory last opened on this device, or else the one last changed. */
export async function inventoryToCaptureIn(tx: Tx): Promise<string | undefined> {
  const lastOpened = await readSetting(tx, 'lastInventoryId');
  if (lastOpened && (await readInventory(tx, lastOpened))) return lastOpened;
  return (await liveInventories(tx))[0]?.id;
}
