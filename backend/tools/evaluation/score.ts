import fs from 'node:fs/promises';
import path from 'node:path';
import { categorySchema, Refusal, type Draft, type Locale } from '@art-inventory/core';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Drafter } from '../../src/vision/contract';
import { copyToSend, type Spoiling } from './spoil';

const labelsSchema = z.array(z.object({ file: z.string(), category: categorySchema })).min(1);
type Label = z.infer<typeof labelsSchema>[number];

export interface Trial extends Label {
  photo: Buffer;
  /** Missing when the drafter saw no object. */
  draft?: Draft;
}

export const isRight = ({ category, draft }: Trial) => draft?.category === category;

async function readLabels(folder: string): Promise<Label[]> {
  const file = path.join(folder, 'labels.csv');
  const labels = labelsSchema.safeParse(parse(await fs.readFile(file), { columns: true, bom: true }));
  if (labels.success) return labels.data;
  throw new Error(`${file} needs rows with a "file" and a "category".\n${z.prettifyError(labels.error)}`);
}

/** Drafts each photo that the folder's `labels.csv` lists. */
export async function runTrials(folder: string, drafter: Drafter, options: Spoiling & { locale: Locale }) {
  const trials: Trial[] = [];
  for (const label of await readLabels(folder)) {
    const photo = await copyToSend(await fs.readFile(path.join(folder, label.file)), options);
    const draft = await drafter([photo], options.locale).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'no_object') return undefined;
      throw error;
    });
    trials.push({ ...label, photo, draft });
  }
  return trials;
}

export const percentRight = (trials: Trial[], test = isRight) =>
  (100 * trials.filter(test).length) / trials.length;

export function summarise(trials: Trial[]): string {
  const offered = (trial: Trial) =>
    isRight(trial) || !!trial.draft?.alternatives.some(({ category }) => category === trial.category);
  const byCategory = [...new Set(trials.map(({ category }) => category))].sort().map((category) => {
    const own = trials.filter((trial) => trial.category === category);
    return `  ${category.padEnd(12)} ${own.filter(isRight).length}/${own.length}`;
  });
  const confusions = new Map<string, string[]>();
  for (const { category, draft, file } of trials.filter((trial) => !isRight(trial))) {
    const confusion = `${category} taken for ${draft?.category ?? 'nothing'}`;
    confusions.set(confusion, [...(confusions.get(confusion) ?? []), file]);
  }
  return [
    `Category: ${percentRight(trials).toFixed(1)}% of ${trials.length} photos`,
    `Category among the draft and its alternatives: ${percentRight(trials, offered).toFixed(1)}%`,
    ...byCategory,
    'Confusions:',
    ...[...confusions]
      .sort((a, b) => b[1].length - a[1].length)
      .map(([confusion, files]) => `  ${files.length} ${confusion}: ${files.join(' ')}`),
  ].join('\n');
}
