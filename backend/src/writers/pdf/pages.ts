import { deflateSync } from 'node:zlib';
import { PAGE, type Catalogue, type Ink } from '@art-inventory/core/catalogue';
import PDFDocument from 'pdfkit';
import { Shaper } from './shaper';
import { COLOURS, Typesetter, type Line, type TextStyle } from './typesetter';

export const LEFT = PAGE.side;
export const RIGHT = PAGE.width - PAGE.side;
export const WIDTH = RIGHT - LEFT;
const BOTTOM = PAGE.height - PAGE.bottom;

const MARGIN_NOTE: TextStyle = { face: 'sans', size: 7.5, leading: 10, ink: 'muted' };
const FOOTER_TOP = BOTTOM + 20;
const PAGE_NUMBER_WIDTH = 100;

/** The parts of a PDFKit page that its typings leave out. */
interface PageParts {
  content: PDFKit.PDFKitReference;
  dictionary: { data: { Contents: unknown } };
  resources: { data: { Font?: unknown } };
}

const point = (value: number) => Math.round(value * 100) / 100;

function placed({ style: { size, leading }, operators }: Line, x: number, top: number): string {
  const baseline = top + leading / 2 + size * 0.35;
  return `BT ${size} 0 0 ${-size} ${point(x)} ${point(baseline)} Tm ${operators} ET\n`;
}

/** A4 pages filled from the top down, each sent on its way once it is full. */
export class Pages {
  readonly document: PDFKit.PDFDocument;
  readonly type: Typesetter;
  /** Where the next block goes. */
  y: number = PAGE.top;
  count = 0;
  /** Draws what heads each later page. */
  onTurn?: () => void;
  private drawn = '';
  private readonly fonts: PDFKit.PDFKitReference;
  /** Filled in last, when the number of pages is known. */
  private readonly pageNumbers: PDFKit.PDFKitReference[] = [];
  private readonly runningTitle: Line[];
  private readonly footer: Line[];

  constructor(private readonly catalogue: Catalogue) {
    const { title, organisation, locale, footer } = catalogue;
    this.document = new PDFDocument({
      size: 'A4',
      autoFirstPage: false,
      font: '',
      // PDFKit compresses every stream, however short, and at a slow level.
      compress: false,
      lang: locale,
      displayTitle: true,
      info: { Title: title, Author: organisation, Creator: 'Art Inventory Appraisal' },
    });
    const shaper = new Shaper(this.document);
    this.type = new Typesetter(shaper);
    this.fonts = this.document.ref(shaper.resources);
    this.runningTitle = this.type.fit(title, MARGIN_NOTE, WIDTH);
    this.footer = this.type.fit(footer, MARGIN_NOTE, WIDTH - PAGE_NUMBER_WIDTH);
    this.open();
  }

  /** Turns the page unless a block of this height fits, and tells whether it did. */
  keep(height: number): boolean {
    if (this.y + height <= BOTTOM) return false;
    this.close();
    this.open();
    this.place(this.runningTitle, LEFT, PAGE.top - 26);
    this.onTurn?.();
    return true;
  }

  /** Draws lines from `top` down, starting at `x` or ending there. */
  place(lines: Line[], x: number, top: number, align: 'left' | 'right' = 'left'): void {
    for (const line of lines) {
      this.drawn += placed(line, align === 'left' ? x : x - line.width, top);
      top += line.style.leading;
    }
  }

  /** Draws lines at the current place, over as many pages as they need. `resume` opens each new one. */
  flow(lines: Line[], x: number, resume?: () => void): void {
    for (const line of lines) {
      if (this.keep(line.style.leading)) resume?.();
      this.place([line], x, this.y);
      this.y += line.style.leading;
    }
  }

  fill(ink: Ink, x: number, top: number, width: number, height: number): void {
    this.drawn += `${COLOURS[ink]} rg ${point(x)} ${point(top)} ${point(width)} ${point(height)} re f\n`;
  }

  /** A line across the page, at the current place. */
  rule(ink: Ink, thickness: number): void {
    this.fill(ink, LEFT, this.y - thickness / 2, WIDTH, thickness);
  }

  end(): void {
    this.close();
    for (const [index, stream] of this.pageNumbers.entries()) {
      const text = this.catalogue.words.page(String(index + 1), String(this.count));
      const lines = this.type.wrap(text, MARGIN_NOTE, WIDTH);
      stream.end(Buffer.from(lines.map((line) => placed(line, RIGHT - line.width, FOOTER_TOP)).join('')));
    }
    this.fonts.end(undefined);
    this.document.end();
  }

  private open(): void {
    this.document.addPage();
    this.count += 1;
    this.y = PAGE.top;
  }

  private close(): void {
    this.place(this.footer, LEFT, FOOTER_TOP);
    const text = this.document.ref({ Filter: 'FlateDecode' });
    text.end(deflateSync(Buffer.from(this.drawn, 'latin1'), { level: 1 }));
    this.drawn = '';
    const pageNumber = this.document.ref({});
    this.pageNumbers.push(pageNumber);
    const page = this.document.page as unknown as PageParts;
    page.dictionary.data.Contents = [page.content, text, pageNumber];
    page.resources.data.Font = this.fonts;
  }
}
