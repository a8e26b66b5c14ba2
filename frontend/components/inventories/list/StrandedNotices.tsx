import { localDay } from '@art-inventory/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { discardLots, rehouseLots } from '@/database/actions/selection';
import { strandedLots, type StrandedLots } from '@/database/queries/inventories';
import { useAppState } from '@/hooks/useAppState';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWrite } from '@/hooks/useWrite';
import { askToConfirm } from '@/store/notices';
import { useUndoable } from '../useUndoable';
import { useState } from 'react';

function StrandedNotice({ stranded }: { stranded: StrandedLots }) {
  const { t } = useTranslation();
  const write = useWrite();
  const undoable = useUndoable();
  const [busy, setBusy] = useState(false);
  const { inventory, lotIds } = stranded;
  const count = lotIds.length;
  const name = inventory.erased ? t('inventories.stranded.unnamed') : inventory.name;

  async function keep() {
    setBusy(true);
    const fresh = { name: t('inventories.stranded.name', { name }), today: localDay(new Date()) };
    const written = await write((tx) => rehouseLots(tx, stranded, fresh));
    setBusy(false);
    if (written.ok) router.navigate(`/inventories/${written.value}`);
  }

  async function discard() {
    const title = t('lotList.selection.deleteTitle', { count });
    if (!(await askToConfirm({ title, confirmLabel: t('common.delete'), destructive: true }))) return;
    await undoable(t('lotList.selection.deleted', { count }), (tx) => discardLots(tx, lotIds));
  }

  return (
    <Callout
      tint="warning"
      message={t('inventories.stranded.message', { name, count })}
      className="mx-gutter mb-3"
    >
      <Button label={t('inventories.stranded.keep')} busy={busy} onPress={() => void keep()} />
      <Button look="outline" label={t('common.delete')} onPress={() => void discard()} />
    </Callout>
  );
}

/** Offers a new home to lots that outlived their inventory: to their author, or to an admin. */
export function StrandedNotices() {
  const everyones = useAppState(({ session }) => session.user?.role === 'admin');
  // Halfway through a pull, a deleted inventory's lots may not have been deleted yet.
  const midPull = useAppState(({ sync }) => sync.syncing && !sync.caughtUp);
  const all = useLiveQuery((tx) => strandedLots(tx, { everyones }), [everyones]);
  return midPull
    ? null
    : all?.map((stranded) => <StrandedNotice key={stranded.inventory.id} stranded={stranded} />);
}
