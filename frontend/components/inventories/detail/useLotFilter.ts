import { useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { LotFilter } from '@/database/queries/lots';

const DEBOUNCE_MS = 200;

export type Choices = Omit<LotFilter, 'search'>;

/** The search and the chosen filters. `filter` changes identity only when one of them does. */
export function useLotFilter() {
  const [searched, setSearched] = useState('');
  const [choices, setChoices] = useState<Choices>({});
  const [clearings, setClearings] = useState(0);
  const search = useDebouncedCallback((text: string) => setSearched(text.trim()), DEBOUNCE_MS);
  const filter = useMemo((): LotFilter => ({ ...choices, search: searched }), [choices, searched]);
  return {
    filter,
    choices,
    search,
    choose: (update: Choices) => setChoices((before) => ({ ...before, ...update })),
    clearChoices: () => setChoices({}),
    /** Rises with each `clearAll`: the search box's key. */
    clearings,
    clearAll() {
      search.cancel();
      setSearched('');
      setChoices({});
      setClearings(clearings + 1);
    },
  };
}

export type LotFilterState = ReturnType<typeof useLotFilter>;

export function narrows({ search, ...choices }: LotFilter): boolean {
  const isSet = (choice: unknown) => (Array.isArray(choice) ? choice.length > 0 : choice !== undefined);
  return Boolean(search) || Object.values(choices).some(isSet);
}
