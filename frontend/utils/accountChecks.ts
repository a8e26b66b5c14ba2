import { emailSchema, newPasswordSchema } from '@art-inventory/core';
import { readServerAddress } from '@/api/serverAddress';
import { i18n } from '@/locales/i18n';

export function emailProblem(email: string): string | undefined {
  return emailSchema.safeParse(email).success ? undefined : i18n.t('account.problem.email');
}

export function newPasswordProblems({ password, repeat }: Record<'password' | 'repeat', string>) {
  const cause = newPasswordSchema.safeParse(password).error?.issues[0]?.message;
  return {
    password: cause && i18n.t(`errors.${cause as 'password_too_short' | 'password_too_long'}`),
    repeat: repeat === password ? undefined : i18n.t('account.problem.repeat'),
  };
}

/** The address to use, or else the message that says why not. */
export function checkServer(
  text: string,
): { url: string; problem?: never } | { url?: never; problem: string } {
  const address = readServerAddress(text, { allowHttp: __DEV__ });
  return 'url' in address ? address : { problem: i18n.t(`account.server.${address.problem}`) };
}

export const hostOf = (serverUrl: string) => serverUrl.replace(/^https:\/\//, '');
