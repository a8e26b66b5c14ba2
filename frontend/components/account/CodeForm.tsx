import type { InvitationPreview } from '@art-inventory/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { readInvitation } from '@/api/serverAddress';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Type } from '@/components/ui/Type';
import { useAppState } from '@/hooks/useAppState';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { host } from '@/platform/host';
import { askToConfirm } from '@/store/notices';
import { chooseServer, guestApi } from '@/store/session';
import { checkServer, hostOf } from '@/utils/accountChecks';
import { VERBATIM } from './CredentialFields';
import { Refusal } from './Refusal';
import { ServerField } from './ServerField';

export type Invitation = InvitationPreview & { code: string };

interface CodeFormProps {
  label: string;
  /** The code or whole link that opened the screen, which is looked up at once. */
  given: string;
  onFound: (invitation: Invitation) => void;
}

export function CodeForm({ label, given, onFound }: CodeFormProps) {
  const { t } = useTranslation();
  const serverUrl = useAppState(({ session }) => session.serverUrl);

  function linkProblem(linked: string) {
    const { url, problem } = checkServer(linked);
    return url && host.isBrowser && url !== serverUrl
      ? t('account.server.foreign', { host: hostOf(url) })
      : problem;
  }

  const agreeTo = (url: string) =>
    askToConfirm({
      title: t('account.server.askTitle', { host: hostOf(url) }),
      message: t('account.server.askMessage'),
      confirmLabel: t('account.server.connect'),
    });

  const form = useCheckedForm({
    initial: { server: serverUrl, code: given },
    check(values) {
      const { code, server: linked } = readInvitation(values.code);
      if (linked) return { code: linkProblem(linked) };
      return {
        code: code ? undefined : t('account.problem.code'),
        server: checkServer(values.server).problem,
      };
    },
    async send(values) {
      const { code, server: linked } = readInvitation(values.code);
      const url = checkServer(linked ?? values.server).url ?? serverUrl;
      // Anyone can write a link, so nothing goes to its server until the user agrees.
      if (linked && url !== serverUrl && !(await agreeTo(url))) return;
      chooseServer(url);
      onFound({ ...(await guestApi().call('previewInvitation', { body: { code } })), code });
    },
    blame: { invitation_expired: 'code', malformed_request: 'code' },
  });

  const lookUpGiven = useEffectEvent(() => given && form.submit());
  useEffect(() => void lookUpGiven(), []);

  const codeField = form.field('code');
  return (
    <>
      {!readInvitation(codeField.value).server && <ServerField {...form.field('server')} />}
      <Field
        label={label}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...VERBATIM}
        {...codeField}
      />
      {codeField.error === t('errors.invitation_expired') && (
        <Type tone="muted">{t('account.invitation.askAgain')}</Type>
      )}
      <Refusal message={form.refusal} />
      <Button label={t('account.invitation.next')} busy={form.busy} onPress={form.submit} className="mt-2" />
    </>
  );
}
