import bidiFactory, { type EmbeddingLevels } from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { mainFont, scriptFont } from './fonts';

export interface Type {
  size: number;
  isBold?: boolean;
}

/** Text in one font and one direction, as pdfkit is to be given it. */
interface Run {
  text: string;
  font: string;
  width: number;
}

export interface Line {
  /** From left to right. */
  runs: Run[];
  width: number;
  /** Whether it is one of several lines of a right-to-left paragraph. */
  hangsRight: boolean;
}

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const JOINS_THE_LAST = /\p{Mark}|\u200C|\u200D/u;
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** For a person's words inside a sentence of ours, so that their direction does not reorder the rest. */
export const isolated = (text: string): string => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text);

const graphemesOf = (text: string): string[] => [...graphemes.segment(text)].map(({ segment }) => segment);

interface Span {
  start: number;
  end: number;
  font: string | undefined;
  level: number;
}

const spansOf = (text: string, start: number, end: number, levels?: Uint8Array): Span[] => {
  const spans: Span[] = [];
  let at = start;
  for (const character of text.slice(start, end)) {
    const [last, font, level] = [spans.at(-1), scriptFont(character), levels?.[at] ?? 0];
    const next = at + character.length;
    if (last && ((last.font === font && last.level === level) || JOINS_THE_LAST.test(character))) last.end = next;
    else spans.push({ start: at, end: next, font, level });
    at = next;
  }
  return spans;
};

/**
 * pdfkit shapes a run, and reverses it if its script is written from the right. So the punctuation of such a line,
 * which has no script, and Arabic digits, which run from the left, are turned here.
 */
const inDrawingOrder = (text: string, isFromRight: boolean): string => {
  if (isFromRight === RIGHT_TO_LEFT.test(text)) return text;
  const turned = graphemesOf(text).reverse();
  return (isFromRight ? turned.map((each) => bidi.getMirroredCharacter(each) ?? each) : turned).join('');
};

/** Breaks text into lines, in any of the scripts of `fonts.ts` and in either direction. pdfkit alone does neither. */
export class Typesetter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  /** No character is dropped: a word that is wider than the line is broken. */
  lines(words: string, width: number, type: Type): Line[] {
    const text = words.replace(/[^\S\u00A0]+|\p{Control}/gu, ' ').trim();
    const embedding = RIGHT_TO_LEFT.test(text) ? bidi.getEmbeddingLevels(text) : undefined;
    const ends = this.lineEnds(text, width, type);
    const hangsRight = ends.length > 1 && embedding?.paragraphs[0]?.level === 1;
    return ends.map((end, index) => {
      const start = ends[index - 1] ?? 0;
      const runs = this.runs(text, start, start + text.slice(start, end).trimEnd().length, type, embedding);
      return { runs, width: runs.reduce((sum, run) => sum + run.width, 0), hangsRight };
    });
  }

  draw({ runs }: Line, x: number, baseline: number, size: number): void {
    for (const { text, font, width } of runs) {
      this.pdf.font(font, size).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x += width;
    }
  }

  private runs(text: string, start: number, end: number, type: Type, embedding?: EmbeddingLevels): Run[] {
    const spans = spansOf(text, start, end, embedding?.levels);
    if (embedding) {
      const order = bidi.getReorderedIndices(text, embedding, start, end - 1);
      spans.sort((a, b) => order.indexOf(a.start) - order.indexOf(b.start));
    }
    return spans.map((span) => {
      const font = span.font ?? mainFont(type.isBold);
      const shown = text.slice(span.start, span.end).replace(DIRECTION_MARKS, '');
      const drawn = embedding ? inDrawingOrder(shown, span.level % 2 === 1) : shown;
      return { text: drawn, font, width: this.pdf.font(font, type.size).widthOfString(drawn) };
    });
  }

  private lineEnds(text: string, width: number, type: Type): number[] {
    const widthOf = (piece: string): number =>
      this.runs(piece, 0, piece.length, type).reduce((sum, run) => sum + run.width, 0);
    const ends: number[] = [];
    let [at, used] = [0, 0];
    for (const { substring: word } of new LineBreaker(text)) {
      for (const piece of widthOf(word.trimEnd()) > width ? graphemesOf(word) : [word]) {
        if (used > 0 && piece !== ' ' && used + widthOf(piece.trimEnd()) > width) {
          ends.push(at);
          used = 0;
        }
        used += widthOf(piece);
        at += piece.length;
      }
    }
    return text ? [...ends, text.length] : [];
  }
}
