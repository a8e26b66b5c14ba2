import type { InventoryFields } from '@art-inventory/core';
import { v7 as newId } from 'uuid';
import { applyEdits } from '../edits';
import { liveLotIds } from '../queries/lots';
import type { Tx } from '../tx';
import { deleteLots, restoreLots } from './lots';

export type InventoryDetails = Omit<InventoryFields, 'deletedAt'>;

export async function createInventory(tx: Tx, details: InventoryDetails): Promise<string> {
  const recordId = newId();
  await applyEdits(tx, [{ kind: 'inventory', recordId, creates: true, fields: details }]);
  return recordId;
}

/** Give only the fields that the person changed: the others may have changed elsewhere meanwhile. */
export function editInventory(tx: Tx, recordId: string, fields: Partial<InventoryFields>): Promise<void> {
  return applyEdits(tx, [{ kind: 'inventory', recordId, fields }]);
}

/**
 * Deletes each lot that this device knows, so that lots added elsewhere meanwhile are kept.
 * Returns their ids for `restoreInventory`.
 */
export async function deleteInventory(tx: Tx, id: string): Promise<string[]> {
  const lotIds = await liveLotIds(tx, id);
  await deleteLots(tx, lotIds);
  await editInventory(tx, id, { deletedAt: tx.now() });
  return lotIds;
}

export async function restoreInventory(tx: Tx, id: string, lotIds: string[]): Promise<void> {
  await editInventory(tx, id, { deletedAt: null });
  await restoreLots(tx, lotIds);
}
