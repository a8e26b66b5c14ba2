import type { Locale } from '../locale';
import { accepted, refused, type Typed } from './typed';

const DECIMAL_MARKS: Record<Locale, string> = { fr: ',', en: '.' };

const UNGROUPED = /^(?=.*\d)\d*[.,]?\d*$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** A thousand and more in one language, a little over one in the other. */
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads tidied text. Either mark is a decimal one where it can be nothing else, since a phone's
 * keypad offers the mark of its region and not that of the app's language.
 */
export function readDecimal(text: string, locale: Locale): Typed<number> {
  if (/^[-−–] ?[.,]?\d/.test(text)) return refused('negative');
  const doubtfulMark = EITHER_WAY.exec(text)?.[1];
  if (doubtfulMark && doubtfulMark !== DECIMAL_MARKS[locale]) {
    return locale === 'en' ? accepted(Number(text.replace(',', ''))) : refused('ambiguous');
  }
  if (UNGROUPED.test(text)) return accepted(Number(text.replace(',', '.')));
  const [, whole, , decimals = ''] = GROUPED.exec(text) ?? [];
  return whole ? accepted(Number(`${whole.replace(/\D/g, '')}.${decimals}`)) : refused('not_a_number');
}

/** For numbers that never have three decimals, such as euros. */
export const couldBeThousands = (text: string) => EITHER_WAY.test(text);
