import { adherenceIn } from '@protocol/core/adherence';
import { dateRangeSchema } from '@protocol/core/records';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readAdherenceInputs } from './adherenceInputs';

const tally = { due: z.int(), done: z.int(), percent: z.int().nullable() };

const adherenceSchema = z.object({
  days: z.array(z.object({ date: z.string(), ...tally, skipped: z.int() })),
  weeks: z.array(z.object({ monday: z.string(), ...tally, fullWeekDue: z.int() })),
});

export const adherenceRoutes: Routes = (api, { now }) => {
  api.get(
    '/adherence',
    {
      schema: {
        summary: 'Daily and weekly adherence. Only fullWeekDue counts days after today',
        querystring: dateRangeSchema,
        response: { 200: adherenceSchema },
      },
    },
    async ({ patient, query: range }) => {
      const { plan, marks, today } = await readAdherenceInputs(patient.records, range, now());
      return adherenceIn(plan, marks, range, today);
    },
  );
};
