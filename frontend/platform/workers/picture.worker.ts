import ExifReader from 'exifreader';
import { fingerprintOf, sampleRange } from '../pictureMath';
import type { PickedFile } from '../pictures.types';
import { reduceBitmap, type Recipe } from './canvas';
import { answerWith } from './channel';
import { decodeOriginal, storeFrame } from './shot';

export type PictureRequest =
  | { task: 'reduce'; file: Blob; recipe: Recipe }
  | { task: 'describe'; files: File[] }
  | { task: 'store'; frame: ImageBitmap | VideoFrame };

export type Description = Pick<PickedFile, 'exifTime' | 'fingerprint'>;

const METADATA_BYTES = 96 * 1024;
const FILES_AT_ONCE = 16;

function exifTimeIn(head: ArrayBuffer): string | undefined {
  try {
    return ExifReader.load(head, { includeTags: { exif: ['DateTimeOriginal'] } }).DateTimeOriginal
      ?.description;
  } catch {
    return undefined;
  }
}

async function describe(file: File): Promise<Description> {
  if (file.size === 0 || (file.type && !/^image\/|octet-stream/.test(file.type))) return {};
  const { start, length } = sampleRange(file.size);
  const [head, sample] = await Promise.all([
    file.slice(0, METADATA_BYTES).arrayBuffer(),
    file.slice(start, start + length).arrayBuffer(),
  ]);
  return {
    exifTime: exifTimeIn(head),
    fingerprint: fingerprintOf(file.size, await crypto.subtle.digest('SHA-256', sample)),
  };
}

answerWith(async (request: PictureRequest) => {
  if (request.task === 'reduce') {
    const bitmap = await decodeOriginal(request.file).catch(() => undefined);
    return bitmap && reduceBitmap(bitmap, request.recipe);
  }
  if (request.task === 'store') return storeFrame(request.frame);
  const described: Description[] = [];
  for (let start = 0; start < request.files.length; start += FILES_AT_ONCE) {
    const files = request.files.slice(start, start + FILES_AT_ONCE);
    described.push(...(await Promise.all(files.map((file) => describe(file).catch(() => ({}))))));
  }
  return described;
});
