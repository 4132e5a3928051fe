import { COLLECTION_NAMES, COLLECTIONS, type Collection } from '@protocol/core/records';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api, Routes } from '../http/routes';
import { runHeavyJob } from '../jobs/heavyJobs';
import { pageTurns } from '../jobs/turns';
import type { Services } from '../services';
import { presentedSchema } from './presentRecords';
import {
  deleteRecord,
  getRecord,
  listQuerySchema,
  listRecords,
  putBodySchema,
  recordParamsSchema,
  standingRecord,
  writeOfBody,
} from './rest';

// A page sorts whole days, a meal is graded against its day, and nothing stops all records from falling on one.
const MOST_READ_IN_PLACE = 3000;
const MOST_SENSOR_DAYS_IN_PLACE = 8;

const addRoutes = (api: Api, services: Services, collection: Collection): void => {
  const record = presentedSchema(collection);
  const common = { tags: [collection], params: recordParamsSchema };
  // The writing routes of a read-only collection exist only to refuse clearly.
  const hide = !COLLECTIONS[collection].writers.includes('patient');
  const page = z.object({ items: z.array(record), next: z.string().nullable() });
  const readsMuch = async ({ patient }: FastifyRequest): Promise<boolean> =>
    collection === 'meals' && patient.records.holdsMoreThan(collection, MOST_READ_IN_PLACE);

  api.get(
    `/${collection}`,
    { schema: { tags: common.tags, querystring: listQuerySchema, response: { 200: page } } },
    async (request) => {
      const { records } = request.patient;
      const { cursor } = request.query;
      // A list of readings looks through the sensor days too.
      const isLong =
        (await records.holdsMoreThan(collection, MOST_READ_IN_PLACE)) ||
        (collection === 'readings' && (await records.holdsMoreThan('sensor-days', MOST_SENSOR_DAYS_IN_PLACE)));
      return isLong
        ? runHeavyJob(services, request, 'list', { collection, cursor })
        : pageTurns.take(records.owner, () => listRecords(records, collection, cursor));
    },
  );
  api.get(`/${collection}/:id`, { schema: { ...common, response: { 200: record } } }, async (request) => {
    const { id } = request.params;
    return (await readsMuch(request))
      ? runHeavyJob(services, request, 'record', { collection, id })
      : getRecord(request.patient.records, collection, id);
  });
  api.put(
    `/${collection}/:id`,
    { schema: { ...common, hide, body: putBodySchema(collection), response: { 200: record } } },
    async (request) => {
      const [{ records }, { id }] = [request.patient, request.params];
      await records.writeAll('patient', [writeOfBody('patient', collection, id, request.body)]);
      return (await readsMuch(request))
        ? runHeavyJob(services, request, 'standing', { collection, id })
        : standingRecord(records, collection, id);
    },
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
