import { INTL_TAGS, type Locale } from '../locale';

/** A `YYYY-MM-DD` day in words, the same in every time zone. */
export function formatDay(day: string, locale: Locale): string {
  return new Intl.DateTimeFormat(INTL_TAGS[locale], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(`${day}T12:00:00Z`));
}

/** The day that a moment falls on where the device is. */
export function localDay(moment: Date): string {
  const pad = (value: number, length = 2) => String(value).padStart(length, '0');
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1)}-${pad(moment.getDate())}`;
}
