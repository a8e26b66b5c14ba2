import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { earlierInventoryValues } from '@/database/queries/suggestions';
import { readRecord } from '@/database/records';
import { readSetting } from '@/database/settings';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { MissingInventory } from '../MissingInventory';
import { InventoryForm } from './InventoryForm';
import { typingKey } from './useInventoryForm';

/** Without an id, the form makes a new inventory. */
export function InventoryFormPage({ inventoryId }: { inventoryId?: string }) {
  const { t } = useTranslation();
  const stored = useLiveQuery(
    async (tx) => ({
      // A deleted one is read too: a deletion elsewhere must not take the form from under the typist.
      inventory: inventoryId ? await readRecord(tx, 'inventory', inventoryId) : undefined,
      unsaved: (await readSetting(tx, typingKey(inventoryId))) ?? {},
      earlier: await earlierInventoryValues(tx),
    }),
    [inventoryId],
  );
  if (inventoryId && stored && (!stored.inventory || stored.inventory.erased)) return <MissingInventory />;
  return (
    <Page back width="form" title={t(inventoryId ? 'inventories.form.editTitle' : 'inventories.create')}>
      {stored && <InventoryForm {...stored} />}
    </Page>
  );
}
