import { INKS, type Ink } from '@art-inventory/core/catalogue';
import { LineBreaker } from 'linebreak';
import type { Face } from './fonts';
import type { Shaped, Shaper } from './shaper';

export interface TextStyle {
  face: Face;
  size: number;
  leading: number;
  ink: Ink;
  /** Extra room after each letter, as a share of the size. For short labels only. */
  tracking?: number;
}

/** One line of type, ready to be placed. */
export interface Line {
  style: TextStyle;
  width: number;
  operators: string;
}

/** The `r g b` operands of each ink. */
export const COLOURS = Object.fromEntries(
  Object.entries(INKS).map(([ink, hex]) => [
    ink,
    [1, 3, 5].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' '),
  ]),
) as Record<Ink, string>;

/** French puts a space before its double punctuation, and no line may start there. */
const WORD_GAP = /(?<!«) (?![:;!?»])/;

/** Puts each stretch of Arabic or Hebrew words in reading order. */
function visualOrder(pieces: Shaped[], space: Shaped): Shaped[] {
  const ordered: Shaped[] = [];
  let stretchStart = 0;
  for (const [index, piece] of pieces.entries()) {
    const between = piece === space && pieces[index - 1]?.rightToLeft && pieces[index + 1]?.rightToLeft;
    if (piece.rightToLeft || between) ordered.splice(stretchStart, 0, piece);
    else stretchStart = ordered.push(piece);
  }
  return ordered;
}

export class Typesetter {
  constructor(private readonly shaper: Shaper) {}

  /** Breaks text into lines no wider than `width`. A label opens the first line, in grey. */
  wrap(text: string, style: TextStyle, width: number, label = ''): Line[] {
    if (!text) return [];
    const { face, size, ink, tracking = 0 } = style;
    const shape = (word: string) => this.shaper.shape(word, face);
    const space = shape(' ');
    const measure = width / size;
    const font = `${this.shaper.select(face)} ${tracking} Tc`;
    const lines: Line[] = [];
    let opening = label && `${COLOURS.muted} rg[${shape(label).glyphs}]TJ `;
    let used = label ? shape(label).width : 0;
    let pieces: Shaped[] = [];

    const endLine = () => {
      if (pieces.at(-1) === space) used -= pieces.pop()?.width ?? 0;
      let glyphs = '';
      for (const piece of visualOrder(pieces, space)) glyphs += piece.glyphs;
      const operators = `${font} ${opening}${COLOURS[ink]} rg[${glyphs}]TJ`;
      lines.push({ style, operators, width: (used + tracking * (text.length - 1)) * size });
      [opening, used, pieces] = ['', 0, []];
    };
    const add = (piece: Shaped) => {
      if (used > 0 && used + piece.width > measure && piece !== space) endLine();
      pieces.push(piece);
      used += piece.width;
    };
    const addWord = (word: string) => {
      const whole = shape(word);
      if (used + whole.width <= measure) return add(whole);
      for (const { substring } of new LineBreaker(word)) {
        if (shape(substring).width <= measure) add(shape(substring));
        else for (const character of substring) add(shape(character));
      }
    };

    for (const paragraph of text.split('\n')) {
      for (const word of paragraph.split(WORD_GAP)) {
        addWord(word);
        add(space);
      }
      endLine();
    }
    return lines;
  }

  /** One line, cut short with an ellipsis if need be. */
  fit(text: string, style: TextStyle, width: number): Line[] {
    const lines = this.wrap(text, style, width);
    if (lines.length <= 1) return lines;
    return this.fit(`${[...text].slice(0, -5).join('').trimEnd()}…`, style, width);
  }
}

export const heightOf = (lines: Line[]) => lines.reduce((sum, { style }) => sum + style.leading, 0);
