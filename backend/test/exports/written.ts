import { buffer } from 'node:stream/consumers';
import { composeCatalogue, listLots } from '@art-inventory/core/catalogue';
import sharp from 'sharp';
import { writerFor } from '../../src/writers';

export const jpegOf = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** An estate in a format, with no server. Each photo is a quarter of its stated size, or gone if it is `lost`. */
export async function written(
  format,
  { inventory, lots, photos },
  { organisation = 'Étude Marchand', lotWritten = () => {}, ...options } = {},
) {
  const catalogue = composeCatalogue(
    { organisation, inventory, lots: listLots(lots, photos, () => true) },
    { locale: 'en', unit: 'cm', includePhotos: true, includeReserves: false, ...options },
  );
  async function readPhoto(id) {
    const { width, height, lost } = photos.find((photo) => photo.id === id);
    return lost ? null : jpegOf(Math.round(width / 4), Math.round(height / 4));
  }
  return buffer((await writerFor(format))(catalogue, { readPhoto, lotWritten }));
}

export const COMMODE = {
  title: 'Louis XV commode',
  description: 'Two drawers, marble top.',
  category: 'furniture',
  room: 'Drawing room',
  maker: 'Jean-François Œben',
  marks: 'Stamped JME',
  materials: 'Tulipwood',
  period: 'About 1760',
  heightCm: 88.9,
  widthCm: 127,
  depthCm: 55.9,
  condition: 'good',
  conditionNotes: 'Small losses',
  provenance: 'By descent',
  estimateLow: 12000,
  estimateHigh: 18000.5,
  reserve: 9876,
  photos: [{}],
};

export const SALE = { name: 'Dupont estate', clientName: 'Mme Dupont', saleRef: 'V-27', location: 'Paris' };
