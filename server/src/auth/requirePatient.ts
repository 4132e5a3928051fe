import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/routes';
import { runHeavyJob } from '../jobs/heavyJobs';
import { RecordStore } from '../records/recordStore';
import type { Services } from '../services';
import { authenticate } from './sessions';

export interface Patient {
  id: string;
  /** The only way from a handler to rows. */
  records: RecordStore;
}

declare module 'fastify' {
  interface FastifyRequest {
    patient: Patient;
  }
}

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Lets only a signed-in patient into this scope, before any body is read. */
export const requirePatient = (scope: Api, services: Services): void => {
  scope.decorateRequest('patient');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  scope.addHook('onRequest', async (request, reply) => {
    const { user_id: id } = await authenticate(services, bearerToken(request));
    const planAside: RecordStore['plan'] = (writer, writes) =>
      runHeavyJob(services, request, 'writes', { writer, writes });
    request.patient = { id, records: new RecordStore(services, id, planAside) };
    void reply.header('cache-control', 'no-store');
  });
};
