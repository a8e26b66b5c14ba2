import type { Locale } from '@art-inventory/core';

/** Each in its own language, so that a reader of the other finds it. */
export const LANGUAGE_NAMES: Record<Locale, string> = { fr: 'Français', en: 'English' };
