import fs from 'node:fs/promises';
import path from 'node:path';
import { localeSchema, type Locale } from '@art-inventory/core';
import { InvalidArgumentError, Option, program } from 'commander';
import { openImageEncoder } from '../src/vision/model/imageEncoder';
import { openDrafter } from '../src/vision/recognition/drafter';
import { contactSheet } from './evaluation/contactSheet';
import { percentRight, runTrials, summarise } from './evaluation/score';
import type { Spoiling } from './evaluation/spoil';

interface Options extends Spoiling {
  min: number;
  locale: Locale;
  fp32?: boolean;
  sheet: string;
}

function percentage(text: string): number {
  const value = Number(text);
  if (!(value >= 0 && value <= 100)) throw new InvalidArgumentError('Give a number from 0 to 100.');
  return value;
}

async function evaluate(folder: string, options: Options): Promise<void> {
  const encode = await openImageEncoder({ precision: options.fp32 ? 'fp32' : 'int8' });
  let looks = 0;
  const drafter = await openDrafter((rgb) => {
    looks += 1;
    return encode(rgb);
  });
  const trials = await runTrials(folder, drafter, options);

  await fs.mkdir(path.dirname(options.sheet), { recursive: true });
  await fs.writeFile(options.sheet, contactSheet(trials));
  console.log(summarise(trials));
  console.log(`Model runs for each photo: ${(looks / trials.length).toFixed(2)}`);
  console.log(`Contact sheet: ${options.sheet}`);
  if (percentRight(trials) < options.min)
    throw new Error(`Fewer than ${options.min}% of categories are right.`);
}

await program
  .name('npm run evaluate --')
  .description('Score drafts by category on a folder of photos with a labels.csv (columns: file, category).')
  .argument('<folder>')
  .option('--min <percent>', 'fail below this score', percentage, 0)
  .addOption(
    new Option('--locale <locale>', 'language of the drafts').choices(localeSchema.options).default('en'),
  )
  .option('--dim', 'darken each photo to a quarter')
  .option('--tilt', 'tilt each photo by 12 degrees')
  .option('--turn', 'lay each photo on its side')
  .option('--glare', 'add a bright reflection')
  .option('--fp32', 'run the model at full precision')
  .option('--sheet <file>', 'where to write the contact sheet', path.join('reports', 'drafts.html'))
  .action(evaluate)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
