import { useEffect, useState } from 'react';
import { earlierLotValues, suggestFrom } from '@/database/queries/suggestions';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useFormValue, useLotForm } from './formContext';
import { LotField } from './LotField';

/** Offers what the organisation typed in earlier lots, until the cursor is in another field. */
export function SuggestingField({ field }: { field: 'room' | 'materials' }) {
  const { store } = useWorkspace();
  const form = useLotForm();
  const text = useFormValue(() => form.textOf(field));
  const isActive = useFormValue(({ active }) => active === field);
  const [earlier, setEarlier] = useState<string[]>([]);

  useEffect(() => {
    if (!isActive) return;
    store
      .read((tx) => earlierLotValues(tx, field, form.lot.inventoryId))
      .then(setEarlier, () => setEarlier([]));
  }, [store, form, field, isActive]);

  return <LotField field={field} suggestions={isActive ? suggestFrom(earlier, text) : undefined} />;
}
