import { LIMITS } from '../limits';
import type { Locale } from '../locale';
import { COMMON_CURRENCIES, minorUnitsPer } from '../text/money';
import { couldBeThousands, readDecimal } from './decimal';
import { accepted, refused, tidy, within, type Typed } from './typed';

/** The currencies that each sign may stand for, beside the ISO codes. */
const SIGNS = new Map(
  Object.entries({
    '€': ['EUR'],
    euro: ['EUR'],
    euros: ['EUR'],
    '£': ['GBP'],
    $: ['USD', 'CAD', 'AUD', 'HKD'],
    '¥': ['JPY', 'CNY'],
    fr: ['CHF'],
    kr: ['DKK', 'NOK', 'SEK'],
    zł: ['PLN'],
    kč: ['CZK'],
  }),
);

/** A sign before, the figures, a `k` for thousands, a sign after. */
const PARTS = /^(-?)([^\d .,−–-]*) ?([-−–]? ?[\d.,](?:[\d .,'’]*[\d.,])?) ?(k(?![rč]))? ?([^\d .,]*)$/;

function currenciesOf(sign: string, own?: string): string[] {
  const code = sign.toUpperCase();
  if (code === own || COMMON_CURRENCIES.includes(code)) return [code];
  // The app's own spellings, which people paste back: "US$", "$CA", "£GB".
  const [, before = '', symbol = sign, after = ''] = /^([a-z]{0,2})([$£¥])([a-z]{0,2})$/.exec(sign) ?? [];
  return (SIGNS.get(symbol) ?? []).filter((known) => known.startsWith((before + after).toUpperCase()));
}

/**
 * An amount in major units: `1 250,50`, `£1,250`, `15k`. Blank is null. With a `currency`,
 * the sign of another one is refused, as nothing is ever converted.
 */
export function readAmount(typed: string, locale: Locale, currency?: string): Typed<number | null> {
  const text = tidy(typed);
  if (!text) return accepted(null);
  const [, minus = '', before, figures, thousands, after] = PARTS.exec(text) ?? [];
  if (!figures || (before && after)) return refused('not_a_number');
  const sign = before || after;
  if (sign) {
    const meant = currenciesOf(sign, currency);
    if (meant.length === 0) return refused('not_a_number');
    if (currency && !meant.includes(currency)) return refused('other_currency');
  }
  const number = readDecimal(minus + figures, locale);
  if (!number.ok) return number;
  const decimals = currency ? Math.round(Math.log10(minorUnitsPer(currency))) : 2;
  if (decimals < 3 && number.value < 1000 && couldBeThousands(figures)) return refused('ambiguous');
  return within(number.value * (thousands ? 1000 : 1), { max: LIMITS.amount, decimals });
}
