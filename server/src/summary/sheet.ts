import { existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

/** For white paper, and still distinct when printed in grey. */
export const INK = {
  text: '#1A1A1A',
  quiet: '#595959',
  rule: '#D0D0D0',
  data: '#0B5CAD',
  band: '#DDF0DE',
  alert: '#B3261E',
};

// The area that both US Letter and A4 can print.
export const PAGE = { left: 48, width: 500, top: 44, bottom: 736, footer: 750 };

const ROW_HEIGHT = 14;

// The build copies the fonts next to the bundle. Run from source, they are the app's own.
const FONT_FOLDERS = ['fonts/', '../../../app/assets/fonts/'];

const fontPath = (name: string): string => {
  const paths = FONT_FOLDERS.map((folder) => fileURLToPath(new URL(`${folder}${name}.ttf`, import.meta.url)));
  return paths.find((path) => existsSync(path)) ?? name;
};

interface Words {
  x?: number;
  y?: number;
  width?: number;
  size?: number;
  color?: string;
  isBold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export interface TableColumn {
  title: string;
  width: number;
}

/** A page that is filled from the top. Text is cut to one line, so no input can add a page. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;
  y = PAGE.top;

  constructor(title: string) {
    this.pdf = new PDFDocument({
      size: 'LETTER',
      margin: 0,
      font: fontPath('Inter-Regular'),
      info: { Title: title },
      lang: 'en',
    });
    this.pdf.registerFont('regular', fontPath('Inter-Regular')).registerFont('bold', fontPath('Inter-SemiBold'));
  }

  write(
    text: string,
    { x = PAGE.left, y = this.y, width = PAGE.width, size = 9.5, color = INK.text, isBold, align }: Words = {},
  ): void {
    this.pdf
      .font(isBold ? 'bold' : 'regular')
      .fontSize(size)
      .fillColor(color)
      .text(text.replace(/\s+/g, ' '), x, y, { width, height: size * 1.5, ellipsis: true, align });
  }

  line(text: string, words: Words = {}): void {
    this.write(text, words);
    this.y += (words.size ?? 9.5) * 1.5;
  }

  rule(y: number, x = PAGE.left, width = PAGE.width): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(INK.rule);
  }

  heading(text: string): void {
    this.y += 14;
    this.line(text, { size: 12.5, isBold: true });
  }

  table(columns: readonly TableColumn[], rows: readonly (readonly string[])[]): void {
    [columns.map(({ title }) => title), ...rows].forEach((cells, index) => {
      let x = PAGE.left;
      columns.forEach(({ width }, place) => {
        this.write(cells[place] ?? '', { x, width: width - 6, size: 9, color: index === 0 ? INK.quiet : INK.text });
        x += width;
      });
      this.y += ROW_HEIGHT;
      this.rule(this.y - 1.5);
    });
    this.y += 2;
  }

  /** The height of a heading, a table of so many rows and a line under it. */
  static sectionHeight(rows: number): number {
    return 50 + (rows === 0 ? 0 : (rows + 1) * ROW_HEIGHT);
  }

  turnPage(): void {
    this.pdf.addPage();
    this.y = PAGE.top;
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
