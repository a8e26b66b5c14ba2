import fs from 'node:fs/promises';
import { draftFormSchema, LIMITS, type Draft, type Locale } from '@art-inventory/core';
import { InvalidArgumentError, type Command } from 'commander';
import { describeFault } from '../config/log';
import type { Drafter } from '../vision/contract';
import { fileFault } from './faults';
import { typedPath } from './paths';
import { downloadProgress, withProgress } from './progress';

interface DraftOptions {
  locale: Locale;
  lot?: true;
  json?: true;
}

function readLocale(typed: string): Locale {
  const { data } = draftFormSchema.shape.locale.safeParse(typed);
  if (!data) throw new InvalidArgumentError('Choose en or fr.');
  return data;
}

async function readPhoto(file: string): Promise<Buffer> {
  if ((await fs.stat(typedPath(file))).size > LIMITS.uploadBytes) {
    throw new Error(`A picture may weigh ${LIMITS.uploadBytes / 2 ** 20} MB at most.`);
  }
  return fs.readFile(typedPath(file));
}

// Imported late: no other command needs the model's libraries in its own process.
async function openModel(): Promise<Drafter> {
  const { openImageEncoder } = await import('../vision/model/imageEncoder');
  const { openDrafter } = await import('../vision/recognition/drafter');
  return openDrafter(await withProgress((show) => openImageEncoder({ onProgress: downloadProgress(show) })));
}

function asText(files: string[], { title, description, category, alternatives }: Draft): string {
  const others = alternatives.map((other) => `or: ${other.title} (${other.category})`);
  return [files.join(', '), `${title} (${category})`, description, ...others].join('\n  ');
}

async function draftFiles(files: string[], { locale, lot, json }: DraftOptions): Promise<void> {
  if (lot && files.length > LIMITS.draftPhotos)
    throw new Error(`A draft takes ${LIMITS.draftPhotos} photos at most.`);
  const drafter = await openModel();
  for (const views of lot ? [files] : files.map((file) => [file])) {
    try {
      const draft = await drafter(await Promise.all(views.map(readPhoto)), locale);
      console.log(json ? JSON.stringify({ files: views, ...draft }) : asText(views, draft));
    } catch (error) {
      console.error(`${views.join(', ')}: ${fileFault(error) ?? describeFault(error)}`);
      process.exitCode = 1;
    }
  }
}

export function addDraftCommand(program: Command): void {
  program
    .command('draft')
    .description('print a title, description and category for each photo; needs no server')
    .argument('<file...>', 'JPEG, PNG or WebP photos')
    .option('--locale <language>', 'en or fr', readLocale, 'en')
    .option('--lot', 'take the photos as views of one object, cover first')
    .option('--json', 'print one line of JSON for each draft')
    .action(draftFiles);
}
