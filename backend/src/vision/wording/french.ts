import type { Term } from '../recognition/terms';
import { clause, type Grammar } from './grammar';

const IRREGULAR_PLURALS: Record<string, string> = {
  'dame-jeanne': 'dames-jeannes',
  'lampe-tempête': 'lampes-tempête',
};

/** What follows one of these completes the noun, and stays as it is in the plural. */
const COMPLEMENT = / (?=(?:de|à|au|aux|en|sur|sous|pour|avec) |d')/;
const STARTS_WITH_VOWEL = /^([aeiouàâéèêîôœ]|h(orlog|uil))/i;
/** These read on from the noun; any other feature takes a comma. */
const RUNS_ON = /^(\{|à |avec |ouvrant |en |de |dans des |aux )/;
const DECORATION = 'à décor ';

function pluralOfWord(word: string): string {
  if (/[sxz]$/.test(word)) return word;
  if (/(au|eu)$/.test(word) && word !== 'bleu') return `${word}x`;
  return IRREGULAR_PLURALS[word] ?? (word.endsWith('al') ? `${word.slice(0, -1)}ux` : `${word}s`);
}

function pluralOf(name: string): string {
  const [head = ''] = name.split(COMPLEMENT);
  return head.split(' ').map(pluralOfWord).join(' ') + name.slice(head.length);
}

function agree(text: string, { gender, plural }: Term): string {
  return text.replace(/\{(.+?)(?:,(.+?))?\}/g, (_, masculine: string, feminine?: string) => {
    const word = gender === 'f' ? (feminine ?? masculine.replace(/e?$/, 'e')) : masculine;
    return plural ? pluralOfWord(word) : word;
  });
}

function counted(number: string, name: string): string {
  return STARTS_WITH_VOWEL.test(name) ? `${number.replace(/de$/, "d'")}${name}` : `${number} ${name}`;
}

export const french: Grammar = (noun, { number, form, subject, material, colour, features }) => {
  const head = number ? { ...noun, plural: true } : noun;
  let text = clause(
    number ? counted(number.fr, noun.plural ? noun.fr : pluralOf(noun.fr)) : noun.fr,
    form && agree(form.fr, head),
    subject?.fr,
    material && `en ${material.fr}`,
    colour && agree(colour.fr, material ?? head),
  );
  for (const [index, { fr }] of features.entries()) {
    if (index === 0 && colour?.fr.startsWith(DECORATION) && fr.startsWith(DECORATION)) {
      // "à décor bleu et blanc" and "à décor de fleurs" are one phrase.
      text += ` ${fr.slice(DECORATION.length)}`;
    } else {
      const runsOn = index === 0 && RUNS_ON.test(fr) && !text.includes(` ${fr.split(' ')[0]} `);
      text += `${runsOn ? '' : ','} ${agree(fr, head)}`;
    }
  }
  return text;
};
