import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { CATEGORIES, type Category } from '@art-inventory/core';
import { parseOutline, type Block, type Line } from './outline';
import { SHADE_NAMES } from './shades';
import { SLOTS, type Answer, type LookAlikes, type ObjectType, type Probe } from './terms';
import type { Question, Term, Vocabulary } from './terms';

export const PROMPTS_FOLDER = fileURLToPath(new URL('../../prompts', import.meta.url));

const NONE = '-';
const SHADE_MARK = '=';
const FLAGS = ['common', 'rare'];
const NOUN_SLOTS = ['scene', 'material'];

type QuestionNamed = (name: string, place: string) => Question;

const listIn = (cell = '') => (cell === NONE ? [] : cell.split(';').map((item) => item.trim()));
const wordsIn = (cell = '') => cell.split(' ').filter(Boolean);

function oneOf<Word extends string>(allowed: readonly Word[], word: string | undefined, place: string): Word {
  const found = allowed.find((candidate) => candidate === word);
  if (!found) throw new Error(`${place}: "${word}" is not one of ${allowed.join(', ')}.`);
  return found;
}

function nounOf({ cells: [en = '', french = ''], place }: Line): Term {
  const [, fr, gender, plural] = /^(.+) ([mf])(p?)$/.exec(french) ?? [];
  if (!fr) throw new Error(`${place}: "${french}" must end with its gender: m, f, mp or fp.`);
  return { en, fr, gender: gender === 'f' ? 'f' : 'm', plural: plural === 'p' };
}

/** Averaging a phrase over several carriers ("oak chair", "oak table") leaves what it says of any of them. */
const carriedProbes = (line: Line, carriers: string[]): Probe[] =>
  listIn(line.cells[2]).map((phrase) => carriers.map((carrier) => phrase.replace('~', carrier)).join('\n'));

function caption(phrase: string): Probe {
  const article = /[^su]s$|^(an?|the) /.test(phrase) ? '' : /^[aeiou]/.test(phrase) ? 'an ' : 'a ';
  return `a photo of ${article}${phrase}.`.toLowerCase();
}

/** Names replace the inherited questions, `+name` adds to them, and `none` clears them. */
function questionsOf(options: string[], inherited: Question[], named: QuestionNamed, place: string) {
  const names = options.filter((option) => !FLAGS.includes(option));
  const kept = names.every((name) => name.startsWith('+')) ? inherited : [];
  return [
    ...kept,
    ...names.filter((name) => name !== 'none').map((name) => named(name.replace('+', ''), place)),
  ];
}

function indexQuestions(blocks: Block[]): QuestionNamed {
  const built = new Map<string, Question>();
  const named: QuestionNamed = (name, usedAt) => {
    const known = built.get(name);
    if (known) return known;
    const block = blocks.find(({ heading }) => heading[0] === name);
    if (!block) throw new Error(`${usedAt}: no question is named "${name}".`);

    const slot = oneOf(SLOTS, block.heading[1], block.place);
    const options = wordsIn(block.heading[3]);
    const confidence = Number(options.at(-1));
    if (!(confidence > 0 && confidence < 1))
      throw new Error(`${block.place}: end with a confidence, such as 0.8.`);
    const answerOf = (line: Line, inherited: Question[]): Answer => {
      const [en = NONE, fr = ''] = line.cells;
      const words = wordsIn(line.cells[3]);
      const names = words.filter((word) => !word.startsWith(SHADE_MARK));
      const followUps = questionsOf(names, inherited, named, line.place);
      return {
        term: en === NONE ? undefined : NOUN_SLOTS.includes(slot) ? nounOf(line) : { en, fr, plural: false },
        probes: carriedProbes(line, listIn(block.heading[2])),
        shades: words
          .filter((word) => word.startsWith(SHADE_MARK))
          .map((word) => oneOf(SHADE_NAMES, word.slice(1), line.place)),
        followUps,
        children: line.children.map((child) => answerOf(child, followUps)),
      };
    };
    const answers = block.lines.map((line) => answerOf(line, []));
    const fallbacks = questionsOf(wordsIn(block.heading[4]), [], named, block.place);
    const question = { slot, confidence, inTitle: options.includes('title'), answers, fallbacks, name };
    built.set(name, question);
    return question;
  };
  return named;
}

function typeOf(line: Line, category: Category, inherited: Question[], named: QuestionNamed): ObjectType {
  const term = nounOf(line);
  const options = wordsIn(line.cells[3]);
  const questions = questionsOf(options, inherited, named, line.place);
  return {
    term,
    category,
    questions,
    probes: listIn(line.cells[2]).map((phrase) => caption(phrase.replace('~', term.en))),
    frequency: options.includes('common') ? 'common' : options.includes('rare') ? 'rare' : 'usual',
    children: line.children.map((child) => typeOf(child, category, questions, named)),
  };
}

const lookAlikesOf = ({ heading, lines }: Block): LookAlikes =>
  new Map(
    lines.map((line) => [
      oneOf(CATEGORIES, line.cells[0], line.place),
      carriedProbes(line, listIn(heading[1])),
    ]),
  );

/** Throws, naming the file and line, when the data is malformed. */
export function readVocabulary(folder = PROMPTS_FOLDER): Vocabulary {
  const read = (name: string) => parseOutline(fs.readFileSync(path.join(folder, name), 'utf8'), name);
  const readAll = (subfolder: string) =>
    fs
      .readdirSync(path.join(folder, subfolder))
      .filter((name) => name.endsWith('.txt'))
      .sort()
      .flatMap((name) => read(`${subfolder}/${name}`));

  const named = indexQuestions(readAll('questions'));
  const families = readAll('objects').flatMap(({ heading, lines, place }) => {
    const category = oneOf(CATEGORIES, heading[0], place);
    const questions = questionsOf(wordsIn(heading[1]), [], named, place);
    return lines.map((line) => typeOf(line, category, questions, named));
  });
  const views = read('views.txt');
  const view = (name: string) =>
    views
      .filter(({ heading }) => heading[0] === name)
      .flatMap(({ lines }) => lines.flatMap((line) => listIn(line.cells[2]).map(caption)));

  return {
    families,
    lookAlikes: read('look-alikes.txt').map(lookAlikesOf),
    views: { nothing: view('nothing'), detail: view('detail') },
  };
}
