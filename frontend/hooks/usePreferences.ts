import type { Locale, Preferences } from '@art-inventory/core';
import { useAppState } from './useAppState';

export function usePreferences(): Preferences {
  return useAppState((state) => state.preferences);
}

export function useLocale(): Locale {
  return useAppState((state) => state.preferences.locale);
}
