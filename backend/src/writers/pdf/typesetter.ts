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

/** Fills lines word by word. Widths are in units of the type size. */
class LineFiller {
  readonly lines: Line[] = [];
  private readonly space: Shaped;
  private pieces: Shaped[] = [];
  private opening = '';
  private used = 0;

  constructor(
    private readonly shaper: Shaper,
    private readonly style: TextStyle,
    private readonly measure: number,
  ) {
    this.space = shaper.shape(' ', style.face);
  }

  openWith(label: string): void {
    const { glyphs, width } = this.shaper.shape(label, this.style.face);
    this.opening = `${COLOURS.muted} rg[${glyphs}]TJ `;
    this.used = width;
  }

  addParagraph(paragraph: string): void {
    for (const word of paragraph.split(WORD_GAP)) {
      this.addWord(word);
      this.pieces.push(this.space);
      this.used += this.space.width;
    }
    this.endLine((this.style.tracking ?? 0) * (paragraph.length - 1));
  }

  /** A word that does not fit breaks where Unicode allows, and anywhere if it is wider than the line. */
  private addWord(word: string): void {
    const { shaper, measure } = this;
    const { face } = this.style;
    const whole = shaper.shape(word, face);
    if (this.used + whole.width <= measure) return this.add(whole);
    for (const { substring } of new LineBreaker(word)) {
      const part = shaper.shape(substring, face);
      if (part.width <= measure) this.add(part);
      else for (const character of substring) this.add(shaper.shape(character, face));
    }
  }

  private add(piece: Shaped): void {
    if (this.used > 0 && this.used + piece.width > this.measure) this.endLine();
    this.pieces.push(piece);
    this.used += piece.width;
  }

  private endLine(tracked = 0): void {
    const { style, space, pieces } = this;
    if (pieces.at(-1) === space) this.used -= pieces.pop()?.width ?? 0;
    const ordered = pieces.some((piece) => piece.rightToLeft) ? visualOrder(pieces, space) : pieces;
    const glyphs = ordered.map((piece) => piece.glyphs).join('');
    const font = `${this.shaper.select(style.face)} ${style.tracking ?? 0} Tc`;
    const operators = `${font} ${this.opening}${COLOURS[style.ink]} rg[${glyphs}]TJ`;
    this.lines.push({ style, operators, width: (this.used + tracked) * style.size });
    this.pieces = [];
    this.opening = '';
    this.used = 0;
  }
}

export class Typesetter {
  constructor(private readonly shaper: Shaper) {}

  /** Breaks text into lines no wider than `width`. A label opens the first line, in grey. */
  wrap(text: string, style: TextStyle, width: number, label = ''): Line[] {
    if (!text) return [];
    const filler = new LineFiller(this.shaper, style, width / style.size);
    if (label) filler.openWith(label);
    for (const paragraph of text.split('\n')) filler.addParagraph(paragraph);
    return filler.lines;
  }

  /** One line, cut short with an ellipsis if need be. */
  fit(text: string, style: TextStyle, width: number): Line[] {
    const lines = this.wrap(text, style, width);
    if (lines.length <= 1) return lines;
    return this.fit(`${[...text].slice(0, -5).join('').trimEnd()}…`, style, width);
  }
}

export const heightOf = (lines: Line[]) => lines.reduce((sum, { style }) => sum + style.leading, 0);
