import { CallFailure } from '@/api/failure';
import { i18n } from '@/locales/i18n';

/** What to tell the user about a call to the server that failed. */
export function failureText(error: unknown): string {
  return i18n.t(`errors.${error instanceof CallFailure ? error.code : 'device_error'}`);
}
