import type { Locale, Reading } from '@art-inventory/core';
import type { ObjectType, Question, Term } from '../recognition/terms';
import { english } from './english';
import { french } from './french';
import type { Facts, Grammar } from './grammar';

/** A confident answer. */
export interface Detail {
  question: Question;
  term: Term;
}

export interface Finding {
  type: ObjectType;
  details: Detail[];
}

const GRAMMARS: Record<Locale, Grammar> = { en: english, fr: french };
const MOST_FEATURES = 3;

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function factsOf(details: Detail[]): Facts {
  const facts: Facts = { features: [] };
  for (const { question, term } of details) {
    if (question.slot === 'aside') continue;
    if (question.slot !== 'feature') facts[question.slot] ??= term;
    else if (facts.features.length < MOST_FEATURES) facts.features.push(term);
  }
  return facts;
}

/** An object is one noun phrase. A picture is its scene, then its technique and frame. */
export function writeReading({ type, details }: Finding, locale: Locale): Reading {
  const phrase = GRAMMARS[locale];
  const { scene, ...facts } = factsOf(details);
  const headline = factsOf(details.filter(({ question }) => question.inTitle));
  const { category, term } = type;
  if (!scene) {
    const description = `${capitalised(phrase(term, facts))}.`;
    return { title: capitalised(phrase(term, headline)), description, category };
  }

  const { subject, ...technique } = facts;
  const shown = (subject?: Term) => capitalised(phrase(scene, { subject, features: [] }));
  const asides = details
    .filter(({ question }) => question.slot === 'aside')
    .map((aside) => aside.term[locale]);
  return {
    title: `${shown(headline.subject)}, ${term[locale]}`,
    description: `${[shown(subject), ...asides].join(', ')}. ${capitalised(phrase(term, technique))}.`,
    category,
  };
}
