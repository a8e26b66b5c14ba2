import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { liveLotIds, type LotFilter } from '@/database/queries/lots';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useWorkspace } from '@/hooks/useWorkspace';

const NONE: ReadonlySet<string> = new Set();

/** The ticked lots; `ids` is null outside selection. A new filter unticks all, so nothing unseen is changed. */
export function useSelection(inventoryId: string, filter: LotFilter) {
  const { store } = useWorkspace();
  const [ticked, setTicked] = useState<{ filter: LotFilter; ids: ReadonlySet<string> } | null>(null);
  const ids = ticked && (ticked.filter === filter ? ticked.ids : NONE);

  const toggle = useCallback(
    (id: string) =>
      setTicked((before) => {
        const next = new Set(before?.filter === filter ? before.ids : NONE);
        if (!next.delete(id)) next.add(id);
        return { filter, ids: next };
      }),
    [filter],
  );

  const takesBackButton = useIsOnScreen() && ids !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!takesBackButton) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      setTicked(null);
      return true;
    }).remove;
  }, [takesBackButton]);

  return {
    ids,
    toggle,
    tickNone: () => setTicked({ filter, ids: NONE }),
    tickAll: async () =>
      setTicked({ filter, ids: new Set(await store.read((tx) => liveLotIds(tx, inventoryId, filter))) }),
    end: () => setTicked(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
