// @ts-expect-error -- the preset ships an empty type file
import nativewind from 'nativewind/preset';
import { corners, palette, sizes, typefaces, typeScale } from './constants/tokens';

const px = (value: number) => `${value}px`;

function mapValues<From, To>(record: Record<string, From>, convert: (value: From) => To) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './platform/**/*.tsx'],
  presets: [nativewind],
  darkMode: 'class',
  // `font-bold` names a family here, so it must not also thicken the letters.
  corePlugins: { preflight: false, fontWeight: false },
  theme: {
    colors: palette,
    fontFamily: typefaces,
    fontSize: mapValues(typeScale, (step: readonly number[]) => step.map(px)),
    extend: { borderRadius: mapValues(corners, px), spacing: mapValues(sizes, px) },
  },
};
