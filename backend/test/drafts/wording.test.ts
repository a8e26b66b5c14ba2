import { fold } from '@art-inventory/core';
import { describe, expect, test } from 'vitest';
import { reachableQuestions, withDescendants } from '../../src/vision/recognition/terms';
import { readVocabulary } from '../../src/vision/recognition/vocabulary';
import { writeReading } from '../../src/vision/wording/reading';
import { FORBIDDEN_CLAIMS } from './forbiddenClaims';

const types = withDescendants(readVocabulary().families);

const detailsOf = (question) =>
  withDescendants(question.answers).flatMap(({ term, followUps }) =>
    term ? [{ question, term, followUps }] : [],
  );

/** Each type bare, then with each answer: alone, among one of every other question, and followed up. */
const findings = types.flatMap((type) => {
  const choices = type.questions.map(detailsOf);
  const crowded = (detail, turn) =>
    choices.map((others) => (others.includes(detail) ? detail : others[turn % others.length]));
  const answers = choices
    .flat()
    .flatMap((detail, turn) => [
      [detail],
      crowded(detail, turn),
      ...detail.followUps.flatMap(detailsOf).map((next) => [detail, next]),
    ]);
  const fallbacks = type.questions.flatMap((question) => question.fallbacks.flatMap(detailsOf));
  return [[], ...answers, ...fallbacks.map((detail) => [detail])].map((details) => ({ type, details }));
});

const SLIPS = {
  en: [/\ba [aeiou]/, /\ban [^aeiou]/, /^(Pair|Set|Group) of (group|set|part|mixed) /, /\bwith .* and with /],
  fr: [
    /(^| )(de|le|la|que) ([aeiouàâéèêîôœ]|h(orlog|uil|omme|iver))/i,
    /\b[dl]'[^aeiouàâéèêîôœh]/i,
    /\b(de|à) les? /,
    /^(Paire|Suite|Ensemble|Lot) de (lot|partie|paire) /,
    /\ben [^ ,]+ en /,
  ],
};

describe.each(['en', 'fr'])('every type with every answer, in %s', (locale) => {
  const readings = findings.map((finding) => writeReading(finding, locale));
  const texts = [...new Set(readings.flatMap(({ title, description }) => [title, description]))];
  const matching = (pattern, among = texts) => among.filter((text) => pattern.test(text)).slice(0, 10);

  test('is a short title and a finished sentence', () => {
    expect(readings.length).toBeGreaterThan(20_000);
    expect(readings.filter(({ title }) => title.length > 100 || title.endsWith('.'))).toEqual([]);
    expect(readings.filter(({ description }) => !/^.{3,240}\.$/.test(description))).toEqual([]);
    expect(matching(/^[^\p{Lu}]|[{}~|]|undefined| {2}| [,.]|(?<!\p{L})(\p{L}+) \1(?!\p{L})/u)).toEqual([]);
  });

  test('elides and joins properly', () => {
    for (const slip of SLIPS[locale]) expect(matching(slip), String(slip)).toEqual([]);
  });

  test('makes no forbidden claim', () => {
    const folded = texts.map(fold);
    for (const { kind, pattern } of FORBIDDEN_CLAIMS) expect(matching(pattern, folded), kind).toEqual([]);
  });
});

function read(category, name, answers, locale) {
  const type = types.find((candidate) => candidate.category === category && candidate.term.en === name);
  const details = reachableQuestions(type.questions)
    .flatMap(detailsOf)
    .filter(({ term }) => answers.includes(term.en));
  return writeReading({ type, details }, locale);
}

test.each([
  [
    ['furniture', 'chest of drawers', ['veneered', 'with a marble top', 'on cabriole legs']],
    'Veneered chest of drawers with a marble top, on cabriole legs.',
    'Commode en bois de placage, dessus de marbre, pieds cambrés.',
  ],
  [
    ['ceramics', 'vase', ['baluster', 'porcelain', 'blue and white', 'decorated with flowers']],
    'Blue and white porcelain baluster vase decorated with flowers.',
    'Vase balustre en porcelaine à décor bleu et blanc de fleurs.',
  ],
  [
    ['ceramics', 'vase', ['pair of', 'ovoid', 'earthenware', 'white']],
    'Pair of white earthenware ovoid vases.',
    'Paire de vases ovoïdes en faïence blanche.',
  ],
  [
    ['ceramics', 'soup plate', ['set of', 'stoneware', 'green']],
    'Set of green stoneware soup plates.',
    "Ensemble d'assiettes creuses en grès vert.",
  ],
  [
    ['furniture', 'dining chair', ['set of', 'oak', 'upholstered in leather']],
    'Set of oak dining chairs upholstered in leather.',
    'Suite de chaises de salle à manger en chêne garnies de cuir.',
  ],
  [
    ['ceramics', 'figure', ['pair of', 'of a child', 'porcelain']],
    'Pair of porcelain figures of children.',
    "Paire de statuettes d'enfant en porcelaine.",
  ],
  [
    ['silver', 'butter knife', ['set of', 'white metal']],
    'Set of white metal butter knives.',
    'Ensemble de couteaux à beurre en métal argenté ou argent.',
  ],
  [
    ['jewellery', 'ring', ['yellow metal', 'set with a blue stone']],
    'Yellow metal ring set with a blue stone.',
    "Bague en métal jaune ornée d'une pierre bleue.",
  ],
  [
    ['jewellery', 'earrings', ['set with red stones']],
    'Earrings set with red stones.',
    "Boucles d'oreilles ornées de pierres rouges.",
  ],
  [
    ['painting', 'painting', ['river landscape', 'with figures', 'in a gilt frame']],
    'River landscape with figures. Painting in a gilt frame.',
    'Paysage de rivière avec personnages. Peinture, dans un cadre doré.',
  ],
])('%j agrees in both languages', (finding, en, fr) => {
  expect(read(...finding, 'en').description).toBe(en);
  expect(read(...finding, 'fr').description).toBe(fr);
});

test('every French answer that can agree does so with every type that takes it', () => {
  for (const { type, details } of findings) {
    const participle = details.length === 1 && /^\{(garni|orné|encadré|rond)\}/.exec(details[0].term.fr)?.[1];
    if (!participle) continue;
    const ending = (type.term.gender === 'f' ? 'e' : '') + (type.term.plural ? 's' : '');
    expect(writeReading({ type, details }, 'fr').description).toMatch(
      new RegExp(` ${participle}${ending}[ .]`),
    );
  }
});

test('a title keeps to the object, and names the technique of a picture', () => {
  const answers = ['portrait of a man', 'in profile', 'in a black frame'];
  expect(read('painting', 'painting', answers, 'en').title).toBe('Portrait of a man, painting');
  expect(read('print', 'print', answers, 'fr').title).toBe("Portrait d'homme, estampe");
  expect(read('painting', 'painting', ['landscape', 'with trees'], 'en')).toMatchObject({
    title: 'Landscape, painting',
    description: 'Landscape with trees. Painting.',
  });
  expect(read('furniture', 'table', ['oak', 'oval', 'on turned legs'], 'en').title).toBe('Oak table');
});
