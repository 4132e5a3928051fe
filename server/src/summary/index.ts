import { dateRangeSchema } from '@protocol/core/records';
import type { Routes } from '../http/routes';
import { gatherSummary } from './gatherSummary';

export const summaryRoutes: Routes = (api, { now }) => {
  api.get(
    '/summary.pdf',
    { schema: { summary: 'The visit summary, as a PDF of one or two pages', querystring: dateRangeSchema } },
    async ({ patient, query: range }, reply) => {
      const summary = await gatherSummary(patient.records, range, now());
      // pdfkit is large, and most processes never need it.
      const { renderSummary } = await import('./renderSummary');
      return reply
        .type('application/pdf')
        .header('Cache-Control', 'no-store')
        .header('Content-Disposition', `attachment; filename="visit-summary-${range.from}-to-${range.to}.pdf"`)
        .send(await renderSummary(summary));
    },
  );
};
