import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Refusal } from '@art-inventory/core';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { contactSheet } from '../../tools/evaluation/contactSheet';
import { runTrials, summarise } from '../../tools/evaluation/score';
import { copyToSend } from '../../tools/evaluation/spoil';

const photo = await sharp({ create: { width: 1024, height: 512, channels: 3, background: '#ccc' } })
  .jpeg()
  .toBuffer();

async function folderWith(labels) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'labelled-'));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  await fs.writeFile(path.join(folder, 'labels.csv'), labels);
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) await fs.writeFile(path.join(folder, name), photo);
  return folder;
}

test('scores a folder, counts a refusal as a miss and puts mistakes first on the sheet', async () => {
  const folder = await folderWith(
    'note,file,category\n"one, two",a.jpg,glass\n,b.jpg,silver\n,c.jpg,coins\n',
  );
  const reading = (title, category) => ({ title, description: '', category });
  const drafter = vi
    .fn()
    .mockResolvedValueOnce({ ...reading('Vase', 'glass'), alternatives: [] })
    .mockResolvedValueOnce({ ...reading('<Jug>', 'other'), alternatives: [reading('Ewer', 'silver')] })
    .mockRejectedValueOnce(new Refusal('no_object', ''));
  const trials = await runTrials(folder, drafter, { locale: 'en' });

  const summary = summarise(trials);
  expect(summary).toContain('Category: 33.3% of 3 photos');
  expect(summary).toContain('alternatives: 66.7%');
  expect(summary).toContain('1 silver taken for other: b.jpg');
  expect(summary).toContain('1 coins taken for nothing: c.jpg');
  expect(contactSheet(trials)).toMatch(/&lt;Jug&gt;.*No object.*Vase/s);
});

test('an unknown category in the labels is named', async () => {
  const folder = await folderWith('file,category\na.jpg,pottery\n');
  await expect(runTrials(folder, vi.fn(), { locale: 'en' })).rejects.toThrow(/labels\.csv needs/);
});

test('a photo can be dimmed and turned', async () => {
  const copy = sharp(await copyToSend(photo, { dim: true, turn: true }));
  expect(await copy.metadata()).toMatchObject({ width: 256, height: 512 });
  expect((await copy.stats()).channels[0].mean).toBeCloseTo(51, -1);
});
