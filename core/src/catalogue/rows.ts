import type { LengthUnit, Locale } from '../locale';
import { CONDITION_LABELS, STATUS_LABELS } from '../records/labels';
import { formatDecimal, lengthIn } from '../text/measures';
import { formatEstimate, formatMoney } from '../text/money';
import type { ListedLot } from './listedLots';
import { WORDS } from './words';

export interface CatalogueOptions {
  locale: Locale;
  unit: LengthUnit;
  includePhotos: boolean;
  includeReserves: boolean;
}

export interface Fact {
  label: string;
  value: string;
}

/** A lot in words. What was not entered is an empty string, or is not among the facts. */
export interface Row {
  /** For the formats that want figures. Its reserve is gone unless reserves were asked for. */
  lot: ListedLot;
  title: string;
  facts: Fact[];
  estimate: string;
  reserve: string;
  /** "Sold" or "Withdrawn". */
  mark: string;
}

const NO_BREAK = '\u00a0';

export function factsOf(pairs: [label: string, value: string][]): Fact[] {
  return pairs.filter(([, value]) => value).map(([label, value]) => ({ label, value }));
}

/** "H. 88 × W. 120 × D. 55 cm". Each figure is named, so none is misread when another is absent. */
function dimensionsOf({ heightCm, widthCm, depthCm }: ListedLot, { locale, unit }: CatalogueOptions): string {
  const { heightShort, widthShort, depthShort } = WORDS[locale];
  const sides = [
    [heightShort, heightCm],
    [widthShort, widthCm],
    [depthShort, depthCm],
  ] as const;
  const figures = sides.flatMap(([name, cm]) =>
    cm === null ? [] : name + NO_BREAK + formatDecimal(lengthIn(unit, cm), locale),
  );
  return figures.length > 0 ? figures.join(' × ') + NO_BREAK + unit : '';
}

function weightOf(kg: number | null, locale: Locale): string {
  if (kg === null) return '';
  const [figure, unit] = kg < 1 ? [kg * 1000, 'g'] : [kg, 'kg'];
  return formatDecimal(figure, locale) + NO_BREAK + unit;
}

export function rowOf(listed: ListedLot, options: CatalogueOptions): Row {
  const { locale, includeReserves } = options;
  const words = WORDS[locale];
  const lot = includeReserves ? listed : { ...listed, reserve: null };
  const grade = lot.condition ? CONDITION_LABELS[lot.condition][locale] : '';
  return {
    lot,
    title: lot.title || words.noTitle,
    facts: factsOf([
      [words.quantity, lot.quantity > 1 ? String(lot.quantity) : ''],
      [words.maker, lot.maker],
      [words.marks, lot.marks],
      [words.materials, lot.materials],
      [words.period, lot.period],
      [words.dimensions, dimensionsOf(lot, options)],
      [words.weight, weightOf(lot.weightKg, locale)],
      [words.condition, [grade, lot.conditionNotes].filter(Boolean).join('. ')],
      [words.provenance, lot.provenance],
    ]),
    estimate: formatEstimate(lot, locale),
    reserve:
      lot.reserve === null
        ? ''
        : words.reserve + words.colon + formatMoney(lot.reserve, lot.currency, locale),
    mark: lot.outcome ? STATUS_LABELS[lot.outcome][locale] : '',
  };
}
