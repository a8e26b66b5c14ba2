import {
  COLUMNS,
  photoSize,
  type Catalogue,
  type Fact,
  type Row,
  type Sum,
} from '@art-inventory/core/catalogue';
import type { Cover } from '../covers';
import { LEFT, RIGHT, WIDTH, type Pages } from './pages';
import { heightOf, type Line, type TextStyle } from './typesetter';

const BODY: TextStyle = { face: 'sans', size: 8.5, leading: 12, ink: 'text' };
const STRONG: TextStyle = { ...BODY, face: 'sansBold', ink: 'green' };
const STYLES = {
  organisation: { face: 'sansBold', size: 12, leading: 16, ink: 'green' },
  label: { face: 'sansBold', size: 7, leading: 12, ink: 'goldText', tracking: 0.08 },
  name: { face: 'serif', size: 28, leading: 32, ink: 'green' },
  fact: { ...BODY, size: 10, leading: 15 },
  heading: { face: 'serif', size: 17, leading: 21, ink: 'green' },
  number: { face: 'serif', size: 12.5, leading: 15, ink: 'green' },
  title: { face: 'serif', size: 12.5, leading: 15, ink: 'text' },
  estimate: { ...STRONG, leading: 15 },
  struck: { ...BODY, leading: 15, ink: 'muted' },
  muted: { ...BODY, ink: 'muted' },
  withdrawn: { ...STRONG, ink: 'red' },
} satisfies Record<string, TextStyle>;

const GAP: Line = { style: { ...BODY, leading: 3 }, width: 0, operators: '' };
const PADDING = 8;
/** A lot taller than this starts where it falls and runs on, rather than leave half a page empty. */
const UNBROKEN = 340;

/** Something to draw, with the room that it must find on the page where it starts. */
export interface Block {
  height: number;
  draw(): void;
}

/** The parts of a catalogue, measured first so that those that belong together can share a page. */
export class Blocks {
  private readonly textLeft: number;

  constructor(
    private readonly pages: Pages,
    private readonly catalogue: Catalogue,
    private readonly withPhotos: boolean,
  ) {
    this.textLeft = LEFT + COLUMNS.number + (withPhotos ? COLUMNS.photo : 0);
  }

  drawMasthead(): void {
    const { pages } = this;
    const { organisation, words, title, facts } = this.catalogue;
    pages.flow(pages.type.wrap(organisation, STYLES.organisation, WIDTH), LEFT);
    pages.y += 8;
    pages.rule('gold', 1);
    pages.y += 22;
    pages.flow([...this.label(words.document), ...pages.type.wrap(title, STYLES.name, WIDTH)], LEFT);
    pages.y += 10;
    pages.flow(this.facts(facts, STYLES.fact, WIDTH), LEFT);
    pages.y += 22;
  }

  drawColumnHeads(): void {
    const { pages } = this;
    const { words } = this.catalogue;
    pages.place(this.label(words.lot), LEFT, pages.y);
    if (this.withPhotos) pages.place(this.label(words.photo), LEFT + COLUMNS.number, pages.y);
    pages.place(this.label(words.description), this.textLeft, pages.y);
    pages.place(this.label(words.estimate), RIGHT, pages.y, 'right');
    pages.y += STYLES.label.leading + 3;
    pages.rule('green', 0.75);
  }

  heading(text: string): Block {
    const { pages } = this;
    const lines = pages.type.wrap(text, STYLES.heading, WIDTH);
    const height = 14 + heightOf(lines) + 4;
    const draw = () => {
      pages.document.outline.addItem(text);
      pages.place(lines, LEFT, pages.y + 14);
      pages.y += height;
      pages.rule('gold', 0.75);
    };
    return { height, draw };
  }

  lot(row: Row, cover: Cover | null): Block {
    const { pages, textLeft } = this;
    const { type } = pages;
    const { lot } = row;
    const textWidth = RIGHT - COLUMNS.estimate - textLeft;
    const figuresWidth = COLUMNS.estimate - COLUMNS.gap;
    const withdrawn = lot.outcome === 'withdrawn';
    const text = [
      type.wrap(row.title, STYLES.title, textWidth),
      type.wrap(lot.description, BODY, textWidth),
      this.facts(row.facts, BODY, textWidth),
    ].flatMap((lines, index) => (index > 0 && lines.length > 0 ? [GAP, ...lines] : lines));
    const estimate = type.wrap(row.estimate, withdrawn ? STYLES.struck : STYLES.estimate, figuresWidth);
    const figures = [
      ...estimate,
      ...type.wrap(row.reserve, STYLES.muted, figuresWidth),
      ...type.wrap(row.mark, withdrawn ? STYLES.withdrawn : STRONG, figuresWidth),
    ];
    const photo = photoSize(cover?.aspect ?? 1);
    const sideHeight = Math.max(cover ? photo.height + 2 : 0, heightOf(figures));
    const whole = Math.max(sideHeight, heightOf(text));
    const runsOn = whole > UNBROKEN;

    const drawFigures = (top: number) => {
      pages.place(figures, RIGHT, top, 'right');
      for (const [index, { width, style }] of withdrawn ? estimate.entries() : []) {
        pages.fill('muted', RIGHT - width, top + (index + 0.5) * style.leading, width, 0.5);
      }
    };
    const draw = () => {
      const top = (pages.y += PADDING);
      const firstPage = pages.count;
      pages.place(type.wrap(String(lot.lotNumber), STYLES.number, WIDTH), LEFT, top);
      if (cover) pages.document.image(cover.jpeg, LEFT + COLUMNS.number, top + 2, photo);
      // Copied text reads best with the figures last, but they must not follow a lot onto its next page.
      if (runsOn) drawFigures(top);
      pages.flow(text, textLeft, () => {
        pages.y += PADDING;
        pages.place(type.wrap(`(${lot.lotNumber})`, STYLES.muted, WIDTH), LEFT, pages.y);
      });
      if (!runsOn) drawFigures(top);
      if (pages.count === firstPage) pages.y = top + whole;
      pages.y += PADDING;
      pages.rule('rule', 0.5);
    };
    return { height: 2 * PADDING + (runsOn ? Math.max(sideHeight, 80) : whole), draw };
  }

  sum({ label, count, amounts }: Sum, tinted: boolean): Block {
    const { pages } = this;
    const figures = pages.type.wrap(amounts.join('\n'), STRONG, WIDTH / 2);
    const labelWidth = WIDTH - 3 * PADDING - Math.max(0, ...figures.map(({ width }) => width));
    const text = [
      ...pages.type.wrap(label, STRONG, labelWidth),
      ...pages.type.wrap(count, STYLES.muted, labelWidth),
    ];
    const height = 12 + Math.max(heightOf(text), heightOf(figures));
    const draw = () => {
      if (tinted) pages.fill('tint', LEFT, pages.y, WIDTH, height);
      pages.place(text, LEFT + PADDING, pages.y + 6);
      pages.place(figures, RIGHT - PADDING, pages.y + 6, 'right');
      pages.y += height;
      if (!tinted) pages.rule('rule', 0.5);
    };
    return { height, draw };
  }

  /** Draws blocks, all on one page if a page can hold them. */
  drawTogether(blocks: Block[]): void {
    const height = blocks.reduce((sum, block) => sum + block.height, 0);
    if (height <= 2 * UNBROKEN) this.pages.keep(height);
    for (const block of blocks) {
      this.pages.keep(block.height);
      block.draw();
    }
  }

  private label(text: string): Line[] {
    return this.pages.type.wrap(text.toUpperCase(), STYLES.label, WIDTH);
  }

  private facts(facts: Fact[], style: TextStyle, width: number): Line[] {
    const { colon } = this.catalogue.words;
    return facts.flatMap(({ label, value }) => this.pages.type.wrap(value, style, width, label + colon));
  }
}
