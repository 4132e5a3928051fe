// Work that grows with a patient's history runs in worker threads, so that nobody else waits for it.
import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@protocol/core/calendar';
import type { FastifyRequest } from 'fastify';
import { Piscina } from 'piscina';
import { withDatabaseAddress } from '../db/reading';
import { HttpError } from '../http/httpError';
import type { Services } from '../services';
import { Turns } from './turns';
import type { Job, JobInput, JobName, JobResult, Outcome } from './worker';

const MOST_JOBS_PER_PATIENT = 10;

const pool = new Piscina<Job, Outcome>({
  filename: new URL('worker.mjs', import.meta.url).href,
  minThreads: 0,
  // At least two, so that one patient never has them all.
  maxThreads: Math.min(4, Math.max(2, availableParallelism() - 1)),
  idleTimeout: 5 * MINUTE_MS,
  // A job that outgrows this ends its worker, and not the server.
  resourceLimits: { maxOldGenerationSizeMb: 512 },
  recordTiming: false,
});

const turns = new Turns(MOST_JOBS_PER_PATIENT);

/** Runs one of the caller's jobs, after those that they asked for earlier. */
export const runHeavyJob = <Name extends JobName>(
  services: Services,
  { patient, socket }: Pick<FastifyRequest, 'patient' | 'socket'>,
  name: Name,
  input: JobInput<Name>,
): Promise<JobResult<Name>> =>
  turns.take(patient.id, async () => {
    if (socket.destroyed) {
      throw new HttpError(408, 'The caller left before the work began');
    }
    const outcome = await withDatabaseAddress(services, (database) =>
      pool.run({ name, database, owner: patient.id, input, now: services.now() }),
    );
    if ('refusal' in outcome) {
      const { statusCode, body } = outcome.refusal;
      throw new HttpError(statusCode, body.message, { code: body.code });
    }
    return outcome.result as JobResult<Name>;
  });
