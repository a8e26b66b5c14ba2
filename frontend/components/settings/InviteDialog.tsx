import { roleSchema, type IssuedCode, type Role } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/account/CredentialFields';
import { Labelled } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { emailProblem } from '@/utils/accountChecks';
import { FormDialog } from './FormDialog';

interface InviteDialogProps {
  onIssued: (issued: IssuedCode) => void;
  onClose: () => void;
}

export function InviteDialog({ onIssued, onClose }: InviteDialogProps) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const [role, setRole] = useState<Role>('member');
  const form = useCheckedForm({
    initial: { email: '' },
    check: ({ email }) => ({ email: emailProblem(email) }),
    send: async ({ email }) => onIssued(await api.call('invite', { body: { email, role } })),
    blame: { email_taken: 'email' },
  });
  return (
    <FormDialog
      title={t('members.inviteTitle')}
      message={t('members.inviteHint')}
      submitLabel={t('members.create')}
      form={form}
      onClose={onClose}
    >
      <EmailField autoComplete="off" onSubmitEditing={form.submit} {...form.field('email')} />
      <Labelled label={t('members.role')}>
        <Segments
          label={t('members.role')}
          options={[...roleSchema.options]
            .reverse()
            .map((value) => ({ value, label: t(`settings.role.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </Labelled>
    </FormDialog>
  );
}
