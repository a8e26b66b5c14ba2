import { createContext, use, useSyncExternalStore } from 'react';
import type { LotForm } from './LotForm';

export const LotFormContext = createContext<LotForm | null>(null);

export function useLotForm(): LotForm {
  const form = use(LotFormContext);
  if (!form) throw new Error('useLotForm is for the parts of LotEditor.');
  return form;
}

/** Redraws its component only when the picked value changes. */
export function useFormValue<Value extends string | number | boolean | null | undefined>(
  pick: (form: LotForm) => Value,
): Value {
  const form = useLotForm();
  return useSyncExternalStore(form.subscribe, () => pick(form));
}
