import { invitationLink, type IssuedCode } from '@art-inventory/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/store/notices';
import { expiryText } from '@/utils/expiryText';

export interface Issued extends IssuedCode {
  purpose: 'invitation' | 'reset';
}

export function IssuedCodeDialog({ issued, onClose }: { issued: Issued; onClose: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { serverUrl } = useWorkspace().account;

  async function copy(text: string) {
    const copied = await setStringAsync(text).catch(() => false);
    showToast(
      copied
        ? { message: t('members.issued.copied') }
        : { tone: 'error', message: t('members.issued.notCopied') },
    );
  }

  const copyable = (label: string, action: string, text: string) => (
    <Field
      readOnly
      multiline
      short
      selectTextOnFocus
      label={label}
      value={text}
      adornment={<IconButton icon={Copy} size={20} label={action} onPress={() => void copy(text)} />}
    />
  );
  return (
    <Dialog
      open
      onClose={onClose}
      title={t(`members.issued.${issued.purpose}`)}
      message={t('members.issued.message', {
        email: issued.email,
        date: expiryText(issued.expiresAt, locale),
      })}
      footer={<Button label={t('common.done')} onPress={onClose} className="flex-1" />}
    >
      {copyable(
        t('members.issued.link'),
        t('members.issued.copyLink'),
        invitationLink(serverUrl, issued.code),
      )}
      {copyable(t('members.issued.code'), t('members.issued.copyCode'), issued.code)}
    </Dialog>
  );
}
