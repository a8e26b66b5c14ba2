import type { Font, GlyphPosition } from 'fontkit';
import { fontFor, mainFont, type Face } from './fonts';

/** PDFKit's wrapper of a font, which notes the glyphs to embed. */
interface EmbeddedFont {
  id: string;
  ref(): PDFKit.PDFKitReference;
  encode(text: string): [glyphs: string[], positions: (GlyphPosition & { advanceWidth: number })[]];
}

/** Text in one face, at a size of one point. */
export interface Shaped {
  width: number;
  /** The inside of a `[…] TJ` operator, for a line whose current font is the face's own. */
  glyphs: string;
  rightToLeft: boolean;
}

interface Run {
  font: Font;
  text: string;
  digits: boolean;
}

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const DIGIT = /\p{Nd}/u;
/** Inter draws the gap in "1 800 €" too fine to see at this size. */
const THOUSANDS_GAP = /\u202f/g;
const MARKS = /\p{M}/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

const joined = (parts: Shaped[]): Shaped => {
  const rightToLeft = parts.some((part) => part.rightToLeft);
  return {
    width: parts.reduce((sum, { width }) => sum + width, 0),
    glyphs: (rightToLeft ? parts.toReversed() : parts)
      .map(({ glyphs }) => glyphs)
      .join('')
      .replaceAll('><', ''),
    rightToLeft,
  };
};

/** Turns words into glyphs, each word once. PDFKit's own text calls know one font and take ten times as long. */
export class Shaper {
  /** The font resources that every page shares. */
  readonly resources: Record<string, PDFKit.PDFKitReference> = {};
  private readonly embedded = new Map<Font, EmbeddedFont>();
  private readonly words: Record<Face, Map<string, Shaped>> = {
    sans: new Map(),
    sansBold: new Map(),
    serif: new Map(),
  };

  constructor(private readonly document: PDFKit.PDFDocument) {}

  /** The operator that makes a face the current font. */
  select(face: Face): string {
    return `/${this.embed(mainFont(face)).id} 1 Tf`;
  }

  shape(word: string, face: Face): Shaped {
    let shaped = this.words[face].get(word);
    if (!shaped) {
      const characters = [...word];
      // Full layout is slow. It only shows in the serif's capitals and f-ligatures, and in joined scripts.
      const interact =
        (face === 'serif' && /[\p{Lu}f]/u.test(word)) || RIGHT_TO_LEFT.test(word) || MARKS.test(word);
      shaped =
        interact || characters.length === 1
          ? joined(this.runs(word, face).map((run) => this.encodeRun(run, face)))
          : joined(characters.map((character) => this.shape(character, face)));
      this.words[face].set(word, shaped);
    }
    return shaped;
  }

  private runs(word: string, face: Face): Run[] {
    const runs: Run[] = [];
    for (const character of word.replace(INVISIBLE, '').replace(THOUSANDS_GAP, ' ')) {
      const point = character.codePointAt(0) ?? 0;
      const found = fontFor(face, point);
      // A character that no font holds is named, so that it is never lost without a trace.
      const text = found ? character : `[U+${point.toString(16).toUpperCase().padStart(4, '0')}]`;
      const font = found ?? mainFont(face);
      const digits = DIGIT.test(character);
      const run = runs.at(-1);
      if (run?.font === font && run.digits === digits) run.text += text;
      else runs.push({ font, text, digits });
    }
    return runs;
  }

  /** Figures read from the left even in Arabic, where fontkit would turn a date round. */
  private encodeRun({ font, text, digits }: Run, face: Face): Shaped {
    if (!digits) return this.encode(text, font, face);
    const figures = [...text].map((digit) => ({ ...this.encode(digit, font, face), rightToLeft: false }));
    return { ...joined(figures), rightToLeft: RIGHT_TO_LEFT.test(text) };
  }

  private encode(text: string, font: Font, face: Face): Shaped {
    const embedded = this.embed(font);
    const [codes, positions] = embedded.encode(text);
    const shift = (distance: number) => (Math.round(distance) ? String(-Math.round(distance)) : '');
    const rise = (height: number) => `]TJ ${(height / 1000).toFixed(3)} Ts[`;
    const glyphs = positions
      .map(({ xAdvance, xOffset, yOffset, advanceWidth }, index) => {
        const glyph = `${shift(xOffset)}<${codes[index]}>${shift(xAdvance - advanceWidth - xOffset)}`;
        const placed = yOffset ? rise(yOffset) + glyph + rise(0) : glyph;
        return placed.endsWith('>') ? placed : `${placed} `;
      })
      .join('');
    return {
      width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / 1000,
      glyphs:
        font === mainFont(face) ? glyphs : `]TJ /${embedded.id} 1 Tf[${glyphs}]TJ ${this.select(face)}[`,
      rightToLeft: RIGHT_TO_LEFT.test(text),
    };
  }

  private embed(font: Font): EmbeddedFont {
    let embedded = this.embedded.get(font);
    if (!embedded) {
      // PDFKit takes a fontkit font and keeps its wrapper in `_font`; its typings know of neither.
      embedded = (this.document.font(font as never) as unknown as { _font: EmbeddedFont })._font;
      this.embedded.set(font, embedded);
      this.resources[embedded.id] = embedded.ref();
    }
    return embedded;
  }
}
