import { useCallback, useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { LotFilter } from '@/database/queries/lots';

const DEBOUNCE_MS = 200;

export type Choices = Omit<LotFilter, 'search'>;
export type Choose = (update: Choices | ((before: Choices) => Choices)) => void;

/** The search and the chosen filters. `filter` changes identity only when one of them does. */
export function useLotFilter() {
  const [searched, setSearched] = useState('');
  const [choices, setChoices] = useState<Choices>({});
  // The search box's key.
  const [clearings, setClearings] = useState(0);
  const search = useDebouncedCallback((text: string) => setSearched(text.trim()), DEBOUNCE_MS);
  const filter = useMemo((): LotFilter => ({ ...choices, search: searched }), [choices, searched]);
  const choose = useCallback<Choose>(
    (update) =>
      setChoices((before) => ({ ...before, ...(typeof update === 'function' ? update(before) : update) })),
    [],
  );
  const clearChoices = useCallback(() => setChoices({}), []);
  const clearAll = useCallback(() => {
    search.cancel();
    setSearched('');
    setChoices({});
    setClearings((count) => count + 1);
  }, [search]);
  return { filter, choices, search, choose, clearChoices, clearAll, clearings };
}

export function narrows({ search, ...choices }: LotFilter): boolean {
  const isSet = (choice: unknown) => (Array.isArray(choice) ? choice.length > 0 : choice !== undefined);
  return Boolean(search) || Object.values(choices).some(isSet);
}
