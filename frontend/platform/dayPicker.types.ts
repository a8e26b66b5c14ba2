import type { Locale } from '@art-inventory/core';
import type { ReactNode } from 'react';

export interface DayPickerProps {
  /** `YYYY-MM-DD`, as is the day picked. */
  day: string;
  onPick: (day: string) => void;
  locale: Locale;
  labels: { title: string; confirmText: string; cancelText: string };
  /** The button that opens the calendar. It is left out where there is no calendar. */
  trigger: (open: () => void) => ReactNode;
}
