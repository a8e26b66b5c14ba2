import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';

const NONE = { ids: new Set<string>(), all: false };

/** The ticked lots; `ids` is null outside selection. */
export function useSelection() {
  const [ticked, setTicked] = useState<typeof NONE | null>(null);

  const toggle = useCallback(
    (id: string) =>
      setTicked((before) => {
        const ids = new Set(before?.ids);
        if (!ids.delete(id)) ids.add(id);
        return { ids, all: false };
      }),
    [],
  );
  const untickAll = useCallback(() => setTicked((before) => before && NONE), []);

  const takesBackButton = useIsOnScreen() && ticked !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!takesBackButton) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      setTicked(null);
      return true;
    }).remove;
  }, [takesBackButton]);

  return {
    ids: ticked?.ids ?? null,
    allTicked: ticked?.all,
    toggle,
    untickAll,
    tickNone: () => setTicked(NONE),
    tickAll: (ids: string[]) => setTicked({ ids: new Set(ids), all: true }),
    end: () => setTicked(null),
  };
}
