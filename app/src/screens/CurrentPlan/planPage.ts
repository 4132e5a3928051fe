import type { TFunction } from 'i18next';
import type { PlanEntry, PlanSection } from './planSections';

const STYLE = `
body { font: 15px/1.4 system-ui, sans-serif; max-width: 50em; margin: 1.5em auto; padding: 0 1em; color: black; background: white }
h1 { margin: 0 } h2 { margin: 1.2em 0 0; font-size: 1.15em; break-after: avoid }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid } th, small { color: dimgray; font-size: 0.85em; font-weight: normal }
th, td { padding: 0.35em 0.6em 0.35em 0; border-bottom: 1px solid lightgray; text-align: left; vertical-align: top; overflow-wrap: anywhere }
@media print { body { font-size: 10pt; margin: 0 } }`;

/** A person's words stay text, and keep their own direction. */
const text = (words: string): string =>
  words ? `<bdi>${words.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</bdi>` : '';

const rowOf = ({ title, dose, when, instructions, notes }: PlanEntry): string =>
  `<tr><td><b>${text(title)}</b><br>${text(instructions)}<td>${text(dose)}<td>${text(when)}<br><small>${notes.map(text).join('<br>')}</small>`;

/** A page that any device can show and print, in any script. It needs no server, as a PDF would. */
export const planPage = (t: TFunction, who: string, asOf: string, sections: readonly PlanSection[]): string => {
  const titles = `<thead><tr><th>${t('currentPlan.item')}<th style="width: 20%">${t('history.fields.dose')}<th>${t('currentPlan.when')}</thead>`;
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
    `<title>${t('currentPlan.title')}</title><style>${STYLE}</style>`,
    `<h1>${text(who)}</h1><p>${text(asOf)}</p>`,
    ...sections.map(
      ({ title, entries }) => `<h2>${text(title)}</h2><table>${titles}\n${entries.map(rowOf).join('\n')}</table>`,
    ),
  ].join('\n');
};
