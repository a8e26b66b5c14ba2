import { MODEL_SIDE } from '../contract';

/** Hue in degrees, then saturation and value from 0 to 1. */
type Colour = [hue: number, saturation: number, value: number];
type Range = [from: number, to: number];

const ANY_HUE: Range = [0, 360];

/** Where each shade lies in hue, saturation and value. They overlap, since a room's light moves them. */
// prettier-ignore
const SHADES = {
  white: [ANY_HUE, [0, 0.22], [0.55, 1]],
  grey: [ANY_HUE, [0, 0.22], [0.25, 0.85]],
  black: [ANY_HUE, [0, 1], [0, 0.26]],
  pale: [ANY_HUE, [0, 0.45], [0.58, 1]],
  dark: [ANY_HUE, [0, 1], [0, 0.38]],
  vivid: [ANY_HUE, [0.4, 1], [0.4, 1]],
  cream: [[25, 65], [0.1, 0.42], [0.58, 1]],
  brown: [[4, 48], [0.28, 1], [0.14, 0.78]],
  red: [[335, 16], [0.42, 1], [0.2, 1]],
  pink: [[300, 16], [0.14, 0.75], [0.55, 1]],
  orange: [[12, 42], [0.55, 1], [0.58, 1]],
  yellow: [[38, 68], [0.33, 1], [0.5, 1]],
  green: [[62, 182], [0.13, 1], [0.12, 1]],
  blue: [[176, 256], [0.2, 1], [0.15, 1]],
  purple: [[252, 330], [0.18, 1], [0.15, 1]],
} satisfies Record<string, [Range, Range, Range]>;

export type Shade = keyof typeof SHADES;
export const SHADE_NAMES = Object.keys(SHADES) as Shade[];

/** The part of a frame's middle that a shade covers. */
export type Coverage = (shade: Shade) => number;

const MARGIN = MODEL_SIDE / 4;
const STEP = 4;

/** A range that ends before it starts goes round the hue circle. */
const within = (level: number, [from, to]: Range) =>
  from <= to ? level >= from && level <= to : level >= from || level <= to;

function colourOf([red = 0, green = 0, blue = 0]: Uint8Array): Colour {
  const top = Math.max(red, green, blue);
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return [((angle * 180) / Math.PI + 360) % 360, top && 1 - Math.min(red, green, blue) / top, top / 255];
}

export function coverageOf(frame: Uint8Array): Coverage {
  const colours: Colour[] = [];
  for (let row = MARGIN; row < MODEL_SIDE - MARGIN; row += STEP) {
    for (let column = MARGIN; column < MODEL_SIDE - MARGIN; column += STEP) {
      const at = 3 * (row * MODEL_SIDE + column);
      colours.push(colourOf(frame.subarray(at, at + 3)));
    }
  }
  const shareOf = (shade: Shade) =>
    colours.filter((colour) => SHADES[shade].every((range, axis) => within(colour[axis]!, range))).length /
    colours.length;
  const shares = new Map(SHADE_NAMES.map((shade) => [shade, shareOf(shade)]));
  return (shade) => shares.get(shade)!;
}
