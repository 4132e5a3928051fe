import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { mainFont } from './fonts';
import { Typesetter, type Line, type Type } from './typesetting';

/** For white paper, and still distinct when printed in grey. */
export const INK = {
  text: '#1A1A1A',
  quiet: '#595959',
  rule: '#D0D0D0',
  panel: '#F3F5F8',
  data: '#0B5CAD',
  away: '#A9B2BD',
  band: '#DDF0DE',
  alert: '#B3261E',
};

// The area that both US Letter and A4 can print.
export const PAGE = { left: 48, width: 500, top: 36, bottom: 738, footer: 744 };

const LEADING = 1.35;
const CELL = { size: 9, padding: 3, gap: 8 };
// A heading is never left alone at the foot of a page.
const ROOM_FOR_A_SECTION = 90;

interface Style extends Partial<Type> {
  color?: string;
}

interface Box extends Style {
  x?: number;
  y?: number;
  width?: number;
  align?: 'left' | 'center' | 'right';
}

export type Words = string | (Style & { text: string });

export const quiet = (text: string): Words => ({ text, size: 8, color: INK.quiet });

/** Each of several starts a new line. */
export type Cell = Words | readonly Words[];

/** Each column's title, and its width. */
export type Columns = Record<string, number>;

type StyledLine = Line & { size: number; color: string };

const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

const heightOf = (lines: readonly StyledLine[]): number => lines.reduce((sum, { size }) => sum + size * LEADING, 0);

/** Pages that are filled from the top. Text wraps and tables run on, so nothing is cut off. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.top;
  private readonly typesetter: Typesetter;
  private section = '';

  constructor(title: string) {
    this.pdf = new PDFDocument({
      size: 'LETTER',
      margin: 0,
      font: mainFont(),
      info: { Title: title },
      lang: 'en',
      bufferPages: true,
    });
    this.typesetter = new Typesetter(this.pdf);
  }

  /** Writes at a place without moving on, and returns the height that it took. */
  write(cell: Cell, { x = PAGE.left, y = this.y, width = PAGE.width, align, ...style }: Box = {}): number {
    return this.draw(this.set(cell, width, style), x, y, width, align);
  }

  paragraph(text: string, style: Style = {}): void {
    for (const line of this.set(text, PAGE.width, style)) {
      this.needs(heightOf([line]));
      this.y += this.draw([line], PAGE.left, this.y, PAGE.width);
    }
    this.y += 2;
  }

  /** In small, quiet type. */
  remark(text: string): void {
    this.paragraph(text, { size: 8, color: INK.quiet });
  }

  heading(text: string, room = ROOM_FOR_A_SECTION): void {
    this.needs(room);
    this.y += this.y > PAGE.top ? 9 : 0;
    this.paragraph(text, { size: 12, isBold: true });
    this.section = text;
  }

  subheading(text: string): void {
    this.needs(ROOM_FOR_A_SECTION);
    this.y += 4;
    this.paragraph(text, { size: 10, isBold: true });
    this.section = text;
  }

  rule(y: number, x = PAGE.left, width = PAGE.width): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(INK.rule);
  }

  /** Panels of one height, side by side. */
  tiles(tiles: readonly Cell[]): void {
    const pitch = (PAGE.width + 6) / tiles.length;
    const width = pitch - 6 - 2 * 7;
    const set = tiles.map((tile) => this.set(tile, width, { size: 8, color: INK.quiet }));
    const height = Math.max(...set.map(heightOf)) + 12;
    this.needs(height);
    set.forEach((lines, index) => {
      const left = PAGE.left + index * pitch;
      this.pdf.roundedRect(left, this.y, pitch - 6, height, 4).fill(INK.panel);
      this.draw(lines, left + 7, this.y + 6, width);
    });
    this.y += height + 4;
  }

  /** A row stays on one page unless it is taller than a page, and each page repeats the heading and the titles. */
  table(columns: Columns, rows: readonly (readonly Cell[])[]): void {
    const widths = Object.values(columns);
    const setRow = (cells: readonly Cell[], style: Style): StyledLine[][] =>
      widths.map((width, index) => this.set(cells[index] ?? '', width - CELL.gap, style));
    const titles = setRow(Object.keys(columns), { size: 8, color: INK.quiet });
    const linesPerPage = Math.floor((PAGE.bottom - PAGE.top - 40) / (CELL.size * LEADING));
    let hasTitles = false;
    for (const row of rows) {
      const cells = setRow(row, { size: CELL.size });
      while (cells.some((lines) => lines.length > 0)) {
        const part = cells.map((lines) => lines.splice(0, linesPerPage));
        const height = Math.max(...part.map(heightOf)) + 2 * CELL.padding;
        const isNewPage = this.needs(height + (hasTitles ? 0 : 17));
        if (isNewPage) this.paragraph(`${this.section}, continued`, { size: 10, isBold: true });
        if (isNewPage || !hasTitles) this.drawRow(titles, widths);
        hasTitles = true;
        this.drawRow(part, widths);
      }
    }
    this.y += 4;
  }

  /** Turns the page if less than this is left, and says whether it did. */
  needs(height: number): boolean {
    const isFull = this.y + height > PAGE.bottom && this.y > PAGE.top;
    if (isFull) {
      this.pdf.addPage();
      this.y = PAGE.top;
    }
    return isFull;
  }

  /** Every page gets the footer and its number, so that a loose page says whose it is. */
  finish(footer: string): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    const style = { y: PAGE.footer, size: 8, color: INK.quiet };
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      this.write(footer, { ...style, width: PAGE.width - 80 });
      this.write(`Page ${page + 1} of ${count}`, { ...style, align: 'right' });
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  private set(cell: Cell, width: number, base: Style): StyledLine[] {
    return [cell].flat().flatMap((words) => {
      const own = typeof words === 'string' ? { text: words } : words;
      const { text, size = 9.5, color = INK.text, isBold } = { ...base, ...own };
      return this.typesetter.lines(text, width, { size, isBold }).map((line) => ({ ...line, size, color }));
    });
  }

  private draw(lines: readonly StyledLine[], x: number, top: number, width: number, align?: Box['align']): number {
    let y = top;
    for (const line of lines) {
      const indent = (width - line.width) * ALIGNMENTS[align ?? (line.hangsRight ? 'right' : 'left')];
      this.pdf.fillColor(line.color);
      this.typesetter.draw(line, x + indent, y + line.size, line.size);
      y += line.size * LEADING;
    }
    return y - top;
  }

  private drawRow(cells: readonly StyledLine[][], widths: readonly number[]): void {
    let x = PAGE.left;
    widths.forEach((width, index) => {
      this.draw(cells[index] ?? [], x, this.y + CELL.padding, width - CELL.gap);
      x += width;
    });
    this.y += Math.max(...cells.map(heightOf)) + 2 * CELL.padding;
    this.rule(this.y);
  }
}
