import { acceptInvitationSchema } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { appInvitationLink } from '@/api/serverAddress';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useAppState } from '@/hooks/useAppState';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useLocale } from '@/hooks/usePreferences';
import { host } from '@/platform/host';
import { signIn } from '@/store/session';
import { emailProblem, newPasswordProblems } from '@/utils/accountChecks';
import type { Invitation } from './CodeForm';
import { EmailField, NewPasswordFields } from './CredentialFields';
import { Refusal } from './Refusal';

export function AcceptForm({ invitation: { code, purpose } }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isDesk = useIsDesk();
  const serverUrl = useAppState(({ session }) => session.serverUrl);
  const isFirst = purpose === 'first_admin';
  const form = useCheckedForm({
    initial: { organisation: '', email: '', password: '', repeat: '' },
    check: (values) => ({
      ...newPasswordProblems(values),
      ...(isFirst && {
        email: emailProblem(values.email),
        organisation: acceptInvitationSchema.shape.organisation.safeParse(values.organisation).success
          ? undefined
          : t('account.problem.organisation'),
      }),
    }),
    send: ({ organisation, email, password }) =>
      signIn((api) =>
        api.call('acceptInvitation', {
          body: { code, password, locale, ...(isFirst && { organisation, email }) },
        }),
      ),
    blame: isFirst ? { email_taken: 'email' } : {},
  });
  return (
    <>
      {isFirst && (
        <>
          <Field
            label={t('account.invitation.organisation')}
            autoCapitalize="words"
            maxLength={120}
            {...form.field('organisation')}
          />
          <EmailField {...form.field('email')} />
        </>
      )}
      <NewPasswordFields form={form} />
      <Refusal message={form.refusal} />
      <Button
        label={t(`account.invitation.submit.${purpose}`)}
        busy={form.busy}
        onPress={form.submit}
        className="mt-2"
      />
      {host.isBrowser && !isDesk && (
        <Button
          look="link"
          label={t('account.invitation.openApp')}
          onPress={() => void Linking.openURL(appInvitationLink(serverUrl, code))}
          className="self-center"
        />
      )}
    </>
  );
}
