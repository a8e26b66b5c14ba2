import { LIMITS, type Inventory, type LotFields } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { combineLots, discardLots, setOnLots, transferLots, type Undo } from '@/database/actions/selection';
import { stillIn } from '@/database/queries/lots';
import type { Tx } from '@/database/tx';
import { useWorkspace } from '@/hooks/useWorkspace';
import { askToConfirm, showToast } from '@/store/notices';
import { useUndoable } from '../useUndoable';

export function useSelectionActions(inventoryId: string, ticked: ReadonlySet<string>, onDone: () => void) {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const undoable = useUndoable();
  const [busy, setBusy] = useState(false);
  const count = ticked.size;
  // A sync may have deleted or moved some since they were ticked.
  const present = (tx: Tx) => stillIn(tx, inventoryId, [...ticked]);

  async function apply(message: string, action: (tx: Tx, ids: string[]) => Promise<Undo>) {
    setBusy(true);
    const saved = await undoable(message, async (tx) =>
      action(
        tx,
        (await present(tx)).map(({ id }) => id),
      ),
    );
    setBusy(false);
    if (saved) onDone();
  }

  return {
    /** Thousands of lots take a few seconds. */
    busy,

    set: <Field extends 'room' | 'category' | 'outcome'>(field: Field, value: LotFields[Field]) =>
      apply(t('lotList.selection.changed', { count }), (tx, ids) => setOnLots(tx, ids, field, value)),

    move: ({ id: to, name }: Inventory) =>
      apply(t('lotList.selection.moved', { count, name }), (tx, ids) => transferLots(tx, ids, to)),

    async merge() {
      const photos = (await store.read(present)).reduce((sum, { photoCount }) => sum + photoCount, 0);
      const max = LIMITS.photosPerLot;
      if (photos > max)
        return showToast({ tone: 'error', message: t('lotList.selection.tooManyPhotos', { max }) });
      const agreed = await askToConfirm({
        title: t('lotList.selection.mergeTitle', { count }),
        message: t('lotList.selection.mergeMessage'),
        confirmLabel: t('lotList.selection.mergeConfirm'),
      });
      if (agreed) await apply(t('lotList.selection.merged', { count }), combineLots);
    },

    async remove() {
      const agreed = await askToConfirm({
        title: t('lotList.selection.deleteTitle', { count }),
        message: t('lotList.selection.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (agreed) await apply(t('lotList.selection.deleted', { count }), discardLots);
    },
  };
}
