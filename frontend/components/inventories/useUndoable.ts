import { useTranslation } from 'react-i18next';
import type { Undo } from '@/database/actions/selection';
import type { Tx } from '@/database/tx';
import { useWrite } from '@/hooks/useWrite';
import { showToast } from '@/store/notices';

/** Runs an action and offers Undo in a toast. Resolves to whether it was saved. */
export function useUndoable() {
  const { t } = useTranslation();
  const write = useWrite();
  return async (message: string, action: (tx: Tx) => Promise<Undo>): Promise<boolean> => {
    const written = await write(action);
    if (written.ok)
      showToast({ message, action: { label: t('common.undo'), onPress: () => void write(written.value) } });
    return written.ok;
  };
}
