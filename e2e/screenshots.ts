// Remakes docs/images from the built web app and the real model.
// Usage: npm run screenshots -- CAMERA_PHOTO GALLERY_PHOTO...
import { mkdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Locale } from '@art-inventory/core';
import { expect as briefExpect } from '@playwright/test';
import sharp from 'sharp';
import { startDraftEngine } from '../backend/src/vision/runtime/draftEngine';
import { pickFiles } from './support/capture';
import { openDevice, PHONE } from './support/device';
import { box, button } from './support/editor';
import { recordsOnServer, seedInventory, sendChanges } from './support/seed';
import { startAppServer } from './support/server';

const expect = briefExpect.configure({ timeout: 120_000 });
const IMAGES = fileURLToPath(new URL('../docs/images/', import.meta.url));
const SCALE = 1.5;
const LOW_ESTIMATES = [6000, 2500, 300, 1500, 400, 1200];

const WORDS = {
  en: {
    inventory: 'Estate A',
    room: 'Drawing room',
    camera: 'Camera',
    shutter: 'Take photo',
    done: 'Done',
    title: 'Title',
    figures: { 'Low estimate': '800', 'High estimate': '1200', Height: '38.5', Width: '19' },
    save: 'Save',
    gallery: 'Gallery',
    create: /^Create \d+ lots$/,
    export: 'Export',
  },
  fr: {
    inventory: 'Succession A',
    room: 'Salon',
    camera: 'Appareil photo',
    shutter: 'Prendre une photo',
    done: 'Terminé',
    title: 'Titre',
    figures: { 'Estimation basse': '800', 'Estimation haute': '1200', Hauteur: '38,5', Largeur: '19' },
    save: 'Enregistrer',
    gallery: 'Galerie',
    create: /^Créer \d+ lots$/,
    export: 'Exporter',
  },
};

const [cameraPhoto, ...galleryPhotos] = process.argv.slice(2);
if (!cameraPhoto || galleryPhotos.length < 2)
  throw new Error('Give one photo for the camera, then two or more for the gallery.');
const camera = await readFile(cameraPhoto);
const server = await startAppServer({ draftEngine: startDraftEngine({}) });

async function walkThrough(locale: Locale) {
  const words = WORDS[locale];
  const member = await server.member({ locale });
  await expect.poll(async () => (await member.call('health')).draft).toBe('ready');
  const { id } = await seedInventory(member, { name: words.inventory });
  const device = await openDevice({ url: server.url, member, camera, deviceScaleFactor: SCALE });
  const { page } = device;
  const lots = async () => (await recordsOnServer(member)).filter((record) => record.kind === 'lot');
  const shot = async (settleMs = 2000) => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(settleMs);
    return page.screenshot();
  };
  try {
    await page.goto(`/inventories/${id}`);
    await button(page, words.camera).first().click();
    await button(page, words.shutter).click();
    const viewfinder = await shot();
    await button(page, words.done).click();
    await expect.poll(async () => (await lots())[0]?.aiState).toBe('done');
    await expect(box(page, words.title)).not.toHaveValue('');
    const draft = await shot();
    for (const [label, text] of Object.entries(words.figures)) await box(page, label).fill(text);
    await page.getByRole('heading', { name: 'Dimensions' }).click();
    await page
      .getByRole('heading', { name: 'Dimensions' })
      .evaluate((title) => title.scrollIntoView({ block: 'center' }));
    const figures = await shot();
    await button(page, words.save).click();

    await pickFiles(page, galleryPhotos, words.gallery);
    await expect(button(page, words.create)).toBeEnabled();
    const split = await shot(4000);
    await button(page, words.create).click();
    await expect
      .poll(async () => (await lots()).filter((lot) => lot.toReview).length)
      .toBe(galleryPhotos.length);
    const edits = (await lots()).map(({ id: recordId, lotNumber }) => {
      const low = LOW_ESTIMATES[lotNumber - 2];
      const estimate = low && { estimateLow: low, estimateHigh: low * 1.5 };
      return { kind: 'lot', recordId, fields: { room: words.room, ...estimate } };
    });
    await sendChanges(member, edits);
    await page.reload();
    await expect(button(page, new RegExp(`^Lot 2,.*${words.room}`))).toBeVisible();
    const list = await shot();
    await button(page, words.export).click();
    return { viewfinder, draft, figures, split, list, formats: await shot() };
  } finally {
    await device.close();
  }
}

/** The screens side by side, each in a rounded outline. */
async function strip(screens: Buffer[]) {
  const [width, height, gap] = [PHONE.width * SCALE, PHONE.height * SCALE, 30];
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="24" ${paint}/></svg>`,
    );
  const frame = [
    { input: outline(''), blend: 'dest-in' as const },
    { input: outline('fill="none" stroke="#bbb" stroke-width="2"') },
  ];
  const framed = await Promise.all(
    screens.map((screen) => sharp(screen).ensureAlpha().composite(frame).toBuffer()),
  );
  const create = {
    width: screens.length * (width + gap) - gap,
    height,
    channels: 4 as const,
    background: '#0000',
  };
  return sharp({ create }).composite(
    framed.map((input, place) => ({ input, left: place * (width + gap), top: 0 })),
  );
}

try {
  await mkdir(IMAGES, { recursive: true });
  for (const locale of ['en', 'fr'] as const) {
    const { viewfinder, draft, figures, split, list, formats } = await walkThrough(locale);
    const strips = { photos: [viewfinder, split], editor: [draft, figures], inventory: [list, formats] };
    for (const [name, screens] of Object.entries(strips)) {
      await (await strip(screens)).webp({ quality: 80 }).toFile(`${IMAGES}${name}.${locale}.webp`);
    }
    if (locale === 'en')
      await (await strip([viewfinder, draft, list])).png({ palette: true }).toFile(`${IMAGES}overview.png`);
  }
} finally {
  await server.close();
}
