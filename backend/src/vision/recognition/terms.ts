import type { Category } from '@art-inventory/core';
import type { Shade } from './shades';

/** Phrases whose vectors are averaged into one, a phrase to a line. */
export type Probe = string;

/** Where an answer goes in the sentence. */
export const SLOTS = [
  'number',
  'scene',
  'form',
  'colour',
  'material',
  'subject',
  'aside',
  'feature',
] as const;
export type Slot = (typeof SLOTS)[number];

/** A node of a tree that the model chooses from. A parent stands in when its children are unsure. */
export interface Choice<Child> {
  probes: Probe[];
  children: Child[];
}

export interface Term {
  en: string;
  /** Words between braces agree with their noun: `{rond}`, `{blanc,blanche}`. */
  fr: string;
  /** Set for nouns. */
  gender?: 'm' | 'f';
  plural: boolean;
}

export interface Answer extends Choice<Answer> {
  /** Missing for "none of these". */
  term?: Term;
  /** For a colour: the photo's pixels must show one of these. */
  shades: Shade[];
  followUps: Question[];
}

export interface Question {
  name: string;
  slot: Slot;
  inTitle: boolean;
  /** The probability from which an answer is written. */
  confidence: number;
  answers: Answer[];
  /** Asked when this one gets no answer. */
  fallbacks: Question[];
}

export interface ObjectType extends Choice<ObjectType> {
  term: Term;
  category: Category;
  questions: Question[];
  frequency: 'common' | 'usual' | 'rare';
}

/** Categories that are taken for one another, each with phrases that differ only where they do. */
export type LookAlikes = Map<Category, Probe[]>;

export interface Vocabulary {
  /** The roots. Each names an object by itself, so falling back to one still makes a title. */
  families: ObjectType[];
  lookAlikes: LookAlikes[];
  /** Frames that show no object, or only a mark, a label or a back. */
  views: Record<'nothing' | 'detail', Probe[]>;
}

export const withDescendants = <Node extends Choice<Node>>(nodes: Node[]): Node[] =>
  nodes.flatMap((node) => [node, ...withDescendants(node.children)]);

/** The questions that can be asked, follow-ups included. */
export function reachableQuestions(questions: Question[]): Question[] {
  const found = new Set(questions);
  for (const question of found) {
    question.fallbacks.forEach((next) => found.add(next));
    for (const answer of withDescendants(question.answers))
      answer.followUps.forEach((next) => found.add(next));
  }
  return [...found];
}

export function allProbes({ families, lookAlikes, views }: Vocabulary): Probe[] {
  const types = withDescendants(families);
  const questions = reachableQuestions(types.flatMap((type) => type.questions));
  const answers = withDescendants(questions.flatMap((question) => question.answers));
  return [
    ...new Set([
      ...[...types, ...answers].flatMap((choice) => choice.probes),
      ...lookAlikes.flatMap((group) => [...group.values()].flat()),
      ...Object.values(views).flat(),
    ]),
  ];
}
