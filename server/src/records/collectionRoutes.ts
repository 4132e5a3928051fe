import { COLLECTION_NAMES, COLLECTIONS, type Collection } from '@protocol/core/records';
import { z } from 'zod';
import type { Api, Routes } from '../http/routes';
import { runHeavyJob } from '../jobs/heavyJobs';
import type { Services } from '../services';
import { presentedSchema } from './presentRecords';
import {
  deleteRecord,
  getRecord,
  listQuerySchema,
  listRecords,
  putBodySchema,
  putRecord,
  recordParamsSchema,
  writeOfBody,
} from './rest';

// A page sorts whole days, and nothing stops all of a collection from falling on one.
const MOST_LISTED_IN_PLACE = 10_000;

const addRoutes = (api: Api, services: Services, collection: Collection): void => {
  const record = presentedSchema(collection);
  const common = { tags: [collection], params: recordParamsSchema };
  // The writing routes of a read-only collection exist only to refuse clearly.
  const hide = !COLLECTIONS[collection].writers.includes('patient');
  const page = z.object({ items: z.array(record), next: z.string().nullable() });

  api.get(
    `/${collection}`,
    { schema: { tags: common.tags, querystring: listQuerySchema, response: { 200: page } } },
    async (request) => {
      const { records } = request.patient;
      const { cursor } = request.query;
      return (await records.holdsMoreThan(collection, MOST_LISTED_IN_PLACE))
        ? runHeavyJob(services, request, 'list', { collection, cursor })
        : listRecords(records, collection, cursor);
    },
  );
  api.get(`/${collection}/:id`, { schema: { ...common, response: { 200: record } } }, ({ patient, params }) =>
    getRecord(patient.records, collection, params.id),
  );
  api.put(
    `/${collection}/:id`,
    { schema: { ...common, hide, body: putBodySchema(collection), response: { 200: record } } },
    ({ patient, params, body }) =>
      putRecord(patient.records, 'patient', writeOfBody('patient', collection, params.id, body)),
  );
  // Deleting a device means disconnecting it, which is the wearables' route.
  if (collection !== 'devices') {
    api.delete(`/${collection}/:id`, { schema: { ...common, hide } }, async ({ patient, params }, reply) => {
      await deleteRecord(patient.records, 'patient', collection, params.id);
      return reply.code(204).send();
    });
  }
};

export const collectionRoutes: Routes = (api, services) => {
  // The profile is served as /me.
  COLLECTION_NAMES.filter((name) => name !== 'profile').forEach((name) => addRoutes(api, services, name));
};
