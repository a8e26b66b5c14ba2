import { useTranslation } from 'react-i18next';
import { NewPasswordFields, SecretField } from '@/components/account/CredentialFields';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/store/notices';
import { newPasswordProblems } from '@/utils/accountChecks';
import { FormDialog } from './FormDialog';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const form = useCheckedForm({
    initial: { current: '', password: '', repeat: '' },
    check: (values) => ({
      current: values.current ? undefined : t('account.problem.password'),
      ...newPasswordProblems(values),
    }),
    async send({ current, password }) {
      await api.call('changePassword', { body: { currentPassword: current, password } });
      onClose();
      showToast({ message: t('settings.password.changed') });
    },
    blame: { wrong_password: 'current' },
  });
  return (
    <FormDialog
      title={t('settings.password.change')}
      message={t('settings.password.hint')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <SecretField label={t('settings.password.current')} {...form.field('current')} />
      <NewPasswordFields form={form} />
    </FormDialog>
  );
}
