import { idField } from '@protocol/core/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/routes';
import { invitePatient, invitePatients } from './invitations';
import { addPatients, correctionSchema, correctPatient, listPatients, newPatientSchema, removePatient } from './roster';
import { readRosterFile } from './rosterFile';

const params = z.object({ patientId: idField });

const appUrlOf = ({ office, protocol, host }: FastifyRequest): string =>
  office.services.settings.publicUrl ?? `${protocol}://${host}`;

export const addRosterRoutes = (api: Api): void => {
  const cursor = z.string().regex(/^[\w-]{1,400}$/, 'Send back the "next" of the last reply');
  const entry = z.object({ id: z.string(), email: z.string(), displayName: z.string(), hasSignedIn: z.boolean() });
  api.get(
    '/clinic/patients',
    {
      schema: {
        summary: 'Every patient, by address',
        querystring: z.object({ cursor: cursor.optional() }),
        response: { 200: z.object({ items: z.array(entry), next: z.string().nullable() }) },
      },
    },
    ({ office, query }) => listPatients(office, query.cursor),
  );
  api.post(
    '/clinic/patients',
    {
      schema: {
        summary: 'Add a patient, or find the one with this address',
        body: newPatientSchema,
        response: { 200: z.object({ id: z.string(), isNew: z.boolean() }) },
      },
    },
    async ({ office, body }) => {
      const { added } = await addPatients(office, [body]);
      return { id: (await office.patient('email', body.email)).id, isNew: added.length > 0 };
    },
  );
  api.post(
    '/clinic/patient-lists',
    {
      schema: {
        summary: 'Add the patients in a CSV with the columns Email, Name and Time zone',
        body: z.strictObject({ csv: z.string(), invite: z.boolean().optional(), dryRun: z.boolean().optional() }),
      },
    },
    async (request) => {
      const { csv, invite, dryRun } = request.body;
      const office = request.office.withDryRun(dryRun);
      const { changes, notes, added } = await addPatients(office, readRosterFile(csv));
      return { changes, notes: [...notes, ...(await invitePatients(office, invite ? added : [], appUrlOf(request)))] };
    },
  );

  const path = '/clinic/patients/:patientId';
  api.get(path, { schema: { summary: "A patient's address, name, zone and date", params } }, (request) =>
    request.office.patient('id', request.params.patientId),
  );
  api.patch(
    path,
    { schema: { summary: 'Correct a patient who has not signed in', params, body: correctionSchema } },
    (request) => correctPatient(request.office, request.params.patientId, request.body),
  );
  api.delete(
    path,
    { schema: { summary: 'Remove a patient who has not signed in', params } },
    async (request, reply) => {
      await removePatient(request.office, request.params.patientId);
      return reply.code(204).send();
    },
  );
  api.post(`${path}/invitation`, { schema: { summary: 'Mail how to open the app', params } }, async (request) => ({
    changes: [],
    notes: [await invitePatient(request.office, request.params.patientId, appUrlOf(request))],
  }));
};
