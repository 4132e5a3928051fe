import { colors, radii, sizes, space } from '../constants/theme';
import { i18n } from '../locales';
import { PDF_DRAWING } from './pdfDrawing';

export interface PdfViewProps {
  title: string;
  base64: string;
  /** Shown in place of the pages if the file is damaged. */
  failureText: string;
}

const STYLE = `
body { margin: ${space.sm}px; padding-bottom: 64px; font: 17px sans-serif; color: ${colors.text}; background: ${colors.page} }
p { text-align: center }
section { margin-bottom: ${space.sm}px; background: white }
.large section { width: 200% }
canvas { display: block; width: 100% }
button { position: fixed; right: ${space.gutter}px; bottom: ${space.md}px; min-height: ${sizes.target}px; padding: 0 ${space.lg}px;
  border: 1px solid ${colors.outline}; border-radius: ${radii.card}px; font: inherit; color: inherit; background: ${colors.raised} }`;

/** A page that draws a PDF with PDF.js and no network, since Android's web view cannot show one itself. */
export const pdfPage = (pdfJs: readonly string[], { base64, failureText }: PdfViewProps): string => {
  const words = {
    loading: i18n.t('common.loading'),
    larger: i18n.t('clinic.reports.larger'),
    smaller: i18n.t('clinic.reports.smaller'),
  };
  const input = JSON.stringify({ base64, failureText, words }).replace(/</g, '\\u003c');
  const scripts = [...pdfJs, PDF_DRAWING].map((code) => `<script type="module">${code}</script>`);
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<style>${STYLE}</style>
<body><p role="status"></p><button hidden></button><script type="application/json" id="input">${input}</script>${scripts.join('')}`;
};
