import { useCallback } from 'react';
import type { WriteOptions } from '@/database/store';
import type { Tx } from '@/database/tx';
import { showSaveFailure } from '@/store/saveFailure';
import { useWorkspace } from './useWorkspace';

type Written<Result> = { ok: true; value: Result } | { ok: false };

/** `store.write` that never throws: a failure is shown in a toast and gives `{ ok: false }`. */
export function useWrite() {
  const { store } = useWorkspace();
  return useCallback(
    async <Result>(work: (tx: Tx) => Promise<Result>, options?: WriteOptions): Promise<Written<Result>> => {
      try {
        return { ok: true, value: await store.write(work, options) };
      } catch (error) {
        showSaveFailure(error);
        return { ok: false };
      }
    },
    [store],
  );
}
