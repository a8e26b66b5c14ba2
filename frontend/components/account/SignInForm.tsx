import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAppState } from '@/hooks/useAppState';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { chooseServer, signIn } from '@/store/session';
import { checkServer, emailProblem } from '@/utils/accountChecks';
import { EmailField, SecretField } from './CredentialFields';
import { Refusal } from './Refusal';
import { ServerField } from './ServerField';

export function SignInForm() {
  const { t } = useTranslation();
  const { serverUrl, endedFor } = useAppState(({ session }) => session);
  const passwordInput = useRef<TextInput>(null);
  const form = useCheckedForm({
    initial: { server: serverUrl, email: endedFor ?? '', password: '' },
    check: ({ server, email, password }) => ({
      server: checkServer(server).problem,
      email: emailProblem(email),
      password: password ? undefined : t('account.problem.password'),
    }),
    send({ server, email, password }) {
      chooseServer(checkServer(server).url ?? serverUrl);
      return signIn((api) => api.call('login', { body: { email, password } }));
    },
  });
  return (
    <>
      {endedFor && <Callout tint="warning" icon={Info} message={t('account.ended')} />}
      <ServerField {...form.field('server')} />
      <EmailField
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <SecretField
        ref={passwordInput}
        label={t('account.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Refusal message={form.refusal} />
      <Button label={t('account.signIn')} busy={form.busy} onPress={form.submit} className="mt-2" />
      <Button
        look="link"
        label={t('account.forgot')}
        onPress={() => router.push('/invitation?for=reset')}
        className="self-center"
      />
    </>
  );
}
