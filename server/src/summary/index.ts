import { dateRangeSchema } from '@protocol/core/records';
import type { Routes } from '../http/routes';
import { runHeavyJob } from '../jobs/heavyJobs';

export const summaryRoutes: Routes = (api, services) => {
  api.get(
    '/summary.pdf',
    { schema: { summary: 'The visit summary, as a PDF', querystring: dateRangeSchema } },
    async (request, reply) => {
      const range = request.query;
      const pdf = await runHeavyJob(services, request, 'summary', range);
      return reply
        .type('application/pdf')
        .header('Cache-Control', 'no-store')
        .header('Content-Disposition', `attachment; filename="visit-summary-${range.from}-to-${range.to}.pdf"`)
        .send(Buffer.from(pdf));
    },
  );
};
