import { colors } from '../constants/theme';

export interface PdfViewProps {
  title: string;
  base64: string;
  /** Shown in place of the pages if the file is damaged. */
  failureText: string;
}

const DRAW = `
try {
  const data = Uint8Array.from(atob(input.base64), (letter) => letter.charCodeAt(0));
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 1200 / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
    canvas.textContent = (await page.getTextContent()).items.map((item) => item.str).join(' ');
    document.body.append(canvas);
  }
} catch {
  document.body.append(input.failureText);
}`;

/** A page that draws a PDF with PDF.js and no network, since Android's web view cannot show one itself. */
export const pdfPage = (pdfJs: readonly string[], { base64, failureText }: PdfViewProps): string => {
  const input = JSON.stringify({ base64, failureText }).replace(/</g, '\\u003c');
  const scripts = [...pdfJs, `const input = ${input};${DRAW}`].map((code) => `<script type="module">${code}</script>`);
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{margin:8px;font:17px sans-serif;color:${colors.text};background:${colors.page}}canvas{width:100%;margin-bottom:8px}</style>
<body>${scripts.join('')}`;
};
