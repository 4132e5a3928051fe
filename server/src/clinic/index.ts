import { idField } from '@protocol/core/records';
import { z } from 'zod';
import { bearerToken } from '../auth/requirePatient';
import { notFound } from '../http/httpError';
import type { Api, Routes } from '../http/routes';
import { declaredBytes } from '../media/fileStore';
import { LIBRARY } from '../records/feeds';
import { RecordStore } from '../records/recordStore';
import { listQuerySchema, listRecords, putBodySchema, writeOfBody } from '../records/rest';
import { BackOffice } from './backOffice';
import { readLog } from './changeLog';
import { addPlanRoutes } from './plan/routes';
import { PATIENT_COLLECTIONS, type Published } from './published';
import { addRosterRoutes } from './rosterRoutes';

declare module 'fastify' {
  interface FastifyRequest {
    office: BackOffice;
  }
}

const ownerOf = async (office: BackOffice, { patientId }: { patientId?: string }): Promise<string> =>
  patientId ? (await office.patient('id', patientId)).id : LIBRARY;

const addRoutes = (api: Api, collection: Published): void => {
  const isShared = collection === 'content';
  const path = isShared ? '/clinic/content' : `/clinic/patients/:patientId/${collection}`;
  const owner = z.object(isShared ? {} : { patientId: idField }) as z.ZodObject<{ patientId: z.ZodString }>;
  const params = owner.extend({ id: idField });

  api.get(path, { schema: { params: owner, querystring: listQuerySchema } }, async (request) => {
    const records = new RecordStore(request.office.services, await ownerOf(request.office, request.params));
    // Tasks come in one page, because a cursor could name a task of the patient's own.
    if (collection === 'tasks') {
      return { items: await request.office.published(records.owner, collection), next: null };
    }
    return listRecords(records, collection, request.query.cursor);
  });
  api.get(`${path}/:id`, { schema: { params } }, async ({ office, params: where }) => {
    const record = await office.get(await ownerOf(office, where), collection, where.id);
    if (!record) {
      throw notFound();
    }
    return record;
  });
  api.put(`${path}/:id`, { schema: { params, body: putBodySchema(collection) } }, async (request) => {
    const { office, params: where, body } = request;
    const ownerId = await ownerOf(office, where);
    await office.publish(ownerId, [writeOfBody('clinic', collection, where.id, body)]);
    return (await office.get(ownerId, collection, where.id)) ?? { id: where.id, deleted: true };
  });
  api.delete(`${path}/:id`, { schema: { params } }, async ({ office, params: where }, reply) => {
    await office.withdraw(await ownerOf(office, where), collection, where.id);
    return reply.code(204).send();
  });
};

export const clinicRoutes: Routes = async (api, services) => {
  api.decorateRequest('office');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: ['clinic'], security: [{ bearer: [] }] };
  });
  api.addHook('onRequest', async (request, reply) => {
    request.office = await BackOffice.open(services, bearerToken(request));
    void reply.header('cache-control', 'no-store');
  });

  api.get('/clinic/key', { schema: { summary: "The name of the caller's key" } }, ({ office }) => ({
    name: office.keyName,
  }));
  const cursor = z.string().regex(/^\d{1,15}~\d{1,6}$/, 'Send back the "next" of the last reply');
  const querystring = z.object({ cursor: cursor.optional(), patientId: idField.optional() });
  api.get('/clinic/log', { schema: { summary: 'Every change, newest first', querystring } }, ({ query }) =>
    readLog(services.db, query),
  );
  addRosterRoutes(api);
  addPlanRoutes(api);
  [...PATIENT_COLLECTIONS, 'content' as const].forEach((collection) => addRoutes(api, collection));

  await api.register(async (uploads: Api) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    uploads.post(
      '/clinic/media',
      {
        schema: {
          summary: "Upload a patient's report PDF or, with no patientId, a recording. The body is the file",
          querystring: z.object({ patientId: idField.optional() }),
          response: { 200: z.object({ fileId: z.string(), contentType: z.string(), bytes: z.int() }) },
        },
      },
      async ({ office, query, raw }) => office.upload(await ownerOf(office, query), raw, declaredBytes(raw)),
    );
  });
};
