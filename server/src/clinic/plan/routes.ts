import { planRequestSchema } from '@protocol/core/office';
import { idField } from '@protocol/core/records';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';
import type { Api } from '../../http/routes';
import { changePlan, readPlan } from './changePlan';

export const addPlanRoutes = (api: Api): void => {
  const path = '/clinic/patients/:patientId/plan';
  const params = z.object({ patientId: idField });
  api.get(path, { schema: { summary: 'The assigned plan, with its revision', params } }, (request) =>
    readPlan(request.office, request.params.patientId),
  );
  api.post(
    path,
    {
      schema: {
        summary: 'Change the plan as the commands do. Gives old beside new, and in a dry run any questions',
        params,
        body: planRequestSchema,
      },
    },
    async ({ office, params: { patientId }, body }) => {
      const outcome = await changePlan(office.withDryRun(body.dryRun), patientId, body);
      const [question] = outcome.questions ?? [];
      if (question && !body.dryRun) {
        const answers = question.choices.map(({ answer }) => answer).join(' or ');
        throw new HttpError(400, `answers: ${question.text} Answer ${answers}`);
      }
      return outcome;
    },
  );
};
