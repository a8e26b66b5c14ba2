/** The inks of every printed format. */
export const INKS = {
  text: '#000000',
  muted: '#5F5F5F',
  green: '#1A332E',
  gold: '#D4C19C',
  goldText: '#796E59',
  red: '#C4382C',
  rule: '#E0E0E0',
  tint: '#E8F0EC',
  paper: '#FFFFFF',
} as const;
export type Ink = keyof typeof INKS;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, side: 48, top: 56, bottom: 60 } as const;

/** The widths of a catalogue's columns, in points, each with its gap. The text takes the rest. */
export const COLUMNS = { number: 38, photo: 122, estimate: 108, gap: 12 } as const;

const PHOTO_BOX = { width: COLUMNS.photo - COLUMNS.gap, height: 118 };

/** The size of a whole photo in its column: never cropped, never stretched. */
export function photoSize(aspect: number): { width: number; height: number } {
  const width = Math.min(PHOTO_BOX.width, PHOTO_BOX.height * aspect);
  return { width, height: width / aspect };
}
