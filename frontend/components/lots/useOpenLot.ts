import { useEffect, useState } from 'react';
import { readInventory } from '@/database/queries/inventories';
import { readLot } from '@/database/queries/lots';
import { neighboursOf } from '@/database/queries/neighbours';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/store/notices';
import { LotForm } from './form/LotForm';

/**
 * A lot and its form, which is saved however the screen is left; null for a deleted lot.
 * After a step, the previous lot stays until the next is read, so that the page does not blink.
 */
export function useOpenLot(lotId: string) {
  const { drafts } = useWorkspace();
  const { locale, defaultUnit } = usePreferences();
  const write = useWrite();
  const onScreen = useIsOnScreen();
  const newForm = () => new LotForm(lotId, write, { locale, unit: defaultUnit });
  const [form, setForm] = useState(newForm);
  if (form.lot.id !== lotId) setForm(newForm());

  useEffect(() => form.setLocale(locale), [form, locale]);

  useEffect(() => {
    if (!onScreen) return;
    drafts.focus(lotId);
    return () => {
      drafts.focus(null);
      void form.leave().then((kept) => {
        const { lotNumber, deletedAt } = form.lot;
        if (kept && deletedAt === null)
          showToast({ message: i18n.t('lots.keptTyping', { number: lotNumber }) });
      });
    };
  }, [drafts, form, lotId, onScreen]);

  return useLiveQuery(
    async (tx) => {
      const detail = await readLot(tx, lotId);
      const inventory = detail && (await readInventory(tx, detail.lot.inventoryId));
      if (!inventory) return null;
      await form.follow(tx, detail.lot);
      return { ...detail, form, inventory, neighbours: await neighboursOf(tx, detail.lot) };
    },
    [form, lotId],
  );
}

export type OpenLot = NonNullable<ReturnType<typeof useOpenLot>>;
