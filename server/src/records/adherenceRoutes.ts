import { dateRangeSchema } from '@protocol/core/records';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { runHeavyJob } from '../jobs/heavyJobs';

const tally = { due: z.int(), done: z.int(), percent: z.int().nullable() };

const adherenceSchema = z.object({
  days: z.array(z.object({ date: z.string(), ...tally, skipped: z.int() })),
  weeks: z.array(z.object({ monday: z.string(), ...tally, fullWeekDue: z.int() })),
});

export const adherenceRoutes: Routes = (api, services) => {
  api.get(
    '/adherence',
    {
      schema: {
        summary: 'Daily and weekly adherence. Only fullWeekDue counts days after today',
        querystring: dateRangeSchema,
        response: { 200: adherenceSchema },
      },
    },
    (request) => runHeavyJob(services, request, 'adherence', request.query),
  );
};
