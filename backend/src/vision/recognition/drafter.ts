import type { Draft, Locale, Reading } from '@art-inventory/core';
import type { Drafter, ImageEncoder } from '../contract';
import { writeReading, type Finding } from '../wording/reading';
import { examine } from './examine';
import { findingsFrom } from './findings';
import { coverageOf } from './shades';
import { halfway, openSights } from './sight';
import { allProbes } from './terms';
import { viewOf } from './view';
import { readVocabulary } from './vocabulary';

const MOST_ALTERNATIVES = 3;

function draftFrom(findings: Iterable<Finding>, locale: Locale): Draft {
  const readings: Reading[] = [];
  for (const finding of findings) {
    const reading = writeReading(finding, locale);
    if (readings.every(({ title }) => title !== reading.title)) readings.push(reading);
    if (readings.length > MOST_ALTERNATIVES) break;
  }
  return { ...readings[0]!, alternatives: readings.slice(1) };
}

export async function openDrafter(encode: ImageEncoder): Promise<Drafter> {
  const vocabulary = readVocabulary();
  const sightOf = await openSights(allProbes(vocabulary));

  return async (photos, locale, signal) => {
    const view = await examine(photos, vocabulary, async (frame) => {
      signal?.throwIfAborted();
      const { whole, centre } = await encode(frame);
      return viewOf(vocabulary, sightOf(whole), sightOf(halfway(whole, centre)), coverageOf(frame));
    });
    return draftFrom(findingsFrom(vocabulary, view), locale);
  };
}
