import { clause, type Facts, type Grammar } from './grammar';

const IRREGULAR_PLURALS: Record<string, string> = {
  candelabrum: 'candelabra',
  child: 'children',
  deer: 'deer',
  fish: 'fish',
  knife: 'knives',
  man: 'men',
  woman: 'women',
};

function pluralOfWord(word: string): string {
  if (/(s|x|ch|sh)$/.test(word)) return IRREGULAR_PLURALS[word] ?? `${word}es`;
  return IRREGULAR_PLURALS[word] ?? `${word.replace(/([^aeiou])y$/, '$1ie')}s`;
}

/** The head noun ends the name, or comes before its first preposition. */
const pluralOf = (name: string) => name.replace(/[^ ]+(?= (?:of|on|with|in|under) |$)/, pluralOfWord);

/** Neighbouring "with" phrases share the word: "with a marble top, drawers and metal handles". */
function listFeatures(features: string[]): string {
  const runs: string[][] = [];
  for (const feature of features) {
    const run = runs.at(-1);
    if (run?.[0]?.startsWith('with ') && feature.startsWith('with ')) run.push(feature.slice('with '.length));
    else runs.push([feature]);
  }
  return runs.map((run) => new Intl.ListFormat('en-GB').format(run)).join(', ');
}

function subjectOf({ number, subject }: Facts): string | undefined {
  const single = number && /^of an? (.+)/.exec(subject?.en ?? '')?.[1];
  return single ? `of ${pluralOf(single)}` : subject?.en;
}

export const english: Grammar = (noun, facts) =>
  clause(
    facts.number?.en,
    facts.colour?.en,
    facts.material?.en,
    facts.form?.en,
    facts.number && !noun.plural ? pluralOf(noun.en) : noun.en,
    subjectOf(facts),
    listFeatures(facts.features.map((feature) => feature.en)),
  );
