import { useEffect, useState, type DependencyList } from 'react';
import type { Tx } from '@/database/tx';
import { useIsOnScreen } from './useIsOnScreen';
import { useWorkspace } from './useWorkspace';

/**
 * The result of `query`, read again after each write and when `deps` change. It is `undefined`
 * until the first read, and then the previous result until the next arrives. A screen that is
 * not focused reads nothing until it is. A failed read goes to the error screen.
 */
export function useLiveQuery<Result>(
  query: (tx: Tx) => Promise<Result>,
  deps: DependencyList,
): Result | undefined {
  const { store } = useWorkspace();
  const onScreen = useIsOnScreen();
  const [outcome, setOutcome] = useState<{ result: Result } | { error: unknown }>();

  useEffect(() => {
    if (!onScreen) return;
    let wanted = true;
    let reading = false;
    let stale = false;
    async function refresh() {
      stale = true;
      if (reading) return;
      reading = true;
      while (wanted && stale) {
        stale = false;
        let cost = 0;
        const next = await store
          .read(async (tx) => {
            const began = performance.now();
            const result = await query(tx);
            cost = performance.now() - began;
            return { result };
          })
          .catch((error: unknown) => ({ error }));
        if (wanted) setOutcome(next);
        // Under a stream of writes, resting as long as the read took leaves them most of the queue.
        if (wanted && stale && cost > 8) await new Promise((rested) => setTimeout(rested, cost));
      }
      reading = false;
    }
    void refresh();
    const unsubscribe = store.subscribe(() => void refresh());
    return () => {
      wanted = false;
      unsubscribe();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `query` uses
  }, [store, onScreen, ...deps]);

  if (outcome && 'error' in outcome) throw outcome.error;
  return outcome?.result;
}
