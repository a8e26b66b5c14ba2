/* A worker of its own, so that the 2 MB decoder is fetched only when a browser meets a HEIC that it cannot read. */
import ExifReader from 'exifreader';
import libheif from 'libheif-js/wasm-bundle';
import { reduceBitmap, type Recipe } from './canvas';
import { answerWith } from './channel';

export interface HeicRequest {
  file: Blob;
  recipe: Recipe;
}

/** libheif leaves the pixels in the file's colour space, which on an iPhone is Display P3. */
function colourSpaceOf(bytes: ArrayBuffer): PredefinedColorSpace {
  try {
    return ExifReader.load(bytes)['ICC Description']?.description.includes('P3') ? 'display-p3' : 'srgb';
  } catch {
    return 'srgb';
  }
}

const decoder = new libheif.HeifDecoder();

answerWith(async ({ file, recipe }: HeicRequest) => {
  const bytes = await file.arrayBuffer();
  const images = decoder.decode(new Uint8Array(bytes));
  try {
    const [image] = images;
    if (!image) return undefined;
    const blank = new ImageData(image.get_width(), image.get_height(), { colorSpace: colourSpaceOf(bytes) });
    const pixels = await new Promise<ImageData | null>((resolve) => image.display(blank, resolve));
    return pixels ? await reduceBitmap(await createImageBitmap(pixels), recipe) : undefined;
  } finally {
    for (const image of images) image.free();
  }
});
