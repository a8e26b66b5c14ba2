import { INTL_TAGS, type LengthUnit, type Locale } from '../locale';

export function inchesToCm(inches: number): number {
  // Through integers, since 2.5 × 25.4 falls just short of 63.5 in floating point.
  return Math.round(Math.round(inches * 254_000) / 10_000) / 10;
}

/** The shortest decimal that converts back to the same centimetres. */
export function cmToInches(cm: number): number {
  const rounded = (digits: number) => Number((cm / 2.54).toFixed(digits));
  return [0, 1].map(rounded).find((inches) => inchesToCm(inches) === cm) ?? rounded(2);
}

export function lengthIn(unit: LengthUnit, cm: number): number {
  return unit === 'in' ? cmToInches(cm) : cm;
}

const formats: Partial<Record<Locale, Intl.NumberFormat>> = {};

/** Ungrouped, so that the text can be edited and read back. */
export function formatDecimal(value: number, locale: Locale): string {
  formats[locale] ??= new Intl.NumberFormat(INTL_TAGS[locale], {
    maximumFractionDigits: 6,
    useGrouping: false,
  });
  return formats[locale].format(value);
}
