import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { pendingInAll } from '@/database/queries/pending';
import { countLoosePhotos } from '@/database/queries/trays';
import { useWorkspace } from '@/hooks/useWorkspace';
import { askToConfirm } from '@/store/notices';
import { signOut } from '@/store/session';
import { pendingText } from '@/utils/pendingText';
import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const { store } = useWorkspace();

  async function ask() {
    const [unsent, loose] = await store.read(
      async (tx) => [await pendingInAll(tx), await countLoosePhotos(tx)] as const,
    );
    // Shots that are in no lot yet exist nowhere else either.
    const pending = { ...unsent, photos: unsent.photos + loose };
    const agreed = await askToConfirm(
      pending.records + pending.photos > 0
        ? {
            title: t('settings.signOut.pendingTitle'),
            message: t('settings.signOut.pendingMessage', { pending: pendingText(pending) }),
            confirmLabel: t('settings.signOut.anyway'),
            destructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (agreed) await signOut();
  }

  return (
    <SettingsRow destructive icon={LogOut} label={t('settings.signOut.action')} onPress={() => void ask()} />
  );
}
