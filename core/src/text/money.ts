import { INTL_TAGS, type Locale } from '../locale';
import type { Estimate } from '../records/lot';

/** Offered in pickers; any ISO 4217 code is stored. */
export const COMMON_CURRENCIES = [
  'EUR',
  'GBP',
  'CHF',
  'USD',
  'CAD',
  'AUD',
  'DKK',
  'NOK',
  'SEK',
  'PLN',
  'CZK',
  'HKD',
  'CNY',
  'JPY',
];

// Building a NumberFormat costs far more than using one, and lists format thousands of amounts.
const formats = new Map<string, Intl.NumberFormat>();

function moneyFormat(locale: Locale, currency: string, whole: boolean): Intl.NumberFormat {
  const key = `${locale}${currency}${whole}`;
  let format = formats.get(key);
  if (!format) {
    const digits = whole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    format = new Intl.NumberFormat(INTL_TAGS[locale], { style: 'currency', currency, ...digits });
    formats.set(key, format);
  }
  return format;
}

const scales = new Map<string, number>();

/** 100 for the euro, 1 for the yen. */
export function minorUnitsPer(currency: string): number {
  let scale = scales.get(currency);
  if (!scale) {
    scale = 10 ** (moneyFormat('en', currency, false).resolvedOptions().maximumFractionDigits ?? 2);
    scales.set(currency, scale);
  }
  return scale;
}

export function formatMoney(amount: number, currency: string, locale: Locale): string {
  return moneyFormat(locale, currency, Number.isInteger(amount)).format(amount);
}

/** "€300 – €500", a single figure, or an empty string when there is no estimate. */
export function formatEstimate(estimate: Omit<Estimate, 'reserve'>, locale: Locale): string {
  return [...new Set([estimate.estimateLow, estimate.estimateHigh])]
    .filter((amount) => amount !== null)
    .map((amount) => formatMoney(amount, estimate.currency, locale))
    .join(' – ');
}
