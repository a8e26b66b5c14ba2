import { INTL_TAGS, type Locale } from '@art-inventory/core';

export function expiryText(expiresAt: string, locale: Locale): string {
  return new Date(expiresAt).toLocaleString(INTL_TAGS[locale], { dateStyle: 'long', timeStyle: 'short' });
}
