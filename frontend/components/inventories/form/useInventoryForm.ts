import { localDay, type Inventory } from '@art-inventory/core';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createInventory,
  deleteInventory,
  editInventory,
  restoreInventory,
} from '@/database/actions/inventories';
import { totalOfMatches } from '@/database/queries/totals';
import { writeSetting } from '@/database/settings';
import type { Tx } from '@/database/tx';
import { useLocale } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { askToConfirm } from '@/store/notices';
import { goBack } from '@/utils/goBack';
import {
  blankDetails,
  detailsOf,
  entryOf,
  readEntry,
  type Entry,
  type EntryField,
} from '@/utils/inventoryEntry';
import { useUndoable } from '../useUndoable';

/** Where a form's unsaved text outlasts a kill or a reload. */
export const typingKey = (inventoryId = 'new-inventory') => `typing:${inventoryId}` as const;

/** Holds only what was typed, so the other fields follow changes made elsewhere. */
export function useInventoryForm(inventory: Inventory | undefined, unsaved: Partial<Entry>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { store } = useWorkspace();
  const write = useWrite();
  const undoable = useUndoable();
  const navigation = useNavigation();
  const [today] = useState(() => localDay(new Date()));
  const [typed, setTyped] = useState(unsaved);
  const [deletedHere, setDeletedHere] = useState(false);
  const leaving = useRef(false);

  const saved = inventory ? detailsOf(inventory) : blankDetails(today);
  const savedEntry = entryOf(saved, locale);
  const { changes, problems } = readEntry(typed, saved, today);
  const keepTyping = (tx: Tx, texts?: Partial<Entry>) => writeSetting(tx, typingKey(inventory?.id), texts);

  usePreventRemove(Object.keys(typed).length > 0, async ({ data }) => {
    if (!leaving.current) {
      const discards = await askToConfirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      });
      if (!discards) return;
      await write(keepTyping, { quiet: true });
    }
    navigation.dispatch(data.action);
  });

  function type(field: EntryField, text: string) {
    if (leaving.current) return;
    const { [field]: _before, ...others } = typed;
    const next = text === savedEntry[field] ? others : { ...others, [field]: text };
    setTyped(next);
    void write((tx) => keepTyping(tx, next), { quiet: true });
  }

  async function save() {
    if (leaving.current || Object.keys(problems).length > 0) return;
    leaving.current = true;
    const written = await write(async (tx) => {
      await keepTyping(tx);
      if (inventory?.deletedAt !== null) return createInventory(tx, { ...saved, ...changes });
      await editInventory(tx, inventory.id, changes);
      return inventory.id;
    });
    leaving.current = written.ok;
    if (written.ok) router.dismissTo(`/inventories/${written.value}`);
  }

  async function remove({ id, name }: Inventory) {
    const { listed: count } = await store.read((tx) => totalOfMatches(tx, id, {}));
    const agreed = await askToConfirm({
      title: t('inventories.form.deleteTitle', { name }),
      message: count > 0 ? t('inventories.form.deleteLots', { count }) : t('inventories.form.deleteEmpty'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    setDeletedHere(true);
    leaving.current = await undoable(t('inventories.form.deleted', { name }), async (tx) => {
      await keepTyping(tx);
      const lotIds = await deleteInventory(tx, id);
      return (later) => restoreInventory(later, id, lotIds);
    });
    if (!leaving.current) return setDeletedHere(false);
    // In two steps: from above the tabs, the list would be pushed on top of the deleted inventory.
    goBack();
    router.dismissTo('/');
  }

  return {
    deletedElsewhere: Boolean(inventory?.deletedAt) && !deletedHere,
    entry: { ...savedEntry, ...typed },
    details: { ...saved, ...changes },
    problems,
    type,
    save,
    remove,
  };
}
