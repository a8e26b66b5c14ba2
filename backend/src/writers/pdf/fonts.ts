import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

const FACES = {
  sans: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  sansBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  serif: '@expo-google-fonts/eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf',
};
export type Face = keyof typeof FACES;

/** Arabic, Hebrew, Armenian and many symbols. */
const SYMBOLS = 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';

/** Each comes as a hundred small files, so a reign mark opens two or three. */
const CJK_FAMILIES = ['noto-sans-sc', 'noto-sans-tc', 'noto-sans-kr'];

const opened = new Map<string, Font>();

function open(file: string): Font {
  let font = opened.get(file);
  if (!font) {
    font = create(readFileSync(require.resolve(file))) as Font;
    if (font.variationAxes.wght) font = font.getVariation({ wght: 400 });
    opened.set(file, font);
  }
  return font;
}

let slices: Map<number, string> | undefined;

/** Which file holds each character, from the packages' own tables of `"[4]": "U+4e00-4e03,U+4e07"`. */
function cjkSlices(): Map<number, string> {
  const files = new Map<number, string>();
  for (const family of CJK_FAMILIES.toReversed()) {
    const table = require(`@fontsource-variable/${family}/unicode.json`) as Record<string, string>;
    for (const [slice, ranges] of Object.entries(table)) {
      const file = `@fontsource-variable/${family}/files/${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`;
      for (const [, first = '', last = first] of ranges.matchAll(/U\+(\w+)(?:-(\w+))?/g)) {
        for (let point = parseInt(first, 16); point <= parseInt(last, 16); point++) files.set(point, file);
      }
    }
  }
  return files;
}

export const mainFont = (face: Face): Font => open(FACES[face]);

/** The first font that can draw a character. */
export function fontFor(face: Face, point: number): Font | undefined {
  const holds = (file: string) => open(file).hasGlyphForCodePoint(point);
  const file =
    [FACES[face], FACES.sans, SYMBOLS].find(holds) ??
    [(slices ??= cjkSlices()).get(point)].find((slice) => slice && holds(slice));
  return file ? open(file) : undefined;
}
